import AsyncStorage from "@react-native-async-storage/async-storage";

import { createHttpDiagnostics } from "@/src/services/diagnostics/httpDiagnostics.service";
import { createAppStorage } from "@/src/services/storage/storage.service";
import { readRegion } from "@/src/services/system/region.bridge";
import type { AppDependencies } from "@/src/types/dependencies.types";

export function createCommonDependencies(): Pick<
    AppDependencies,
    "storage" | "diagnostics" | "region"
> {
    return {
        storage: createAppStorage(AsyncStorage),
        diagnostics: createHttpDiagnostics(process.env.EXPO_PUBLIC_DIAGNOSTICS_URL),
        region: readRegion(),
    };
}

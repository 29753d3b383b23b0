import { openSettings } from "expo-linking";

import { createCommonDependencies } from "@/src/platform/createCommonDependencies";
import { createHealthKitClient } from "@/src/services/health/healthKit/healthKit.bridge";
import { createHealthKitSource } from "@/src/services/health/healthKit/healthKit.service";
import { createSystemActions } from "@/src/services/system/systemActions.bridge";
import type { AppDependencies } from "@/src/types/dependencies.types";
import { createIosWidgetBridge } from "@/src/widgets/iosWidgets.bridge";

export function createDependencies(): AppDependencies {
    return {
        ...createCommonDependencies(),
        healthSource: createHealthKitSource(createHealthKitClient()),
        widgetBridge: createIosWidgetBridge(),
        systemActions: createSystemActions(openSettings),
    };
}

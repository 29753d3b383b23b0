import * as HealthKit from "@kingstinct/react-native-healthkit";
import { requireNativeModule } from "expo";

import type {
    HealthKitClient,
    HealthKitSupplement,
} from "@/src/services/health/healthKit/healthKit.types";

export function createHealthKitClient(): HealthKitClient {
    const supplement = requireNativeModule<HealthKitSupplement>("HealthKitSupplement");
    return {
        ...HealthKit,
        queryWorkoutZones: (sinceMs) => supplement.queryWorkoutZones(sinceMs),
        querySeriesEntries: (startMs, endMs) => supplement.querySeriesEntries(startMs, endMs),
    };
}

import { createFakeHealthConnectClient } from "@/dev/fakes/fakeHealthConnectClient";
import { createFakeHealthKitClient } from "@/dev/fakes/fakeHealthKitClient";
import type { FakeHealthData } from "@/dev/fakes/healthData";
import { createHealthConnectSource } from "@/src/services/health/healthConnect/healthConnect.service";
import { createHealthKitSource } from "@/src/services/health/healthKit/healthKit.service";
import type { HealthSource } from "@/src/types/health.types";

export const HEALTH_STORES = ["healthkit", "health-connect"] as const;

export type HealthStore = (typeof HEALTH_STORES)[number];

/** Creates the source that a phone runs, over a stand-in for its native client. */
export function createHealthSource(store: HealthStore, data: FakeHealthData): HealthSource {
    return store === "healthkit"
        ? createHealthKitSource(createFakeHealthKitClient(data))
        : createHealthConnectSource(createFakeHealthConnectClient(data));
}

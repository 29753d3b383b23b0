import { millisecondsInDay } from "date-fns/constants";
import type { SdkAvailabilityStatus } from "react-native-health-connect";

import {
    mapHeartRateRecords,
    mapRunningSessions,
} from "@/src/services/health/healthConnect/healthConnect.mapper";
import type { HealthConnectClient } from "@/src/services/health/healthConnect/healthConnect.types";
import { rethrowReadError } from "@/src/services/health/healthConnect/healthConnectErrors";
import {
    buildTimeFilter,
    createRecordReader,
} from "@/src/services/health/healthConnect/recordReader";
import type { HealthAccessStatus, HealthSource, Workout } from "@/src/types/health.types";

const SDK_AVAILABLE: typeof SdkAvailabilityStatus.SDK_AVAILABLE = 3;
const REQUIRED_RECORD_TYPES = ["ExerciseSession", "HeartRate"] as const;
const REQUESTED_PERMISSIONS: Parameters<HealthConnectClient["requestPermission"]>[0] = [
    { accessType: "read", recordType: "ExerciseSession" },
    { accessType: "read", recordType: "HeartRate" },
    { accessType: "read", recordType: "Distance" },
    { accessType: "read", recordType: "ReadHealthDataHistory" },
];

// After this many denials, Android stops showing the permission prompt.
const MAX_DENIAL_COUNT = 2;

// The time filter tests a record's start, and one record can hold most of a day of samples.
const HEART_RATE_LOOKBACK_MS = millisecondsInDay;

export function createHealthConnectSource(client: HealthConnectClient): HealthSource {
    const reader = createRecordReader(client);
    let denialCount = 0;

    async function hasReadPermissions(recordTypes: readonly string[]): Promise<boolean> {
        const granted = await client.getGrantedPermissions();
        return recordTypes.every((type) =>
            granted.some(
                ({ accessType, recordType }) => accessType === "read" && recordType === type,
            ),
        );
    }

    async function readStatus(): Promise<HealthAccessStatus> {
        if ((await client.getSdkStatus()) !== SDK_AVAILABLE) return "unavailable";
        await client.initialize();
        return (await hasReadPermissions(REQUIRED_RECORD_TYPES)) ? "granted" : "denied";
    }

    async function listRunningWorkouts(sinceMs: number | null): Promise<Workout[]> {
        return mapRunningSessions(await reader.readAllRecords("ExerciseSession", sinceMs ?? 0));
    }

    return {
        async requestAccess() {
            if ((await readStatus()) === "unavailable") return "unavailable";
            await client.requestPermission(REQUESTED_PERMISSIONS);
            const status = await readStatus();
            if (status === "denied") denialCount++;
            return status;
        },
        async getAccess() {
            const status = await readStatus();
            return {
                status,
                canRequestAccess: status === "denied" && denialCount < MAX_DENIAL_COUNT,
                readableSinceMs: status === "granted" ? await reader.probeReadableSinceMs() : null,
            };
        },
        listRunningWorkouts,
        async listWorkoutIds() {
            return (await listRunningWorkouts(null)).map((workout) => workout.id);
        },
        async listHeartRateSamples(startMs, endMs) {
            const records = await reader.readAllRecords(
                "HeartRate",
                startMs - HEART_RATE_LOOKBACK_MS,
                endMs,
            );
            return mapHeartRateRecords(records, { startMs, endMs });
        },
        async getDistanceM({ startMs, endMs, sourceId }) {
            if (!(await hasReadPermissions(["Distance"]))) return null;
            const { DISTANCE } = await client
                .aggregateRecord({
                    recordType: "Distance",
                    timeRangeFilter: buildTimeFilter(startMs, endMs),
                    dataOriginFilter: [sourceId],
                })
                .catch(rethrowReadError);
            // The library reports a missing aggregate as 0.
            return DISTANCE.inMeters || null;
        },
    };
}

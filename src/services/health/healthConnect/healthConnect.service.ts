import type { SdkAvailabilityStatus } from "react-native-health-connect";

import { buildAccess } from "@/src/services/health/healthAccess";
import {
    mapRunningSessions,
    sumDistanceM,
} from "@/src/services/health/healthConnect/healthConnect.mapper";
import type { HealthConnectClient } from "@/src/services/health/healthConnect/healthConnect.types";
import { callHealthConnect } from "@/src/services/health/healthConnect/healthConnectCall";
import { readHeartRate } from "@/src/services/health/healthConnect/heartRateReader";
import {
    buildTimeFilter,
    probeHistoryLimit,
    readAllRecords,
} from "@/src/services/health/healthConnect/recordReader";
import type { HealthSource, Workout } from "@/src/types/health.types";

type Permissions = Parameters<HealthConnectClient["requestPermission"]>[0];

const SDK_AVAILABLE: typeof SdkAvailabilityStatus.SDK_AVAILABLE = 3;
const REQUESTED_PERMISSIONS: Permissions = [
    { accessType: "read", recordType: "ExerciseSession" },
    { accessType: "read", recordType: "HeartRate" },
    { accessType: "read", recordType: "Distance" },
    { accessType: "read", recordType: "ReadHealthDataHistory" },
];

// After this many denials, Android stops showing the permission prompt.
const MAX_DENIAL_COUNT = 2;

function canReadType(permissions: Permissions, type: string): boolean {
    return permissions.some(
        ({ accessType, recordType }) => accessType === "read" && recordType === type,
    );
}

function canReadRuns(permissions: Permissions): boolean {
    return canReadType(permissions, "ExerciseSession") && canReadType(permissions, "HeartRate");
}

export function createHealthConnectSource(client: HealthConnectClient): HealthSource {
    let denialCount = 0;

    /** Returns false if Health Connect is missing or needs an update. */
    async function initializeClient(): Promise<boolean> {
        const sdkStatus = await callHealthConnect(client.getSdkStatus());
        return sdkStatus === SDK_AVAILABLE && callHealthConnect(client.initialize());
    }

    async function listRunningWorkouts(sinceMs: number): Promise<Workout[]> {
        const timeRangeFilter = buildTimeFilter(sinceMs);
        return mapRunningSessions(
            await readAllRecords(client, "ExerciseSession", { timeRangeFilter }),
        );
    }

    return {
        async requestAccess() {
            if (!(await initializeClient())) return "unavailable";
            await client.requestPermission(REQUESTED_PERMISSIONS);
            if (canReadRuns(await callHealthConnect(client.getGrantedPermissions())))
                return "granted";
            denialCount++;
            return "denied";
        },
        async getAccess() {
            if (!(await initializeClient())) return buildAccess("unavailable");
            const permissions = await callHealthConnect(client.getGrantedPermissions());
            if (!canReadRuns(permissions)) {
                return buildAccess("denied", { canRequestAccess: denialCount < MAX_DENIAL_COUNT });
            }
            const hasFullHistory = await callHealthConnect(client.hasHistoryPermission());
            return buildAccess("granted", {
                canQueryDistance: canReadType(permissions, "Distance"),
                ...(hasFullHistory ? {} : await probeHistoryLimit(client)),
            });
        },
        listRunningWorkouts,
        async listWorkoutIds(sinceMs) {
            return (await listRunningWorkouts(sinceMs)).map((workout) => workout.id);
        },
        readHeartRate: (workout, access) => readHeartRate(client, workout, access),
        async getDistanceM(workout) {
            const filters = {
                timeRangeFilter: buildTimeFilter(workout.startMs, workout.endMs),
                dataOriginFilter: [workout.sourceId],
            };
            const { DISTANCE } = await callHealthConnect(
                client.aggregateRecord({ recordType: "Distance", ...filters }),
            );
            if (DISTANCE.inMeters > 0) return DISTANCE.inMeters;
            // The aggregate is 0 for a writer that is not in the user's priority list.
            return sumDistanceM(await readAllRecords(client, "Distance", filters), workout) || null;
        },
    };
}

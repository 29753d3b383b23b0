import type { WorkoutQueryOptions } from "@kingstinct/react-native-healthkit";

import type {
    HealthKitClient,
    HealthKitWorkout,
} from "@/src/services/health/healthKit/healthKit.types";
import {
    BPM_UNIT,
    DISTANCE_TYPE,
    HEART_RATE_TYPE,
    REQUEST_UNNECESSARY,
    RUNNING_ACTIVITY,
    WORKOUT_TYPE,
} from "@/src/services/health/healthKit/healthKitConstants";
import { mapHealthKitHeartRate } from "@/src/services/health/healthKit/healthKitHeartRate.mapper";
import { mapHealthKitWorkout } from "@/src/services/health/healthKit/healthKitWorkout.mapper";
import { queryWithLockRetry } from "@/src/services/health/healthKit/lockedDevice";
import type {
    HealthAccess,
    HealthSource,
    HeartRateSample,
    Workout,
} from "@/src/types/health.types";

const PERMISSIONS = { toRead: [WORKOUT_TYPE, HEART_RATE_TYPE, DISTANCE_TYPE] } as const;
const NO_LIMIT = 0;

function buildRunningQuery(sinceMs: number | null): WorkoutQueryOptions {
    const date = sinceMs === null ? undefined : { startDate: new Date(sinceMs) };
    return { limit: NO_LIMIT, filter: { workoutActivityType: RUNNING_ACTIVITY, date } };
}

export function createHealthKitSource(client: HealthKitClient): HealthSource {
    /** Each proxy holds native memory until it is disposed, and is unusable afterwards. */
    async function readWorkouts<Value>(
        options: WorkoutQueryOptions,
        readProxy: (proxy: HealthKitWorkout) => Value | Promise<Value>,
    ): Promise<Value[]> {
        const proxies = await client.queryWorkoutSamples(options);
        try {
            return await Promise.all(proxies.map(readProxy));
        } finally {
            for (const proxy of proxies) proxy.dispose();
        }
    }

    async function readAccess(): Promise<HealthAccess> {
        if (!client.isHealthDataAvailable()) {
            return { status: "unavailable", canRequestAccess: false, readableSinceMs: null };
        }
        if ((await client.getRequestStatusForAuthorization(PERMISSIONS)) !== REQUEST_UNNECESSARY) {
            return { status: "unknown", canRequestAccess: true, readableSinceMs: null };
        }
        // HealthKit hides a read denial, so only readable data proves a grant.
        const workoutIds = await readWorkouts({ limit: 1 }, (proxy) => proxy.uuid);
        const samples = await client.queryQuantitySamples(HEART_RATE_TYPE, {
            limit: 1,
            unit: BPM_UNIT,
        });
        const earliestDates = await client.getEarliestAuthorizedSampleDates([WORKOUT_TYPE]);
        return {
            status: workoutIds.length > 0 && samples.length > 0 ? "granted" : "unknown",
            canRequestAccess: false,
            readableSinceMs: earliestDates[WORKOUT_TYPE]?.getTime() ?? null,
        };
    }

    async function readRunningWorkouts(sinceMs: number | null): Promise<Workout[]> {
        let zonesQuery: ReturnType<HealthKitClient["queryWorkoutZones"]> | undefined;
        return readWorkouts(buildRunningQuery(sinceMs), async (proxy) => {
            // One query, after the workout query, so that it covers every listed workout.
            zonesQuery ??= client.queryWorkoutZones(sinceMs ?? 0);
            const zones = (await zonesQuery)[proxy.uuid] ?? [];
            const statistic = await proxy.getStatistic(HEART_RATE_TYPE, BPM_UNIT);
            return mapHealthKitWorkout(proxy, statistic?.averageQuantity?.quantity ?? null, zones);
        });
    }

    function readWorkoutIds(): Promise<string[]> {
        return readWorkouts(buildRunningQuery(null), (proxy) => proxy.uuid);
    }

    async function readHeartRate(startMs: number, endMs: number): Promise<HeartRateSample[]> {
        const samples = await client.queryQuantitySamples(HEART_RATE_TYPE, {
            limit: NO_LIMIT,
            ascending: true,
            unit: BPM_UNIT,
            filter: { date: { startDate: new Date(startMs), endDate: new Date(endMs) } },
        });
        // The library returns a series as one value, recognizable only by its non-zero length.
        const mayHaveSeries = samples.some((sample) => sample.endDate > sample.startDate);
        const seriesEntries = mayHaveSeries ? await client.querySeriesEntries(startMs, endMs) : {};
        return mapHealthKitHeartRate(samples, seriesEntries, { startMs, endMs });
    }

    return {
        async requestAccess() {
            // It resolves true after a denial, and rejects after a denial on the history page.
            await Promise.allSettled([client.requestAuthorization(PERMISSIONS)]);
            return (await queryWithLockRetry(client, readAccess)).status;
        },
        getAccess: () => queryWithLockRetry(client, readAccess),
        listRunningWorkouts: (sinceMs) =>
            queryWithLockRetry(client, () => readRunningWorkouts(sinceMs)),
        listWorkoutIds: () => queryWithLockRetry(client, readWorkoutIds),
        listHeartRateSamples: (startMs, endMs) =>
            queryWithLockRetry(client, () => readHeartRate(startMs, endMs)),
        getDistanceM: async (workout) => workout.distanceM,
    };
}

import type { WorkoutActivityType, WorkoutQueryOptions } from "@kingstinct/react-native-healthkit";

import { buildAccess } from "@/src/services/health/healthAccess";
import type {
    HealthKitClient,
    HealthKitWorkout,
    RecordedZone,
} from "@/src/services/health/healthKit/healthKit.types";
import { callHealthKit } from "@/src/services/health/healthKit/healthKitCall";
import {
    BPM_UNIT,
    DISTANCE_TYPE,
    HEART_RATE_TYPE,
    MULTISPORT_ACTIVITY,
    REQUEST_UNNECESSARY,
    RUNNING_ACTIVITY,
    WORKOUT_TYPE,
} from "@/src/services/health/healthKit/healthKitConstants";
import { mapHealthKitHeartRate } from "@/src/services/health/healthKit/healthKitHeartRate.mapper";
import {
    listRunningActivities,
    mapHealthKitWorkout,
    mapMultisportRuns,
} from "@/src/services/health/healthKit/healthKitWorkout.mapper";
import type { HealthAccess, HealthSource, Workout } from "@/src/types/health.types";
import { selectWriterHeartRate } from "@/src/utils/heartRate/writerSelection";

const PERMISSIONS = { toRead: [WORKOUT_TYPE, HEART_RATE_TYPE, DISTANCE_TYPE] } as const;
const NO_LIMIT = 0;

function buildQuery(
    workoutActivityType: WorkoutActivityType,
    sinceMs: number,
): WorkoutQueryOptions {
    return {
        limit: NO_LIMIT,
        filter: { workoutActivityType, date: { startDate: new Date(sinceMs) } },
    };
}

export function createHealthKitSource(client: HealthKitClient): HealthSource {
    function callClient<Result>(startCall: () => Promise<Result>): Promise<Result> {
        return callHealthKit(client, startCall);
    }

    /** Each proxy holds native memory until it is disposed, and is unusable afterwards. */
    async function queryWorkouts<Result>(
        options: WorkoutQueryOptions,
        readProxies: (proxies: readonly HealthKitWorkout[]) => Result | Promise<Result>,
    ): Promise<Result> {
        const proxies = await callClient(() => client.queryWorkoutSamples(options));
        try {
            return await readProxies(proxies);
        } finally {
            for (const proxy of proxies) proxy.dispose();
        }
    }

    function listRuns(
        activityType: WorkoutActivityType,
        sinceMs: number,
        mapRuns: (proxy: HealthKitWorkout, zones: RecordedZone[]) => Workout[] | Promise<Workout>,
    ): Promise<Workout[]> {
        return queryWorkouts(buildQuery(activityType, sinceMs), async (proxies) => {
            if (proxies.length === 0) return [];
            // This query follows the workout query, so it covers every listed workout.
            const zonesByUuid = await callClient(() => client.queryWorkoutZones(sinceMs));
            const runs = proxies.map((proxy) => mapRuns(proxy, zonesByUuid[proxy.uuid] ?? []));
            return (await Promise.all(runs)).flat();
        });
    }

    async function readRun(proxy: HealthKitWorkout, zones: RecordedZone[]): Promise<Workout> {
        const workout = mapHealthKitWorkout(proxy, zones);
        const statistic = await callClient(() => proxy.getStatistic(HEART_RATE_TYPE, BPM_UNIT));
        return { ...workout, avgHr: statistic?.averageQuantity?.quantity ?? null };
    }

    async function getAccess(): Promise<HealthAccess> {
        if (!client.isHealthDataAvailable()) return buildAccess("unavailable");
        const requestStatus = await callClient(() =>
            client.getRequestStatusForAuthorization(PERMISSIONS),
        );
        if (requestStatus !== REQUEST_UNNECESSARY) {
            return buildAccess("unknown", { canRequestAccess: true });
        }

        // HealthKit hides a read denial, so only readable data proves a grant.
        const workoutCount = await queryWorkouts({ limit: 1 }, (proxies) => proxies.length);
        const samples = await callClient(() =>
            client.queryQuantitySamples(HEART_RATE_TYPE, { limit: 1, unit: BPM_UNIT }),
        );
        if (workoutCount === 0 || samples.length === 0) return buildAccess("unknown");

        const earliestDates = await callClient(() =>
            client.getEarliestAuthorizedSampleDates([WORKOUT_TYPE, HEART_RATE_TYPE]),
        );
        const limitsMs = Object.values(earliestDates).map((date) => date.getTime());
        return buildAccess("granted", {
            readableSinceMs: limitsMs.length > 0 ? Math.max(...limitsMs) : null,
        });
    }

    return {
        getAccess,
        async requestAccess() {
            // It resolves true after a denial, and rejects after a denial on the history page.
            await client.requestAuthorization(PERMISSIONS);
            return (await getAccess()).status;
        },
        async listRunningWorkouts(sinceMs) {
            const runs = await listRuns(RUNNING_ACTIVITY, sinceMs, readRun);
            return runs.concat(await listRuns(MULTISPORT_ACTIVITY, sinceMs, mapMultisportRuns));
        },
        async listWorkoutIds(sinceMs) {
            const runIds = await queryWorkouts(buildQuery(RUNNING_ACTIVITY, sinceMs), (proxies) =>
                proxies.map(({ uuid }) => uuid),
            );
            const activityIds = await queryWorkouts(
                buildQuery(MULTISPORT_ACTIVITY, sinceMs),
                (proxies) => proxies.flatMap(listRunningActivities).map(({ uuid }) => uuid),
            );
            return runIds.concat(activityIds);
        },
        async readHeartRate(workout) {
            const { startMs, endMs } = workout;
            const samples = await callClient(() =>
                client.queryQuantitySamples(HEART_RATE_TYPE, {
                    limit: NO_LIMIT,
                    ascending: true,
                    unit: BPM_UNIT,
                    filter: { date: { startDate: new Date(startMs), endDate: new Date(endMs) } },
                }),
            );
            const samplesByWriter = await mapHealthKitHeartRate(samples, workout, () =>
                callClient(() => client.querySeriesEntries(startMs, endMs)),
            );
            return selectWriterHeartRate(workout, samplesByWriter);
        },
        getDistanceM: async (workout) => workout.distanceM,
    };
}

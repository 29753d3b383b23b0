import type { SourceRevision, WorkoutQueryOptions } from "@kingstinct/react-native-healthkit";

import { type FakeHealthData, listReadableRecordings } from "@/dev/fakes/healthData";
import type {
    HealthKitClient,
    HealthKitSample,
    HealthKitWorkout,
} from "@/src/services/health/healthKit/healthKit.types";
import type { Workout } from "@/src/types/health.types";
import type { TimeInterval } from "@/src/types/time.types";

type QueryOptions = Pick<WorkoutQueryOptions, "limit" | "ascending"> & {
    filter?: { date?: { startDate?: Date; endDate?: Date } };
};

function buildSourceRevision(bundleIdentifier: string): SourceRevision {
    return { source: { name: bundleIdentifier, bundleIdentifier }, operatingSystemVersion: "27.0" };
}

/** Filters by overlap, sorts descending by default, and treats a limit of 0 as no limit. */
function applyQuery<Item extends TimeInterval>(items: Item[], options: QueryOptions): Item[] {
    const { startDate, endDate } = options.filter?.date ?? {};
    const direction = options.ascending ? 1 : -1;
    return items
        .filter((item) => !startDate || item.endMs >= startDate.getTime())
        .filter((item) => !endDate || item.startMs < endDate.getTime())
        .sort((first, second) => direction * (first.startMs - second.startMs))
        .slice(0, options.limit || undefined);
}

function buildWorkoutFields(workout: Workout): Omit<HealthKitWorkout, "dispose"> {
    const { avgHr, distanceM } = workout;
    return {
        uuid: workout.id,
        startDate: new Date(workout.startMs),
        endDate: new Date(workout.endMs),
        duration: { unit: "s", quantity: workout.durationSec },
        totalDistance: distanceM === null ? undefined : { unit: "meters", quantity: distanceM },
        sourceRevision: buildSourceRevision(workout.sourceId),
        events: workout.pauses.flatMap(({ startMs, endMs }) => [
            { type: 1, startDate: new Date(startMs), endDate: new Date(startMs) },
            { type: 2, startDate: new Date(endMs), endDate: new Date(endMs) },
        ]),
        async getStatistic() {
            if (avgHr === null) return undefined;
            return { averageQuantity: { unit: "count/min", quantity: avgHr }, sources: [] };
        },
    };
}

/** Serves `data` as @kingstinct/react-native-healthkit and the local Swift module would. */
export function createFakeHealthKitClient(
    data: FakeHealthData,
    cyclingWorkouts: Workout[] = [],
): HealthKitClient & { getOpenProxyCount(): number } {
    let isAuthorizationRequested = false;
    let openProxyCount = 0;

    function requireAuthorizationRequest(): void {
        if (!isAuthorizationRequested) throw new Error("Error Domain=com.apple.healthkit Code=5");
    }

    function openProxy(workout: Workout): HealthKitWorkout {
        openProxyCount++;
        const { proxy, revoke } = Proxy.revocable<HealthKitWorkout>(
            {
                ...buildWorkoutFields(workout),
                dispose() {
                    openProxyCount--;
                    revoke();
                },
            },
            {},
        );
        return proxy;
    }

    return {
        getOpenProxyCount: () => openProxyCount,
        isHealthDataAvailable: () => data.status !== "unavailable",
        isProtectedDataAvailableAsync: async () => true,
        async requestAuthorization() {
            isAuthorizationRequested = true;
            return true;
        },
        getRequestStatusForAuthorization: async () => (isAuthorizationRequested ? 2 : 1),
        async getEarliestAuthorizedSampleDates(types) {
            const { readableSinceMs } = data;
            if (readableSinceMs === null) return {};
            return Object.fromEntries(types.map((type) => [type, new Date(readableSinceMs)]));
        },
        async queryWorkoutSamples(options) {
            requireAuthorizationRequest();
            const workouts = listReadableRecordings(data).map(({ workout }) => workout);
            const isRunningOnly = options.filter?.workoutActivityType === 37;
            if (!isRunningOnly && data.status === "granted") workouts.push(...cyclingWorkouts);
            return applyQuery(workouts, options).map(openProxy);
        },
        async queryQuantitySamples(_type, options) {
            requireAuthorizationRequest();
            const points = listReadableRecordings(data).flatMap(({ workout, listSamples }) =>
                listSamples().map(({ timestampMs, bpm }) => ({
                    startMs: timestampMs,
                    endMs: timestampMs,
                    bpm,
                    workout,
                })),
            );
            return applyQuery(points, options).map(
                ({ startMs, bpm, workout }): HealthKitSample => ({
                    uuid: `${workout.id}-${startMs}`,
                    startDate: new Date(startMs),
                    endDate: new Date(startMs),
                    quantity: bpm,
                    sourceRevision: buildSourceRevision(workout.sourceId),
                }),
            );
        },
        async queryWorkoutZones() {
            const entries = listReadableRecordings(data).map(({ workout }) => {
                const bounds = (workout.zoneBoundsBpm ?? []).map((bpm) => bpm ?? undefined);
                const zones = bounds
                    .slice(1)
                    .map((maximumBpm, index) => ({ minimumBpm: bounds[index], maximumBpm }));
                return [workout.id, zones] as const;
            });
            return Object.fromEntries(entries.filter(([, zones]) => zones.length > 0));
        },
        querySeriesEntries: async () => ({}),
    };
}

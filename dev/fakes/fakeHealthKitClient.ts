import {
    buildSamples,
    buildWorkout,
    type FakeWorkout,
    getSampleUuid,
} from "@/dev/fakes/fakeHealthKitObjects";
import {
    type FakeHealthData,
    type HealthDataType,
    isTypeGranted,
    listAllRecordings,
} from "@/dev/fakes/healthData";
import { findHeartRateRange, listHeartRateRecords } from "@/dev/fakes/heartRateRecords";
import type {
    HealthKitClient,
    HealthKitWorkout,
} from "@/src/services/health/healthKit/healthKit.types";

type QueryOptions = {
    limit: number;
    ascending?: boolean;
    filter?: { date?: { startDate?: Date; endDate?: Date } };
};

const DATA_TYPES: Record<string, HealthDataType> = {
    HKWorkoutTypeIdentifier: "workout",
    HKQuantityTypeIdentifierHeartRate: "heartRate",
    HKQuantityTypeIdentifierDistanceWalkingRunning: "distance",
};

/** Serves `data` as @kingstinct/react-native-healthkit and the local Swift module would. */
export function createFakeHealthKitClient(
    data: FakeHealthData,
): HealthKitClient & { getOpenProxyCount(): number } {
    let openProxyCount = 0;

    function findQueryError(): string | null {
        if (!data.healthKit.hasRequestedAccess) {
            return "Error Domain=com.apple.healthkit Code=5 Authorization not determined";
        }
        return data.isLocked
            ? "Error Domain=com.apple.healthkit Code=6 Protected health data is inaccessible"
            : null;
    }

    async function startLibraryQuery(methodName: string): Promise<void> {
        await data.delayCall(methodName);
        const message = findQueryError();
        if (message) throw new Error(message);
    }

    /** Expo wraps the exception of a local module in one that names the function. */
    async function startModuleQuery(methodName: string): Promise<void> {
        await data.delayCall(methodName);
        const message = findQueryError();
        if (!message) return;
        throw new Error(`Calling the '${methodName}' function has failed\n→ Caused by: ${message}`);
    }

    /**
     * Filters by overlap, sorts descending by default, and treats a limit of 0 as no limit.
     * Data without access is absent and causes no error.
     */
    function applyQuery<Item extends { startDate: Date; endDate: Date }>(
        items: Item[],
        type: HealthDataType,
        options: QueryOptions,
    ): Item[] {
        if (!isTypeGranted(data, type)) return [];
        const { startDate, endDate } = options.filter?.date ?? {};
        const startMs = Math.max(startDate?.getTime() ?? 0, data.historyLimitsMs[type] ?? 0);
        const endMs = endDate?.getTime() ?? Infinity;
        const direction = options.ascending ? 1 : -1;
        return items
            .filter((item) => item.endDate.getTime() >= startMs && item.startDate.getTime() < endMs)
            .sort(
                (first, second) =>
                    direction * (first.startDate.getTime() - second.startDate.getTime()),
            )
            .slice(0, options.limit || undefined);
    }

    function openProxy(workout: FakeWorkout): HealthKitWorkout {
        openProxyCount++;
        const { proxy, revoke } = Proxy.revocable<HealthKitWorkout>(
            {
                ...workout,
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
        isProtectedDataAvailableAsync: async () => !data.isLocked,
        async requestAuthorization() {
            await data.delayCall("requestAuthorization");
            data.healthKit.hasRequestedAccess = true;
            return true;
        },
        async getRequestStatusForAuthorization() {
            await data.delayCall("getRequestStatusForAuthorization");
            return data.healthKit.hasRequestedAccess ? 2 : 1;
        },
        async getEarliestAuthorizedSampleDates(identifiers) {
            await data.delayCall("getEarliestAuthorizedSampleDates");
            const entries = identifiers.flatMap((identifier) => {
                const type = DATA_TYPES[identifier];
                const limitMs = data.historyLimitsMs[type];
                return limitMs && isTypeGranted(data, type)
                    ? [[identifier, new Date(limitMs)]]
                    : [];
            });
            return Object.fromEntries(entries);
        },
        async queryWorkoutSamples(options) {
            await startLibraryQuery("queryWorkoutSamples");
            const activityType = options.filter?.workoutActivityType;
            const workouts = listAllRecordings(data)
                .map(buildWorkout)
                .filter((workout) => !activityType || workout.workoutActivityType === activityType);
            return applyQuery(workouts, "workout", options).map(openProxy);
        },
        async queryQuantitySamples(_identifier, options) {
            await startLibraryQuery("queryQuantitySamples");
            const { startDate, endDate } = options.filter?.date ?? {};
            const range =
                startDate && endDate
                    ? { startMs: startDate.getTime(), endMs: endDate.getTime() }
                    : findHeartRateRange(data, data.historyLimitsMs.heartRate ?? 0);
            const records = range ? listHeartRateRecords(data, range) : [];
            return applyQuery(records.flatMap(buildSamples), "heartRate", options);
        },
        async queryWorkoutZones(sinceMs) {
            await startModuleQuery("queryWorkoutZones");
            const options = { limit: 0, filter: { date: { startDate: new Date(sinceMs) } } };
            const workouts = applyQuery(data.recordings.map(buildWorkout), "workout", options);
            return Object.fromEntries(
                workouts
                    .filter(({ zones }) => zones.length > 0)
                    .map(({ uuid, zones }) => [uuid, zones]),
            );
        },
        async querySeriesEntries(startMs, endMs) {
            await startModuleQuery("querySeriesEntries");
            if (!isTypeGranted(data, "heartRate")) return {};
            const series = listHeartRateRecords(data, { startMs, endMs }).filter(
                ({ kind }) => kind === "series",
            );
            const entries = series.map(({ sourceId, samples }) => [
                getSampleUuid(sourceId, samples[0].timestampMs),
                samples.map(({ timestampMs, bpm }) => ({
                    startMs: timestampMs,
                    endMs: timestampMs,
                    bpm,
                })),
            ]);
            return Object.fromEntries(entries);
        },
    };
}

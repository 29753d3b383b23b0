import type * as HealthKit from "@kingstinct/react-native-healthkit";

import type { TimeInterval } from "@/src/types/time.types";

export type HealthKitWorkout = Pick<
    HealthKit.WorkoutProxyTyped,
    | "uuid"
    | "startDate"
    | "endDate"
    | "duration"
    | "totalDistance"
    | "events"
    | "activities"
    | "metadata"
    | "sourceRevision"
    | "getStatistic"
    | "dispose"
>;

export type HealthKitSample = Pick<
    HealthKit.QuantitySample,
    "uuid" | "startDate" | "endDate" | "quantity" | "sourceRevision"
>;

/** A missing field is an open end. */
export type RecordedZone = { minimumBpm?: number; maximumBpm?: number };

export type HeartRateEntry = TimeInterval & { bpm: number };

/** Implemented by modules/mostly-easy/ios/HealthKitSupplementModule.swift. */
export type HealthKitSupplement = {
    /** Returns the ascending heart rate zones of running and multisport workouts, keyed by workout UUID. */
    queryWorkoutZones(sinceMs: number): Promise<Partial<Record<string, RecordedZone[]>>>;
    /** Returns the entries of heart rate series in the range, keyed by sample UUID. */
    querySeriesEntries(
        startMs: number,
        endMs: number,
    ): Promise<Partial<Record<string, HeartRateEntry[]>>>;
};

export type HealthKitClient = HealthKitSupplement &
    Pick<
        typeof HealthKit,
        | "isHealthDataAvailable"
        | "isProtectedDataAvailableAsync"
        | "requestAuthorization"
        | "getRequestStatusForAuthorization"
        | "getEarliestAuthorizedSampleDates"
    > & {
        queryWorkoutSamples(
            options: HealthKit.WorkoutQueryOptions,
        ): Promise<readonly HealthKitWorkout[]>;
        queryQuantitySamples(
            ...parameters: Parameters<
                typeof HealthKit.queryQuantitySamples<"HKQuantityTypeIdentifierHeartRate">
            >
        ): Promise<readonly HealthKitSample[]>;
    };

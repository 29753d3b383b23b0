import type { HealthAccessStatus, HeartRateSample, Workout } from "@/src/types/health.types";

/** Samples are produced on demand, because years of them do not fit in a phone's memory. */
export type Recording = { workout: Workout; listSamples(): HeartRateSample[] };

/** The mutable content of a simulated health store. */
export type FakeHealthData = {
    recordings: Recording[];
    status: HealthAccessStatus;
    canRequestAccess: boolean;
    readableSinceMs: number | null;
};

export function createFakeHealthData(overrides: Partial<FakeHealthData> = {}): FakeHealthData {
    return {
        recordings: [],
        status: "granted",
        canRequestAccess: false,
        readableSinceMs: null,
        ...overrides,
    };
}

/** As in HealthKit, data without access is absent and causes no error. */
export function listReadableRecordings(data: FakeHealthData): Recording[] {
    if (data.status !== "granted") return [];
    return data.recordings.filter(
        ({ workout }) => workout.startMs >= (data.readableSinceMs ?? -Infinity),
    );
}

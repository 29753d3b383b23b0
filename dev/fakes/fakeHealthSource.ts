import { type FakeHealthData, listReadableRecordings } from "@/dev/fakes/healthData";
import type { HealthSource, HeartRateSample } from "@/src/types/health.types";

export function createFakeHealthSource(data: FakeHealthData): HealthSource {
    return {
        async requestAccess() {
            return data.status;
        },
        async getAccess() {
            const { status, canRequestAccess, readableSinceMs } = data;
            return { status, canRequestAccess, readableSinceMs };
        },
        async listRunningWorkouts(sinceMs) {
            return listReadableRecordings(data)
                .map(({ workout }) => workout)
                .filter((workout) => workout.startMs >= (sinceMs ?? -Infinity));
        },
        async listWorkoutIds() {
            return listReadableRecordings(data).map(({ workout }) => workout.id);
        },
        async listHeartRateSamples(startMs, endMs) {
            // Each recording acts as a separate heart rate source.
            let densestSamples: HeartRateSample[] = [];
            for (const { workout, listSamples } of listReadableRecordings(data)) {
                if (workout.startMs >= endMs || workout.endMs <= startMs) continue;
                const samples = listSamples().filter(
                    ({ timestampMs }) => timestampMs >= startMs && timestampMs < endMs,
                );
                if (samples.length > densestSamples.length) densestSamples = samples;
            }
            return densestSamples;
        },
        async getDistanceM(workout) {
            return workout.distanceM;
        },
    };
}

import { SyncError } from "@/src/services/sync/syncError";
import type { HealthSource, Workout } from "@/src/types/health.types";
import type { WorkoutReadResult } from "@/src/utils/runs/runUpdate";
import { hasValidLength } from "@/src/utils/runs/workoutLimits";
import { buildHeartRateHistogram } from "@/src/utils/zones/heartRateHistogram";
import { normalizeHeartRateSamples } from "@/src/utils/zones/heartRateSamples";

/** Rejects only with a `SyncError`. After any other error, it returns what was read before it. */
export async function readWorkout(
    source: HealthSource,
    workout: Workout,
): Promise<WorkoutReadResult> {
    const result: WorkoutReadResult = {
        workout,
        histogram: { minBpm: 0, durationsMs: [] },
        distanceM: workout.distanceM,
        hasReadError: false,
    };
    if (!hasValidLength(workout)) return result;

    try {
        const samples = await source.listHeartRateSamples(workout.startMs, workout.endMs);
        result.histogram = buildHeartRateHistogram(workout, normalizeHeartRateSamples(samples));
        result.distanceM ??= await source.getDistanceM(workout);
    } catch (error) {
        if (error instanceof SyncError) throw error;
        result.hasReadError = true;
    }
    return result;
}

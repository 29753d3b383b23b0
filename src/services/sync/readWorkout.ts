import { SyncError } from "@/src/services/sync/syncError";
import type { HealthSource, Workout } from "@/src/types/health.types";
import { NO_HEART_RATE } from "@/src/utils/heartRate/heartRateTime";
import { hasValidLength } from "@/src/utils/runs/workoutLimits";
import type { WorkoutRead } from "@/src/utils/sync/storedRun";
import { buildHeartRateHistogram } from "@/src/utils/zones/heartRateHistogram";
import { normalizeHeartRateSamples } from "@/src/utils/zones/heartRateSamples";

/** Rejects only with a `SyncError`. After any other error, it returns what was read before it. */
export async function readWorkout(source: HealthSource, workout: Workout): Promise<WorkoutRead> {
    const result: WorkoutRead = {
        workout,
        heartRate: NO_HEART_RATE,
        distanceM: workout.distanceM,
        error: null,
    };
    if (!hasValidLength(workout)) return result;

    try {
        const samples = await source.listHeartRateSamples(workout.startMs, workout.endMs);
        result.heartRate = {
            ...NO_HEART_RATE,
            ...buildHeartRateHistogram(workout, normalizeHeartRateSamples(samples)),
        };
        result.distanceM ??= await source.getDistanceM(workout);
    } catch (error) {
        if (error instanceof SyncError) throw error;
        result.error = error instanceof Error ? error : new Error(String(error));
    }
    return result;
}

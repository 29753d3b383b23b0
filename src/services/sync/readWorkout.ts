import { SyncError } from "@/src/services/sync/syncError";
import type { HealthAccess, HealthSource, Workout } from "@/src/types/health.types";
import { NO_HEART_RATE } from "@/src/utils/heartRate/heartRateTime";
import { hasValidLength } from "@/src/utils/runs/workoutLimits";
import type { WorkoutRead } from "@/src/utils/sync/storedRun";

/** Rejects only with a `SyncError`. After any other error, it returns what was read before it. */
export async function readWorkout(
    source: HealthSource,
    workout: Workout,
    access: HealthAccess,
): Promise<WorkoutRead> {
    const result: WorkoutRead = {
        workout,
        heartRate: NO_HEART_RATE,
        distanceM: workout.distanceM,
        error: null,
    };
    if (!hasValidLength(workout)) return result;

    try {
        result.heartRate = (await source.readHeartRate(workout, access)).heartRate;
        if (access.canQueryDistance) result.distanceM ??= await source.getDistanceM(workout);
    } catch (error) {
        if (error instanceof SyncError) throw error;
        result.error = error instanceof Error ? error : new Error(String(error));
    }
    return result;
}

import { SyncError } from "@/src/services/sync/syncError";
import type { HealthAccess, HealthSource, Workout } from "@/src/types/health.types";
import { NO_HEART_RATE } from "@/src/utils/heartRate/heartRateTime";
import { hasValidLength } from "@/src/utils/runs/workoutLimits";
import type { WorkoutRead } from "@/src/utils/sync/storedRun";

async function readWorkout(
    source: HealthSource,
    workout: Workout,
    access: HealthAccess,
): Promise<WorkoutRead> {
    const read: WorkoutRead = {
        workout,
        heartRate: NO_HEART_RATE,
        distanceM: workout.distanceM,
        error: null,
    };
    if (!hasValidLength(workout)) return read;

    try {
        read.heartRate = (await source.readHeartRate(workout, access)).heartRate;
        if (access.canQueryDistance) read.distanceM ??= await source.getDistanceM(workout);
    } catch (error) {
        read.error = error instanceof Error ? error : new Error(String(error));
    }
    return read;
}

/** Reads `workouts` concurrently. `reads` omits those that a `SyncError` interrupted. */
export async function readWorkoutGroup(
    source: HealthSource,
    workouts: Workout[],
    access: HealthAccess,
): Promise<{ reads: WorkoutRead[]; syncError: SyncError | undefined }> {
    const reads = await Promise.all(
        workouts.map((workout) => readWorkout(source, workout, access)),
    );
    return {
        reads: reads.filter(({ error }) => !(error instanceof SyncError)),
        syncError: reads.map(({ error }) => error).find((error) => error instanceof SyncError),
    };
}

import { importWorkouts } from "@/src/services/sync/import.service";
import { requireAccess } from "@/src/services/sync/requireAccess";
import type { SyncContext } from "@/src/services/sync/sync.types";
import { SyncError } from "@/src/services/sync/syncError";
import type { SyncOutcome } from "@/src/types/sync.types";
import {
    getListingStartMs,
    hasUnlistedWorkout,
    selectDeletedRunIds,
    selectWorkoutsToRead,
} from "@/src/utils/sync/syncDecisions";

/** Brings the run cache up to date with the health store. Never rejects. */
export async function syncRuns(context: SyncContext): Promise<SyncOutcome> {
    const { healthSource, record, cachedRuns } = context;
    try {
        const accessBefore = await requireAccess(context);
        const oldestMs = accessBefore.readableSinceMs ?? 0;
        const workoutIds = await healthSource.listWorkoutIds(oldestMs);

        const sinceMs = getListingStartMs(record, cachedRuns.values());
        let workouts = await healthSource.listRunningWorkouts(Math.max(sinceMs ?? 0, oldestMs));
        if (sinceMs !== null && hasUnlistedWorkout(workoutIds, workouts, cachedRuns)) {
            workouts = await healthSource.listRunningWorkouts(oldestMs);
        }
        const accessAfter = await requireAccess(context);

        const workoutsToRead = selectWorkoutsToRead(workouts, cachedRuns, record);
        const { newFailureCount } = await importWorkouts(context, workoutsToRead, accessAfter);

        // Removal comes last, so that a run that returned under a new id is never absent.
        const deletedIds = selectDeletedRunIds(
            cachedRuns.values(),
            workoutIds,
            accessBefore,
            accessAfter,
        );
        if (deletedIds.length > 0) await context.removeRuns(deletedIds);

        return newFailureCount === 0 ? "success" : "readFailed";
    } catch (error) {
        return error instanceof SyncError ? error.outcome : "readFailed";
    }
}

import {
    hasReachedTimeoutLimit,
    importWorkouts,
    MAX_CONCURRENT_READS,
} from "@/src/services/sync/import.service";
import { requireAccess, requireActiveSync } from "@/src/services/sync/requireAccess";
import type { SyncContext } from "@/src/services/sync/sync.types";
import { SyncError } from "@/src/services/sync/syncError";
import type { HealthAccess, Workout } from "@/src/types/health.types";
import { splitIntoChunks } from "@/src/utils/collections/arrays";
import { hasEnoughHeartRate } from "@/src/utils/heartRate/heartRateTime";
import type { WorkoutRead } from "@/src/utils/sync/storedRun";
import {
    getRecentStartMs,
    isFinal,
    selectBackfillWorkouts,
    selectDeletedRunIds,
    selectFailedWorkouts,
    selectOlderWorkouts,
    selectRecentWorkouts,
} from "@/src/utils/sync/syncDecisions";

/** With `completed`, `error` is that of the last run that could not be read. */
export type SyncResult = { outcome: "completed" | SyncError["outcome"]; error: Error | null };

async function importOrStop(
    context: SyncContext,
    workouts: Workout[],
    access: HealthAccess,
): Promise<WorkoutRead[]> {
    const reads = await importWorkouts(context, workouts, access);
    requireActiveSync(context);
    if (hasReachedTimeoutLimit(reads)) throw new SyncError("readFailed", reads.at(-1)?.error);
    return reads;
}

/** A stored run holds its workout's fields, so all history is listed only if a run needs a read. */
async function listOlderWorkouts(
    context: SyncContext,
    olderIds: string[],
    sinceMs: number,
): Promise<Workout[]> {
    const finalRuns = olderIds
        .flatMap((id) => context.storedRuns.get(id) ?? [])
        .filter((run) => isFinal(run, context.record));
    if (finalRuns.length === olderIds.length) return finalRuns;

    const idSet = new Set(olderIds);
    const workouts = await context.healthSource.listRunningWorkouts(sinceMs);
    return workouts.filter((workout) => idSet.has(workout.id));
}

/** Reads one group after another for as long as a run in the group gains heart rate. */
async function backfillHeartRate(
    context: SyncContext,
    workouts: Workout[],
    access: HealthAccess,
): Promise<WorkoutRead[]> {
    const reads: WorkoutRead[] = [];
    for (const group of splitIntoChunks(workouts, MAX_CONCURRENT_READS)) {
        const groupReads = await importWorkouts(context, group, access);
        reads.push(...groupReads);
        if (!groupReads.some(({ heartRate }) => hasEnoughHeartRate(heartRate))) break;
    }
    return reads;
}

async function executeSteps(context: SyncContext): Promise<WorkoutRead[]> {
    const { healthSource } = context;
    const access = await requireAccess(context);
    const oldestMs = access.readableSinceMs ?? 0;

    const recentWorkouts = await healthSource.listRunningWorkouts(
        Math.max(oldestMs, getRecentStartMs(context)),
    );
    const recentReads = await importOrStop(
        context,
        selectRecentWorkouts(recentWorkouts, context, access),
        access,
    );
    context.saveListingTime();

    const workoutIds = await healthSource.listWorkoutIds(oldestMs);
    const accessAfterListing = await requireAccess(context);
    const recentIds = new Set(recentWorkouts.map((workout) => workout.id));
    const olderIds = workoutIds.filter((id) => !recentIds.has(id));
    const olderWorkouts = await listOlderWorkouts(context, olderIds, oldestMs);
    const olderReads = await importOrStop(
        context,
        selectOlderWorkouts(olderWorkouts, context),
        access,
    );

    // Removal follows the import, so that a run that returned under a new id is never absent.
    const deletedIds = selectDeletedRunIds(context, workoutIds, access, accessAfterListing);
    if (deletedIds.length > 0) await context.removeRuns(deletedIds);

    const backfillReads = await backfillHeartRate(
        context,
        selectBackfillWorkouts(olderWorkouts, context),
        access,
    );
    const failedWorkouts = selectFailedWorkouts(recentWorkouts.concat(olderWorkouts), context);
    const retryReads = await importWorkouts(context, failedWorkouts, access);
    return recentReads.concat(olderReads, backfillReads, retryReads);
}

/** Brings the stored runs up to date with the health store. Never rejects. */
export async function syncRuns(context: SyncContext): Promise<SyncResult> {
    try {
        const reads = await executeSteps(context);
        return { outcome: "completed", error: reads.findLast(({ error }) => error)?.error ?? null };
    } catch (cause) {
        const error = cause instanceof SyncError ? cause : new SyncError("readFailed", cause);
        if (error.cause) context.reportError(error.cause);
        return { outcome: error.outcome, error };
    }
}

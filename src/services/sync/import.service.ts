import isEqual from "fast-deep-equal";
import { TimeoutError } from "p-timeout";

import { readWorkoutGroup } from "@/src/services/sync/readWorkout";
import { requireAccess, requireActiveSync } from "@/src/services/sync/requireAccess";
import type { SyncContext } from "@/src/services/sync/sync.types";
import type { HealthAccess, Workout } from "@/src/types/health.types";
import { splitIntoChunks } from "@/src/utils/collections/arrays";
import { buildStoredRun, isEmptyRead, type WorkoutRead } from "@/src/utils/sync/storedRun";
import { isReadable } from "@/src/utils/sync/syncDecisions";

/** Also the number of runs whose samples are in memory at once. */
export const MAX_CONCURRENT_READS = 4;

const MAX_CONSECUTIVE_TIMEOUTS = 4;

// The cost of a write, and of the render that follows it, grows with the number of stored runs.
const SAVE_INTERVAL_MS = 1000;

export function hasReachedTimeoutLimit(reads: WorkoutRead[]): boolean {
    const timeouts = reads
        .slice(-MAX_CONSECUTIVE_TIMEOUTS)
        .filter(({ error }) => error instanceof TimeoutError);
    return timeouts.length === MAX_CONSECUTIVE_TIMEOUTS;
}

async function saveChangedRuns(context: SyncContext, reads: WorkoutRead[]): Promise<void> {
    const { storedRuns, record, startedAtMs } = context;
    const readInfo = { readAtMs: startedAtMs, importGeneration: record.importGeneration };
    const runs = reads
        .map((read) =>
            buildStoredRun(read, { ...readInfo, previousRun: storedRuns.get(read.workout.id) }),
        )
        .filter((run) => !isEqual(run, storedRuns.get(run.id)));
    if (runs.length > 0) await context.saveRuns(runs);
}

/** Lost access also reads empty, so an empty read is saved only if its run is still readable. */
async function saveReads(context: SyncContext, reads: WorkoutRead[]): Promise<void> {
    await saveChangedRuns(
        context,
        reads.filter((read) => !isEmptyRead(read)),
    );

    const emptyReads = reads.filter(isEmptyRead);
    if (emptyReads.length === 0) return;
    const access = await requireAccess(context);
    await saveChangedRuns(
        context,
        emptyReads.filter(({ workout }) => isReadable(workout, access)),
    );
}

/** Reads and saves `workouts` in order, until the timeout limit. Returns the reads that it made. */
export async function importWorkouts(
    context: SyncContext,
    workouts: Workout[],
    access: HealthAccess,
): Promise<WorkoutRead[]> {
    const reads: WorkoutRead[] = [];
    let savedCount = 0;
    let savedAtMs = performance.now();

    for (const group of splitIntoChunks(workouts, MAX_CONCURRENT_READS)) {
        requireActiveSync(context);
        context.setProgress({ completedCount: reads.length, totalCount: workouts.length });
        const { reads: groupReads, syncError } = await readWorkoutGroup(
            context.healthSource,
            group,
            access,
        );
        requireActiveSync(context);
        reads.push(...groupReads);
        groupReads.flatMap(({ error }) => error ?? []).forEach(context.reportError);

        if (syncError || performance.now() - savedAtMs >= SAVE_INTERVAL_MS) {
            await saveReads(context, reads.slice(savedCount));
            savedCount = reads.length;
            savedAtMs = performance.now();
        }
        if (syncError) throw syncError;
        if (hasReachedTimeoutLimit(reads)) break;
    }
    await saveReads(context, reads.slice(savedCount));
    return reads;
}

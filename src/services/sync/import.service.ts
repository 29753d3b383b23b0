import isEqual from "fast-deep-equal";

import { readWorkout } from "@/src/services/sync/readWorkout";
import { requireAccess } from "@/src/services/sync/requireAccess";
import { createRunBatch } from "@/src/services/sync/runBatch";
import type { SyncContext } from "@/src/services/sync/sync.types";
import type { HealthAccess, Workout } from "@/src/types/health.types";
import { splitIntoChunks } from "@/src/utils/collections/arrays";
import { buildStoredRun, type WorkoutRead } from "@/src/utils/sync/storedRun";
import { isReadable } from "@/src/utils/sync/syncDecisions";

// Also the number of runs whose samples are in memory at once.
const MAX_CONCURRENT_READS = 4;

function hasHeartRate({ heartRate }: WorkoutRead): boolean {
    return heartRate.durationsSec.length > 0;
}

/** Reads `workouts` concurrently. Finished reads reach `onResult` even if another one rejects. */
async function readWorkoutGroup(
    context: SyncContext,
    workouts: Workout[],
    accessAtStart: HealthAccess,
    onResult: (result: WorkoutRead) => void,
): Promise<void> {
    const reads = await Promise.allSettled(
        workouts.map((workout) => readWorkout(context.healthSource, workout, accessAtStart)),
    );
    const results = reads.filter((read) => read.status === "fulfilled").map((read) => read.value);
    results.filter(hasHeartRate).forEach(onResult);

    const rejectedRead = reads.find((read) => read.status === "rejected");
    if (rejectedRead) throw rejectedRead.reason;

    // Access lost during the import also reads empty, and a stored empty run is not read again.
    const emptyResults = results.filter((result) => !hasHeartRate(result));
    if (emptyResults.length === 0) return;
    const access = await requireAccess(context);
    emptyResults.filter(({ workout }) => isReadable(workout, access)).forEach(onResult);
}

/** Reads and stores `workouts` in order. `newFailureCount` omits runs that had failed before. */
export async function importWorkouts(
    context: SyncContext,
    workouts: Workout[],
    accessAtStart: HealthAccess,
): Promise<{ newFailureCount: number }> {
    const { record, cachedRuns, signal } = context;
    const batch = createRunBatch(context.saveRuns);
    let completedCount = 0;
    let newFailureCount = 0;

    function addResult(result: WorkoutRead): void {
        const cachedRun = cachedRuns.get(result.workout.id);
        const run = buildStoredRun(result, cachedRun, {
            readAtMs: Date.now(),
            importGeneration: record.importGeneration,
        });
        if (!isEqual(cachedRun, run)) batch.addUpdate(run);
        if (result.error && cachedRun?.readStatus !== "failed") newFailureCount++;
    }

    try {
        for (const group of splitIntoChunks(workouts, MAX_CONCURRENT_READS)) {
            if (signal.aborted) break;
            context.onProgress({ completedCount, totalCount: workouts.length });
            await readWorkoutGroup(context, group, accessAtStart, addResult);
            completedCount += group.length;
            if (batch.isFlushDue()) await batch.flushUpdates();
        }
    } finally {
        await batch.flushUpdates();
    }
    return { newFailureCount };
}

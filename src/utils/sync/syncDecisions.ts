import { millisecondsInWeek } from "date-fns/constants";

import type { HealthAccess, Workout } from "@/src/types/health.types";
import type { StoredRun } from "@/src/types/runs.types";
import type { SyncRecord } from "@/src/types/sync.types";
import type { TimeInterval } from "@/src/types/time.types";
import { getHeartRateSec } from "@/src/utils/heartRate/heartRateTime";
import { hasLowCoverage } from "@/src/utils/runs/coverage";

// Watches deliver workouts late, and heart rate often arrives after its workout.
const LATE_DATA_WINDOW_MS = millisecondsInWeek;

/** Returns the start of the range to list, or `null` for all history. */
export function getListingStartMs(
    record: SyncRecord,
    cachedRuns: Iterable<StoredRun>,
): number | null {
    if (record.lastSyncAtMs === null || record.isReimportPending) return null;

    let startMs = record.lastSyncAtMs - LATE_DATA_WINDOW_MS;
    for (const run of cachedRuns) {
        if (run.readStatus === "failed" || run.importGeneration !== record.importGeneration)
            startMs = Math.min(startMs, run.startMs);
    }
    return startMs;
}

/** Whether the health store holds a workout that is neither cached nor in `listedWorkouts`. */
export function hasUnlistedWorkout(
    workoutIds: string[],
    listedWorkouts: Workout[],
    cachedRuns: ReadonlyMap<string, StoredRun>,
): boolean {
    const listedIds = new Set(listedWorkouts.map((workout) => workout.id));
    return workoutIds.some((id) => !cachedRuns.has(id) && !listedIds.has(id));
}

function hasChangedTiming(workout: Workout, run: StoredRun): boolean {
    return (
        workout.startMs !== run.startMs ||
        workout.endMs !== run.endMs ||
        Math.abs(Math.max(workout.durationSec, 0) - run.durationSec) >= 1
    );
}

function mayHaveLateHeartRate(run: StoredRun, { lastSyncAtMs }: SyncRecord): boolean {
    const isRecent = run.startMs >= (lastSyncAtMs ?? Infinity) - LATE_DATA_WINDOW_MS;
    return isRecent && hasLowCoverage(getHeartRateSec(run.heartRate), run.durationSec);
}

function needsRead(
    workout: Workout,
    cachedRun: StoredRun | undefined,
    record: SyncRecord,
): boolean {
    return (
        !cachedRun ||
        cachedRun.readStatus === "failed" ||
        cachedRun.importGeneration !== record.importGeneration ||
        hasChangedTiming(workout, cachedRun) ||
        mayHaveLateHeartRate(cachedRun, record)
    );
}

/** Returns the workouts whose heart rate must be read, newest first. */
export function selectWorkoutsToRead(
    workouts: Workout[],
    cachedRuns: ReadonlyMap<string, StoredRun>,
    record: SyncRecord,
): Workout[] {
    return workouts
        .filter((workout) => needsRead(workout, cachedRuns.get(workout.id), record))
        .sort((first, second) => second.startMs - first.startMs);
}

export function isReadable({ startMs }: TimeInterval, access: HealthAccess): boolean {
    return access.status === "granted" && startMs >= (access.readableSinceMs ?? -Infinity);
}

/**
 * Revoked or history-limited access looks like deletion, so a missing run counts as deleted only
 * if it was readable both before and after `workoutIds` was listed.
 */
export function selectDeletedRunIds(
    cachedRuns: Iterable<StoredRun>,
    workoutIds: string[],
    accessBefore: HealthAccess,
    accessAfter: HealthAccess,
): string[] {
    const existingIds = new Set(workoutIds);
    return [...cachedRuns]
        .filter((run) => !existingIds.has(run.id))
        .filter((run) => isReadable(run, accessBefore) && isReadable(run, accessAfter))
        .map((run) => run.id);
}

import { millisecondsInWeek } from "date-fns/constants";

import type { HealthAccess, Workout } from "@/src/types/health.types";
import type { Run } from "@/src/types/runs.types";
import type { Settings } from "@/src/types/settings.types";
import type { TimeInterval } from "@/src/types/time.types";
import { hasLowCoverage } from "@/src/utils/runs/coverage";

// Watches deliver workouts late, and heart rate often arrives after its workout.
const LATE_DATA_WINDOW_MS = millisecondsInWeek;

/** Returns the start of the range to list, or `null` for all history. */
export function getListingStartMs(settings: Settings, cachedRuns: Iterable<Run>): number | null {
    if (settings.lastSyncAtMs === null || settings.reimportRequestedAtMs !== null) return null;

    let startMs = settings.lastSyncAtMs - LATE_DATA_WINDOW_MS;
    for (const run of cachedRuns) {
        if (run.hasReadError) startMs = Math.min(startMs, run.startMs);
    }
    return startMs;
}

/** Whether the health store holds a workout that is neither cached nor in `listedWorkouts`. */
export function hasUnlistedWorkout(
    workoutIds: string[],
    listedWorkouts: Workout[],
    cachedRuns: ReadonlyMap<string, Run>,
): boolean {
    const listedIds = new Set(listedWorkouts.map((workout) => workout.id));
    return workoutIds.some((id) => !cachedRuns.has(id) && !listedIds.has(id));
}

export function needsReimport(run: Run, { reimportRequestedAtMs }: Settings): boolean {
    return reimportRequestedAtMs !== null && run.importedAtMs < reimportRequestedAtMs;
}

function hasChangedTiming(workout: Workout, run: Run): boolean {
    return (
        workout.startMs !== run.startMs ||
        workout.endMs !== run.endMs ||
        Math.abs(Math.max(workout.durationSec, 0) - run.durationSec) >= 1
    );
}

function mayHaveLateHeartRate(run: Run, { lastSyncAtMs }: Settings): boolean {
    const isRecent = run.startMs >= (lastSyncAtMs ?? run.importedAtMs) - LATE_DATA_WINDOW_MS;
    return isRecent && hasLowCoverage(run.heartRateSec, run.durationSec);
}

function needsRead(workout: Workout, cachedRun: Run | undefined, settings: Settings): boolean {
    return (
        !cachedRun ||
        cachedRun.hasReadError ||
        needsReimport(cachedRun, settings) ||
        hasChangedTiming(workout, cachedRun) ||
        mayHaveLateHeartRate(cachedRun, settings)
    );
}

/** Returns the workouts whose heart rate must be read, newest first. */
export function selectWorkoutsToRead(
    workouts: Workout[],
    cachedRuns: ReadonlyMap<string, Run>,
    settings: Settings,
): Workout[] {
    return workouts
        .filter((workout) => needsRead(workout, cachedRuns.get(workout.id), settings))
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
    cachedRuns: Iterable<Run>,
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

import { millisecondsInDay } from "date-fns/constants";

import type { HealthAccess, Workout } from "@/src/types/health.types";
import type { Run, RunLog, StoredRun } from "@/src/types/runs.types";
import type { SyncRecord } from "@/src/types/sync.types";
import type { TimeInterval } from "@/src/types/time.types";
import {
    getHeartRateSec,
    hasEnoughHeartRate,
    isEstimated,
} from "@/src/utils/heartRate/heartRateTime";
import { hasLowCoverage } from "@/src/utils/runs/coverage";
import { hasWorkoutChanged } from "@/src/utils/sync/storedRun";

/** The state at the start of a sync. */
export type SyncInputs = {
    record: SyncRecord;
    storedRuns: ReadonlyMap<string, StoredRun>;
    startedAtMs: number;
    /** True for the first sync of a day and for one that the runner asks for. */
    checksForLateData: boolean;
};

type HistoryLimit = Pick<HealthAccess, "readableSinceMs">;

const RECENT_WINDOW_MS = 30 * millisecondsInDay;

export function getRecentStartMs({ record, startedAtMs }: SyncInputs): number {
    return Math.min(record.lastListingAtMs ?? Infinity, startedAtMs) - RECENT_WINDOW_MS;
}

export function isReadable({ startMs }: TimeInterval, { readableSinceMs }: HistoryLimit): boolean {
    return readableSinceMs === null || startMs >= readableSinceMs;
}

/** Whether `run` needs no further read unless its data in the health store changes. */
export function isFinal(run: StoredRun, { importGeneration }: SyncRecord): boolean {
    return run.readStatus === "complete" && run.importGeneration === importGeneration;
}

/** `workout` is `run` itself where the sync did not list it. */
function isOutdated(run: StoredRun, workout: Workout, record: SyncRecord): boolean {
    return !isFinal(run, record) || (workout !== run && hasWorkoutChanged(workout, run));
}

function isIncomplete(
    { heartRate, durationSec, distanceM }: StoredRun,
    access: HealthAccess,
): boolean {
    return (
        hasLowCoverage(getHeartRateSec(heartRate), durationSec) ||
        isEstimated(heartRate) ||
        (distanceM === null && access.canQueryDistance)
    );
}

/** Returns the workouts that pass `predicate`, newest first. */
function selectWorkouts(
    workouts: Workout[],
    { storedRuns }: SyncInputs,
    predicate: (run: StoredRun | undefined, workout: Workout) => boolean,
): Workout[] {
    return workouts
        .filter((workout) => predicate(storedRuns.get(workout.id), workout))
        .sort((first, second) => second.startMs - first.startMs);
}

export function selectRecentWorkouts(
    workouts: Workout[],
    inputs: SyncInputs,
    access: HealthAccess,
): Workout[] {
    return selectWorkouts(workouts, inputs, (run, workout) => {
        if (!run) return true;
        if (run.readStatus === "failed") return false;
        return (
            isOutdated(run, workout, inputs.record) ||
            (inputs.checksForLateData && isIncomplete(run, access))
        );
    });
}

export function selectOlderWorkouts(workouts: Workout[], inputs: SyncInputs): Workout[] {
    return selectWorkouts(
        workouts,
        inputs,
        (run, workout) =>
            !run || (run.readStatus !== "failed" && isOutdated(run, workout, inputs.record)),
    );
}

/** Selects the older runs without heart rate. The watch's app may have shared it since. */
export function selectBackfillWorkouts(workouts: Workout[], inputs: SyncInputs): Workout[] {
    if (!inputs.checksForLateData) return [];
    return selectWorkouts(
        workouts,
        inputs,
        (run, workout) =>
            run !== undefined &&
            !isOutdated(run, workout, inputs.record) &&
            !hasEnoughHeartRate(run.heartRate),
    );
}

/** No other selection includes these, so that a run that keeps failing delays no other. */
export function selectFailedWorkouts(workouts: Workout[], inputs: SyncInputs): Workout[] {
    return selectWorkouts(workouts, inputs, (run) => run?.readStatus === "failed");
}

/**
 * A history limit looks like deletion, so a missing run counts as deleted only if it was readable
 * both before and after `workoutIds` was listed.
 */
export function selectDeletedRunIds(
    { storedRuns }: SyncInputs,
    workoutIds: string[],
    accessBefore: HistoryLimit,
    accessAfter: HistoryLimit,
): string[] {
    const existingIds = new Set(workoutIds);
    return [...storedRuns.values()]
        .filter((run) => !existingIds.has(run.id))
        .filter((run) => isReadable(run, accessBefore) && isReadable(run, accessAfter))
        .map((run) => run.id);
}

/** Returns the runs whose failed read leaves a figure on screen incomplete. */
export function listUnreadRuns(runLog: RunLog, limit: HistoryLimit): Run[] {
    return runLog
        .filter(
            ({ run, excluded }) =>
                run.readStatus === "failed" && !excluded && isReadable(run, limit),
        )
        .map((entry) => entry.run);
}

import type { Run, RunAnnotation, RunLog } from "@/src/types/runs.types";
import { assignExclusions, assignNotes } from "@/src/utils/runs/annotations";
import { findDuplicates } from "@/src/utils/runs/duplicates";

const EMPTY_LIST: readonly never[] = [];

/** Joins runs with their annotations and drops duplicates. `sortedRuns` ascend by `startMs`. */
export function buildRunLog(
    sortedRuns: readonly Run[],
    annotationsById: ReadonlyMap<string, RunAnnotation>,
): RunLog {
    const annotations = [...annotationsById.values()];
    const exclusions = assignExclusions(sortedRuns, annotations);
    const duplicates = findDuplicates(sortedRuns, exclusions);
    const hiddenIds = new Set([...duplicates.values()].flat());
    const shownRuns = sortedRuns.filter((run) => !hiddenIds.has(run.id));
    const notes = assignNotes(shownRuns, annotations);

    return shownRuns
        .sort((first, second) => first.periodTimeMs - second.periodTimeMs)
        .map((run) => ({
            run,
            excluded: exclusions.has(run.id),
            notes: notes.get(run.id) ?? EMPTY_LIST,
            duplicateIds: duplicates.get(run.id) ?? EMPTY_LIST,
        }));
}

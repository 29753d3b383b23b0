import type { Run, RunAnnotation } from "@/src/types/runs.types";
import { getOrCreateList } from "@/src/utils/collections/arrays";
import {
    compareByStart,
    createOverlapIndex,
    getLengthMs,
    getOverlapMs,
} from "@/src/utils/periods/intervals";

export type AnnotationsByRunId = ReadonlyMap<string, RunAnnotation[]>;

/** The overlap must be half of the excluded interval and a third of the run's heart rate time. */
export function excludesRun(annotation: RunAnnotation, run: Run): boolean {
    if (!annotation.excluded) return false;
    if (annotation.runId === run.id) return true;
    const overlapMs = getOverlapMs(annotation, run);
    return (
        overlapMs > 0 &&
        2 * overlapMs >= getLengthMs(annotation) &&
        3 * overlapMs >= run.heartRateSec * 1000
    );
}

/** Returns the annotations that exclude each run. */
export function assignExclusions(
    sortedRuns: readonly Run[],
    annotations: RunAnnotation[],
): AnnotationsByRunId {
    const listOverlapping = createOverlapIndex(sortedRuns);
    const exclusions = new Map<string, RunAnnotation[]>();
    for (const annotation of annotations.filter(({ excluded }) => excluded)) {
        const excludedRuns = listOverlapping(annotation).filter((run) =>
            excludesRun(annotation, run),
        );
        // The annotated run itself may have moved out of the interval.
        for (const runId of new Set([annotation.runId, ...excludedRuns.map((run) => run.id)])) {
            getOrCreateList(exclusions, runId).push(annotation);
        }
    }
    return exclusions;
}

/** Among equal overlaps, the shortest run is the closest match. */
function findMostOverlapping(runs: Run[], annotation: RunAnnotation): Run | undefined {
    return runs.sort(
        (first, second) =>
            getOverlapMs(second, annotation) - getOverlapMs(first, annotation) ||
            getLengthMs(first) - getLengthMs(second),
    )[0];
}

/** Assigns each note to its own run if that is shown, or else to the one that it overlaps most. */
export function assignNotes(
    sortedShownRuns: readonly Run[],
    annotations: RunAnnotation[],
): AnnotationsByRunId {
    const shownIds = new Set(sortedShownRuns.map((run) => run.id));
    const listOverlapping = createOverlapIndex(sortedShownRuns);
    const notes = new Map<string, RunAnnotation[]>();
    for (const annotation of annotations.filter(({ note }) => note !== "").sort(compareByStart)) {
        const runId = shownIds.has(annotation.runId)
            ? annotation.runId
            : findMostOverlapping(listOverlapping(annotation), annotation)?.id;
        if (runId !== undefined) getOrCreateList(notes, runId).push(annotation);
    }
    return notes;
}

import type { Run } from "@/src/types/runs.types";
import { createOverlapIndex, getLengthMs, getOverlapMs } from "@/src/utils/periods/intervals";
import type { AnnotationsByRunId } from "@/src/utils/runs/annotations";
import { hasValidLength } from "@/src/utils/runs/workoutLimits";

type PrimaryRun = [runId: string, duplicateIds: string[]];

/** Zone time, weighted 10% higher where bounds were recorded with the workout. */
function getRankScore(run: Run): number {
    if (!run.hasZoneData) return 0;
    return run.heartRateSec * (run.zoneBoundsBpm ? 11 : 10);
}

// Heart rate time and duration order runs without zone data, whose scores are all 0.
function compareByRank(first: Run, second: Run): number {
    return (
        getRankScore(second) - getRankScore(first) ||
        second.heartRateSec - first.heartRateSec ||
        second.durationSec - first.durationSec ||
        (first.id < second.id ? -1 : 1)
    );
}

/**
 * An excluded run hides only the runs that share its exclusion. The real run inside a workout that
 * was left on all day therefore stays listed, whether or not it is excluded by itself.
 */
function isDuplicateOf(run: Run, primary: Run, exclusions: AnnotationsByRunId): boolean {
    const shorterLengthMs = Math.min(getLengthMs(run), getLengthMs(primary));
    if (2 * getOverlapMs(run, primary) < shorterLengthMs) return false;
    const primaryExclusions = exclusions.get(primary.id);
    const runExclusions = exclusions.get(run.id) ?? [];
    return (
        !primaryExclusions ||
        runExclusions.some((annotation) => primaryExclusions.includes(annotation))
    );
}

/** Returns each group of two or more runs that are connected by overlaps. */
function listOverlappingGroups(sortedRuns: readonly Run[]): Run[][] {
    const groups: Run[][] = [];
    let groupEndMs = -Infinity;
    for (const run of sortedRuns.filter(hasValidLength)) {
        if (run.startMs < groupEndMs) groups[groups.length - 1].push(run);
        else groups.push([run]);
        groupEndMs = Math.max(groupEndMs, run.endMs);
    }
    return groups.filter((group) => group.length > 1);
}

/** In order of rank, each run that is not yet a duplicate takes the remaining ones that match it. */
function resolveGroup(sortedGroup: Run[], exclusions: AnnotationsByRunId): PrimaryRun[] {
    const listOverlapping = createOverlapIndex(sortedGroup);
    const unassignedRuns = new Set(sortedGroup);
    const primaries: PrimaryRun[] = [];
    for (const primary of [...sortedGroup].sort(compareByRank)) {
        if (!unassignedRuns.has(primary)) continue;
        unassignedRuns.delete(primary);
        const duplicates = listOverlapping(primary).filter(
            (run) => unassignedRuns.has(run) && isDuplicateOf(run, primary, exclusions),
        );
        duplicates.forEach((run) => unassignedRuns.delete(run));
        primaries.push([primary.id, duplicates.map((run) => run.id)]);
    }
    return primaries;
}

/** Maps the id of a shown run to the ids of its duplicates. */
export function findDuplicates(
    sortedRuns: readonly Run[],
    exclusions: AnnotationsByRunId,
): Map<string, string[]> {
    return new Map(
        listOverlappingGroups(sortedRuns).flatMap((group) => resolveGroup(group, exclusions)),
    );
}

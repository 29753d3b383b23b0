import type { Run, RunEntry } from "@/src/types/runs.types";
import { overlapsHalfOfLonger, overlapsHalfOfShorter } from "@/src/utils/periods/intervals";
import { hasValidLength } from "@/src/utils/runs/workoutLimits";

/** Zone time, weighted 10% higher where the bounds were recorded with the workout. */
function getRankScore(run: Run): number {
    if (!run.hasZoneData) return 0;
    return run.heartRateSec * (run.zoneBoundsBpm ? 11 : 10);
}

// Heart rate time and duration order runs without zone data, whose scores are all 0.
function compareByRank({ run: first }: RunEntry, { run: second }: RunEntry): number {
    return (
        getRankScore(second) - getRankScore(first) ||
        second.heartRateSec - first.heartRateSec ||
        second.durationSec - first.durationSec ||
        (first.id < second.id ? -1 : 1)
    );
}

// Excluding a recording that was left running must not hide the shorter runs inside it.
function isDuplicateOf(entry: RunEntry, primary: RunEntry): boolean {
    return primary.excluded
        ? overlapsHalfOfLonger(entry.run, primary.run)
        : overlapsHalfOfShorter(entry.run, primary.run);
}

/** Returns each group of two or more entries that are connected by overlaps. */
function listOverlappingGroups(sortedEntries: RunEntry[]): RunEntry[][] {
    const groups: RunEntry[][] = [];
    let group: RunEntry[] = [];
    let groupEndMs = -Infinity;
    for (const entry of sortedEntries) {
        if (!hasValidLength(entry.run)) continue;
        if (entry.run.startMs < groupEndMs) group.push(entry);
        else group = [entry];

        if (group.length === 2) groups.push(group);
        groupEndMs = Math.max(groupEndMs, entry.run.endMs);
    }
    return groups;
}

/** Keeps the highest-ranked recording of each run, and increments its `recordingCount` in place. */
export function mergeDuplicates(sortedEntries: RunEntry[]): RunEntry[] {
    const duplicates = new Set<RunEntry>();
    for (const group of listOverlappingGroups(sortedEntries)) {
        const primaries: RunEntry[] = [];
        for (const entry of group.sort(compareByRank)) {
            const primary = primaries.find((candidate) => isDuplicateOf(entry, candidate));
            if (primary) {
                primary.recordingCount++;
                duplicates.add(entry);
            } else {
                primaries.push(entry);
            }
        }
    }
    return sortedEntries.filter((entry) => !duplicates.has(entry));
}

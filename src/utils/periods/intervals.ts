import type { TimeInterval } from "@/src/types/time.types";
import { findPartitionIndex } from "@/src/utils/collections/arrays";

export function getLengthMs({ startMs, endMs }: TimeInterval): number {
    return endMs - startMs;
}

export function compareByStart(first: TimeInterval, second: TimeInterval): number {
    return first.startMs - second.startMs;
}

/** Returns 0 for disjoint intervals. */
export function getOverlapMs(first: TimeInterval, second: TimeInterval): number {
    return Math.max(
        0,
        Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs),
    );
}

/** Returns a function that lists the items that overlap an interval. `sortedItems` ascend by start. */
export function createOverlapIndex<Item extends TimeInterval>(
    sortedItems: readonly Item[],
): (interval: TimeInterval) => Item[] {
    // Unlike the ends themselves, their running maximum ascends, so it allows a binary search.
    let maxEndMs = -Infinity;
    const maxEndsMs = sortedItems.map(({ endMs }) => (maxEndMs = Math.max(maxEndMs, endMs)));

    return ({ startMs, endMs }) =>
        sortedItems
            .slice(
                findPartitionIndex(maxEndsMs, (timeMs) => timeMs <= startMs),
                findPartitionIndex(sortedItems, (item) => item.startMs < endMs),
            )
            .filter((item) => item.endMs > startMs);
}

/** Clips `intervals` to `bounds` and merges them into an ascending, non-overlapping list. */
export function clipAndMergeIntervals(
    intervals: TimeInterval[],
    bounds: TimeInterval,
): TimeInterval[] {
    const merged: TimeInterval[] = [];
    for (const interval of [...intervals].sort(compareByStart)) {
        const startMs = Math.max(interval.startMs, bounds.startMs);
        const endMs = Math.min(interval.endMs, bounds.endMs);
        if (endMs <= startMs) continue;

        const previous = merged.at(-1);
        if (previous && startMs <= previous.endMs) previous.endMs = Math.max(previous.endMs, endMs);
        else merged.push({ startMs, endMs });
    }
    return merged;
}

import type { TimeInterval } from "@/src/types/time.types";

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

function overlapsByHalf(first: TimeInterval, second: TimeInterval, lengthMs: number): boolean {
    const overlapMs = getOverlapMs(first, second);
    return overlapMs > 0 && 2 * overlapMs >= lengthMs;
}

export function overlapsHalfOfShorter(first: TimeInterval, second: TimeInterval): boolean {
    return overlapsByHalf(first, second, Math.min(getLengthMs(first), getLengthMs(second)));
}

export function overlapsHalfOfLonger(first: TimeInterval, second: TimeInterval): boolean {
    return overlapsByHalf(first, second, Math.max(getLengthMs(first), getLengthMs(second)));
}

/** Clips `intervals` to `bounds` and merges them into an ascending, non-overlapping list. */
export function mergeIntervals(intervals: TimeInterval[], bounds: TimeInterval): TimeInterval[] {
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

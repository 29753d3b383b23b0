import { millisecondsInDay, millisecondsInWeek } from "date-fns/constants";

import type { TimeInterval } from "@/src/types/time.types";
import { findPartitionIndex } from "@/src/utils/collections/arrays";

const MIN_START_MS = Date.UTC(2000, 0);

/** Returns the range of the runs that start from the year 2000 to one day after `nowMs`. */
export function findValidDateRange(
    sortedRuns: readonly TimeInterval[],
    nowMs: number,
): [startIndex: number, endIndex: number] {
    return [
        findPartitionIndex(sortedRuns, (run) => run.startMs < MIN_START_MS),
        findPartitionIndex(sortedRuns, (run) => run.startMs <= nowMs + millisecondsInDay),
    ];
}

/** False for a workout that is longer than 7 days or does not end after its start. */
export function hasValidLength({ startMs, endMs }: TimeInterval): boolean {
    return endMs > startMs && endMs - startMs <= millisecondsInWeek;
}

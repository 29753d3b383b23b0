import type { RunEntry, RunLog } from "@/src/types/runs.types";
import type { TimeInterval } from "@/src/types/time.types";

/** Binary search for the index of the first entry that starts at or after `timeMs`. */
function findStartIndex(log: RunLog, timeMs: number): number {
    let lowIndex = 0;
    let highIndex = log.length;
    while (lowIndex < highIndex) {
        const middleIndex = Math.floor((lowIndex + highIndex) / 2);
        if (log[middleIndex].run.startMs < timeMs) lowIndex = middleIndex + 1;
        else highIndex = middleIndex;
    }
    return lowIndex;
}

/** Returns the entries whose run starts inside `interval`. */
export function listEntries(log: RunLog, interval: TimeInterval): RunEntry[] {
    return log.slice(findStartIndex(log, interval.startMs), findStartIndex(log, interval.endMs));
}

export function findLatestEntry(
    log: RunLog,
    matches: (entry: RunEntry) => boolean,
): RunEntry | null {
    for (let index = log.length - 1; index >= 0; index--) {
        if (matches(log[index])) return log[index];
    }
    return null;
}

/** Totals, shapes and day colours use counted runs only. */
export function isCounted({ run, excluded }: RunEntry): boolean {
    return run.hasZoneData && !excluded;
}

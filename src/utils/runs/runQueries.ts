import type { CountedEntry, RunEntry, RunLog } from "@/src/types/runs.types";
import type { TimeInterval } from "@/src/types/time.types";

/** Binary search for the index of the first entry that starts at or after `timeMs`. */
function findStartIndex(runLog: RunLog, timeMs: number): number {
    let lowIndex = 0;
    let highIndex = runLog.length;
    while (lowIndex < highIndex) {
        const middleIndex = Math.floor((lowIndex + highIndex) / 2);
        if (runLog[middleIndex].run.startMs < timeMs) lowIndex = middleIndex + 1;
        else highIndex = middleIndex;
    }
    return lowIndex;
}

/** Returns the entries whose run starts inside `interval`. */
export function listEntries(runLog: RunLog, interval: TimeInterval): RunEntry[] {
    return runLog.slice(
        findStartIndex(runLog, interval.startMs),
        findStartIndex(runLog, interval.endMs),
    );
}

export function findLatestEntry(
    runLog: RunLog,
    predicate: (entry: RunEntry) => boolean,
): RunEntry | null {
    for (let index = runLog.length - 1; index >= 0; index--) {
        if (predicate(runLog[index])) return runLog[index];
    }
    return null;
}

export function isCounted(entry: RunEntry): entry is CountedEntry {
    return entry.run.hasZoneData && !entry.excluded;
}

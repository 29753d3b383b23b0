import type { CountedEntry, RunEntry, RunLog } from "@/src/types/runs.types";
import type { TimeInterval } from "@/src/types/time.types";
import type { MyZones, ZoneThresholds } from "@/src/types/zones.types";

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

export function isCounted(entry: RunEntry): entry is CountedEntry {
    return entry.run.hasZoneData && !entry.excluded;
}

/** Returns the thresholds that will most likely apply to the next run. */
export function findCurrentThresholds(
    runLog: RunLog,
    myZones: MyZones | null,
): ZoneThresholds | null {
    return runLog.findLast(isCounted)?.run.thresholdsBpm ?? myZones?.thresholdsBpm ?? null;
}

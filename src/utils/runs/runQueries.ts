import type { CountedEntry, RunEntry, RunLog } from "@/src/types/runs.types";
import type { TimeInterval } from "@/src/types/time.types";
import type { MyZones, ZoneThresholds } from "@/src/types/zones.types";
import { findPartitionIndex } from "@/src/utils/collections/arrays";

/** Returns the entries whose run belongs to `interval`. */
export function listEntries(runLog: RunLog, interval: TimeInterval): RunEntry[] {
    return runLog.slice(
        findPartitionIndex(runLog, (entry) => entry.run.periodTimeMs < interval.startMs),
        findPartitionIndex(runLog, (entry) => entry.run.periodTimeMs < interval.endMs),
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

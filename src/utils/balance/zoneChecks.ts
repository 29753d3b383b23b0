import { subWeeks } from "date-fns/subWeeks";

import type { RunLog } from "@/src/types/runs.types";
import type { ZoneThresholds } from "@/src/types/zones.types";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";
import { isCounted } from "@/src/utils/runs/runQueries";
import { needsMyZones } from "@/src/utils/runs/runZones";
import { EASY_TARGET_PCT } from "@/src/utils/zones/idealShapes";
import { findPeakBpm } from "@/src/utils/zones/peakHeartRate";
import { getZone3StartBpm, getZoneThresholds } from "@/src/utils/zones/zoneBounds";
import { getIntensityShares } from "@/src/utils/zones/zoneValues";

const MIN_ZONE_3_PCT_OF_PEAK = 75;
const CHECKED_WEEK_COUNT = 12;

type ZoneCheck = { zone3StartBpm: number; peakBpm: number; pctOfPeak: number };

/** Returns the evidence that the zones in effect are too low, or `null` without any. */
export function checkZones(runLog: RunLog, todayMs: number): ZoneCheck | null {
    const startMs = subWeeks(todayMs, CHECKED_WEEK_COUNT).getTime();
    const { zoneSec, runCount } = summarizePeriod(runLog, { startMs, endMs: Infinity });
    if (runCount === 0 || getIntensityShares(zoneSec).easyPct >= EASY_TARGET_PCT) return null;

    const newestEntry = runLog.findLast(isCounted);
    const peakBpm = findPeakBpm(runLog, todayMs);
    if (!newestEntry || peakBpm === null) return null;

    const zone3StartBpm = getZone3StartBpm(newestEntry.run.thresholdsBpm);
    const pctOfPeak = (100 * zone3StartBpm) / peakBpm;
    return pctOfPeak < MIN_ZONE_3_PCT_OF_PEAK ? { zone3StartBpm, peakBpm, pctOfPeak } : null;
}

type MissingZones = {
    runCount: number;
    /** The recorded thresholds of the newest run with heart rate, if it has any. */
    watchThresholdsBpm: ZoneThresholds | null;
};

/** Describes the runs that My zones would make count, or returns `null` without any. */
export function findMissingZones(runLog: RunLog): MissingZones | null {
    const entries = runLog.filter(({ run, excluded }) => !excluded && needsMyZones(run));
    const newestMissingRun = entries.at(-1)?.run;
    if (!newestMissingRun) return null;

    const newestCountedRun = runLog.findLast(isCounted)?.run;
    const isNewer = newestCountedRun && newestCountedRun.startMs > newestMissingRun.startMs;
    const boundsBpm = isNewer ? newestCountedRun.zoneBoundsBpm : null;
    return {
        runCount: entries.length,
        watchThresholdsBpm: boundsBpm && getZoneThresholds(boundsBpm),
    };
}

import type { RunLog } from "@/src/types/runs.types";
import type { HeartRateHistogram, ZoneValues } from "@/src/types/zones.types";
import { hasEnoughHeartRate, isHistogram } from "@/src/utils/heartRate/heartRateTime";
import { MAX_VALID_BPM } from "@/src/utils/zones/heartRateSamples";
import { sumZoneValues } from "@/src/utils/zones/zoneValues";

const PREVIEW_RUN_COUNT = 50;

export type ZonePreview = {
    runCount: number;
    /** The sum of the runs' histograms. Its `minBpm` is 0. */
    histogram: HeartRateHistogram;
    /** The zone time of those runs under the zones in effect. */
    currentZoneSec: ZoneValues;
};

function sumHistograms(histograms: HeartRateHistogram[]): HeartRateHistogram {
    const totalsSec = new Array<number>(MAX_VALID_BPM + 1).fill(0);
    for (const { minBpm, durationsSec } of histograms) {
        durationsSec.forEach((seconds, index) => (totalsSec[minBpm + index] += seconds));
    }
    return { minBpm: 0, durationsSec: totalsSec };
}

/** Sums the last 50 runs to which other zones could apply. */
export function buildZonePreview(runLog: RunLog): ZonePreview {
    const runs = runLog
        .filter(({ run, excluded }) => !excluded && isHistogram(run.heartRate))
        .map((entry) => entry.run)
        .filter((run) => hasEnoughHeartRate(run.heartRate, run.heartRateSec))
        .slice(-PREVIEW_RUN_COUNT);
    return {
        runCount: runs.length,
        histogram: sumHistograms(runs.map((run) => run.heartRate).filter(isHistogram)),
        currentZoneSec: sumZoneValues(
            runs.filter((run) => run.hasZoneData).map((run) => run.zoneSec),
        ),
    };
}

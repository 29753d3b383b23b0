import type { Period } from "@/src/types/time.types";
import type { ZoneValues } from "@/src/types/zones.types";
import { getClampedPeriod, type PeriodContext } from "@/src/utils/periods/periodContext";
import { listPeriods, shiftPeriod } from "@/src/utils/periods/periods";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";
import { sumZoneValues } from "@/src/utils/zones/zoneValues";

const MAX_TREND_LENGTH = 12;

export type TrendBucket = { period: Period; zoneSec: ZoneValues };

type Trend = {
    buckets: TrendBucket[];
    totalZoneSec: ZoneValues;
    /** The total of as many periods before the first bucket. */
    previousZoneSec: ZoneValues;
};

/** Moves the end of the trend as little as is needed to include `selectedPeriod`. */
export function moveTrendEnd(lastPeriod: Period, selectedPeriod: Period): Period {
    if (selectedPeriod.startMs > lastPeriod.startMs) return selectedPeriod;
    const latestEnd = shiftPeriod(selectedPeriod, MAX_TREND_LENGTH - 1);
    return latestEnd.startMs < lastPeriod.startMs ? latestEnd : lastPeriod;
}

/** No bucket lies before the period of the oldest run. */
export function buildTrend(periodContext: PeriodContext, lastPeriod: Period): Trend {
    const { runLog } = periodContext;
    const firstPeriod = getClampedPeriod(
        periodContext,
        shiftPeriod(lastPeriod, 1 - MAX_TREND_LENGTH).startMs,
        lastPeriod.granularity,
    );
    const buckets = listPeriods(firstPeriod, lastPeriod.endMs).map((period) => ({
        period,
        zoneSec: summarizePeriod(runLog, period).zoneSec,
    }));
    const previousInterval = {
        startMs: shiftPeriod(firstPeriod, -buckets.length).startMs,
        endMs: firstPeriod.startMs,
    };
    return {
        buckets,
        totalZoneSec: sumZoneValues(buckets.map((bucket) => bucket.zoneSec)),
        previousZoneSec: summarizePeriod(runLog, previousInterval).zoneSec,
    };
}

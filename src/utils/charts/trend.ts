import type { RunLog } from "@/src/types/runs.types";
import type { Period } from "@/src/types/time.types";
import { listPeriods, shiftPeriod } from "@/src/utils/periods/periods";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";
import { getDisplayedLowPct } from "@/src/utils/zones/lowIntensity";
import { getVerdict } from "@/src/utils/zones/verdict";

const TREND_LENGTH = 12;

/** `easyPct` is `null` for a period with too little data. */
export type TrendBucket = { period: Period; easyPct: number | null };

export function buildTrend(runLog: RunLog, lastPeriod: Period): TrendBucket[] {
    return listPeriods(shiftPeriod(lastPeriod, 1 - TREND_LENGTH), lastPeriod.endMs).map(
        (period) => {
            const { zoneSec } = summarizePeriod(runLog, period);
            const hasEnoughData = getVerdict(zoneSec) !== "tooLittleData";
            return { period, easyPct: hasEnoughData ? getDisplayedLowPct(zoneSec) : null };
        },
    );
}

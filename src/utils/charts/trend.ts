import type { RunLog } from "@/src/types/runs.types";
import type { Period } from "@/src/types/time.types";
import { listPeriods, shiftPeriod } from "@/src/utils/periods/periods";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";
import { getDisplayedLowPct } from "@/src/utils/zones/lowIntensity";
import { getVerdict } from "@/src/utils/zones/verdict";

const TREND_LENGTH = 12;

/** `lowPct` is `null` for a period with too little data. */
export type TrendPoint = { period: Period; lowPct: number | null };

export function buildTrend(log: RunLog, lastPeriod: Period): TrendPoint[] {
    return listPeriods(shiftPeriod(lastPeriod, 1 - TREND_LENGTH), lastPeriod.endMs).map(
        (period) => {
            const { zoneSec } = summarizePeriod(log, period);
            const hasEnoughData = getVerdict(zoneSec) !== "tooLittleData";
            return { period, lowPct: hasEnoughData ? getDisplayedLowPct(zoneSec) : null };
        },
    );
}

import type { PeriodSummary } from "@/src/types/runs.types";
import type { Period } from "@/src/types/time.types";
import { formatNextStep } from "@/src/utils/balance/nextStep";
import { findZone3Sources, type Zone3Sources } from "@/src/utils/balance/zone3Sources";
import type { PeriodContext } from "@/src/utils/periods/periodContext";
import { containsTime, getPeriod, isSamePeriod } from "@/src/utils/periods/periods";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";
import { isCounted, listEntries } from "@/src/utils/runs/runQueries";
import { exceedsZone3Limit } from "@/src/utils/zones/verdict";

type Balance = {
    summary: PeriodSummary;
    hasDriftWarning: boolean;
    /** `null` for any period but the current week. */
    nextStep: string | null;
    zone3Sources: Zone3Sources | null;
};

export function buildBalance(periodContext: PeriodContext, period: Period): Balance {
    const { runLog, todayMs, weekStart } = periodContext;
    const countedRuns = listEntries(runLog, period)
        .filter(isCounted)
        .map((entry) => entry.run);
    const summary = summarizePeriod(runLog, period);
    const currentWeek = getPeriod(todayMs, "week", weekStart);
    return {
        summary,
        hasDriftWarning:
            containsTime(period, todayMs) &&
            exceedsZone3Limit(summarizePeriod(runLog, currentWeek).zoneSec),
        nextStep: isSamePeriod(period, currentWeek) ? formatNextStep(periodContext) : null,
        zone3Sources: findZone3Sources(countedRuns, summary.zoneSec),
    };
}

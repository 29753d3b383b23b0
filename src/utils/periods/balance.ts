import type { PeriodSummary, ZonedRun } from "@/src/types/runs.types";
import type { Period } from "@/src/types/time.types";
import type { PeriodContext } from "@/src/utils/periods/periodContext";
import { containsTime, getPeriod } from "@/src/utils/periods/periods";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";
import { isCounted, listEntries } from "@/src/utils/runs/runQueries";
import { selectZone3Sources } from "@/src/utils/runs/zone3Sources";
import { exceedsZone3Limit } from "@/src/utils/zones/verdict";

type Balance = {
    summary: PeriodSummary;
    hasDriftWarning: boolean;
    zone3Sources: ZonedRun[];
    /** The latest period of the same granularity that has a counted run. */
    latestPeriodWithData: Period | null;
};

export function buildBalance(
    { runLog, todayMs, weekStart }: PeriodContext,
    period: Period,
): Balance {
    const entries = listEntries(runLog, period);
    const countedRuns = entries.filter(isCounted).map((entry) => entry.run);
    const summary = summarizePeriod(runLog, period);
    const currentWeek = summarizePeriod(runLog, getPeriod(todayMs, "week", weekStart));

    const currentEndMs = getPeriod(todayMs, period.granularity, weekStart).endMs;
    const latestEntry = runLog.findLast(
        (entry) => isCounted(entry) && entry.run.periodTimeMs < currentEndMs,
    );

    return {
        summary,
        hasDriftWarning: containsTime(period, todayMs) && exceedsZone3Limit(currentWeek.zoneSec),
        zone3Sources: selectZone3Sources(countedRuns, summary.zoneSec),
        latestPeriodWithData: latestEntry
            ? getPeriod(latestEntry.run.periodTimeMs, period.granularity, weekStart)
            : null,
    };
}

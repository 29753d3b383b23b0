import type { PeriodSummary, Run } from "@/src/types/runs.types";
import type { Period } from "@/src/types/time.types";
import { containsTime, getPeriod } from "@/src/utils/periods/periods";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";
import type { Timeline } from "@/src/utils/periods/timeline";
import { findLatestEntry, isCounted, listEntries } from "@/src/utils/runs/runQueries";
import { needsFallbackZones } from "@/src/utils/runs/runZones";
import { selectZone3Sources } from "@/src/utils/runs/zone3Sources";
import { exceedsMiddleLimit } from "@/src/utils/zones/verdict";

type Balance = {
    summary: PeriodSummary;
    hasDriftWarning: boolean;
    zone3Sources: Run[];
    /** Runs that My zones would bring in: in the period, or in all history while no run counts. */
    missingZonesCount: number;
    /** The latest period of the same granularity that has a counted run. */
    latestPeriodWithData: Period | null;
};

export function buildBalance({ log, todayMs, weekStart }: Timeline, period: Period): Balance {
    const entries = listEntries(log, period);
    const countedRuns = entries.filter(isCounted).map((entry) => entry.run);
    const summary = summarizePeriod(log, period);
    const currentWeek = summarizePeriod(log, getPeriod(todayMs, "week", weekStart));

    const currentEndMs = getPeriod(todayMs, period.granularity, weekStart).endMs;
    const latestEntry = findLatestEntry(
        log,
        (entry) => isCounted(entry) && entry.run.startMs < currentEndMs,
    );
    const entriesMissingZones = (latestEntry ? entries : log).filter(
        ({ run, excluded }) => !excluded && needsFallbackZones(run),
    );

    return {
        summary,
        hasDriftWarning: containsTime(period, todayMs) && exceedsMiddleLimit(currentWeek.zoneSec),
        zone3Sources: selectZone3Sources(countedRuns, summary.zoneSec),
        missingZonesCount: entriesMissingZones.length,
        latestPeriodWithData:
            latestEntry && getPeriod(latestEntry.run.startMs, period.granularity, weekStart),
    };
}

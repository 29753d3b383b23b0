import type { PeriodSummary } from "@/src/types/runs.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { formatCount, formatDuration, joinDetails } from "@/src/utils/format/quantities";
import { getCoveragePct, hasLowCoverage } from "@/src/utils/runs/coverage";

/** "4 runs · 4 h 29 min so far" */
export function formatPeriodTotals(summary: PeriodSummary, isCurrent: boolean): string {
    const suffix = isCurrent ? " so far" : "";
    if (summary.runCount === 0) {
        const hasOtherRuns = summary.excludedCount + summary.noZoneDataCount > 0;
        return (hasOtherRuns ? "No runs counted" : "No runs") + suffix;
    }
    const duration = formatDuration(sumValues(summary.zoneSec));
    return joinDetails([formatCount(summary.runCount, "run"), duration]) + suffix;
}

/** "1 excluded, 1 without zone data", or an empty string when the totals omit nothing. */
export function formatPeriodOmissions({
    excludedCount,
    noZoneDataCount,
    zoneSec,
    durationSec,
}: PeriodSummary): string {
    const totalSec = sumValues(zoneSec);
    return [
        excludedCount > 0 && `${excludedCount} excluded`,
        noZoneDataCount > 0 && `${noZoneDataCount} without zone data`,
        hasLowCoverage(totalSec, durationSec) &&
            `${getCoveragePct(totalSec, durationSec)}% heart rate coverage`,
    ]
        .filter(Boolean)
        .join(", ");
}

import type { PeriodSummary } from "@/src/types/runs.types";
import type { DistanceUnit } from "@/src/types/settings.types";
import { sumValues } from "@/src/utils/collections/arrays";
import {
    formatCount,
    formatDistance,
    formatHoursAndMinutes,
    joinDetails,
} from "@/src/utils/format/quantities";
import { getCoveragePct, hasLowCoverage } from "@/src/utils/runs/coverage";

/** "4 runs · 4 h 29 min · 41 km" */
export function formatPeriodTotals(summary: PeriodSummary, unit: DistanceUnit): string {
    if (summary.runCount === 0) {
        return summary.excludedCount + summary.noZoneDataCount > 0 ? "No runs counted" : "No runs";
    }
    return joinDetails([
        formatCount(summary.runCount, "run"),
        formatHoursAndMinutes(summary.durationSec),
        summary.distanceM > 0 &&
            formatDistance(summary.distanceM, unit, summary.distanceM < 10_000 ? 1 : 0),
    ]);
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

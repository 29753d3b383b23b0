import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { ZoneValues } from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { formatCount } from "@/src/utils/format/quantities";
import type { PeriodContext } from "@/src/utils/periods/periodContext";
import { getPeriod, shiftPeriod } from "@/src/utils/periods/periods";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";
import { EASY_TARGET_PCT } from "@/src/utils/zones/idealShapes";
import { hasTooLittleData } from "@/src/utils/zones/verdict";
import { sumEasyZones } from "@/src/utils/zones/zoneValues";

const BASELINE_WEEK_COUNT = 4;
const MAX_MINUTES_PER_DAY = 60;

/** Returns the fewest whole easy minutes that raise the easy share to the target. */
export function getMissingEasyMinutes(zoneSec: ZoneValues): number {
    const easySec = sumEasyZones(zoneSec);
    const requiredSec =
        ((sumValues(zoneSec) - easySec) * EASY_TARGET_PCT) / (100 - EASY_TARGET_PCT);
    return Math.max(0, Math.ceil((requiredSec - easySec) / 60));
}

/** Advises on the current week. It gives minutes only within the runner's usual volume. */
export function formatNextStep({ runLog, todayMs, weekStart }: PeriodContext): string {
    const week = getPeriod(todayMs, "week", weekStart);
    const { zoneSec } = summarizePeriod(runLog, week);
    if (hasTooLittleData(zoneSec)) return "Start the week easy";

    const missingMinutes = getMissingEasyMinutes(zoneSec);
    if (missingMinutes === 0) return "On target so far";

    const baseline = {
        startMs: shiftPeriod(week, -BASELINE_WEEK_COUNT).startMs,
        endMs: week.startMs,
    };
    const meanWeekSec = sumValues(summarizePeriod(runLog, baseline).zoneSec) / BASELINE_WEEK_COUNT;
    const isAchievable =
        sumValues(zoneSec) + 60 * missingMinutes <= meanWeekSec &&
        missingMinutes <= MAX_MINUTES_PER_DAY * differenceInCalendarDays(week.endMs, todayMs);
    return isAchievable
        ? `${formatCount(missingMinutes, "more easy minute")} to ${EASY_TARGET_PCT}%`
        : "Easy running raises this share";
}

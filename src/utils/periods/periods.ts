import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addWeeks } from "date-fns/addWeeks";
import { addYears } from "date-fns/addYears";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";
import { startOfYear } from "date-fns/startOfYear";

import type { Granularity, Period, TimeInterval, WeekStart } from "@/src/types/time.types";

const ADD_FUNCTIONS = { day: addDays, week: addWeeks, month: addMonths, year: addYears };
const START_FUNCTIONS = { day: startOfDay, month: startOfMonth, year: startOfYear };

// Where daylight saving skips midnight a day starts at 01:00, and addition would keep that hour.
function shiftStartMs(startMs: number, granularity: Granularity, offset: number): number {
    return startOfDay(ADD_FUNCTIONS[granularity](startMs, offset)).getTime();
}

function createPeriod(startMs: number, granularity: Granularity): Period {
    return { granularity, startMs, endMs: shiftStartMs(startMs, granularity, 1) };
}

/** Returns the period that contains `timeMs` in the local time zone. */
export function getPeriod(timeMs: number, granularity: Granularity, weekStart: WeekStart): Period {
    const start =
        granularity === "week"
            ? startOfWeek(timeMs, { weekStartsOn: weekStart === "mon" ? 1 : 0 })
            : START_FUNCTIONS[granularity](timeMs);
    return createPeriod(start.getTime(), granularity);
}

/** Returns the period `offset` periods later, or earlier for a negative `offset`. */
export function shiftPeriod({ startMs, granularity }: Period, offset: number): Period {
    return createPeriod(shiftStartMs(startMs, granularity, offset), granularity);
}

/** Returns `firstPeriod` and each following period that starts before `endMs`. */
export function listPeriods(firstPeriod: Period, endMs: number): Period[] {
    const periods: Period[] = [];
    let period = firstPeriod;
    while (period.startMs < endMs) {
        periods.push(period);
        period = createPeriod(period.endMs, period.granularity);
    }
    return periods;
}

export function isSamePeriod(first: Period, second: Period): boolean {
    return first.startMs === second.startMs && first.granularity === second.granularity;
}

export function containsTime({ startMs, endMs }: TimeInterval, timeMs: number): boolean {
    return timeMs >= startMs && timeMs < endMs;
}

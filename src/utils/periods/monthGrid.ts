import type { DayStatus } from "@/src/types/runs.types";
import type { Period } from "@/src/types/time.types";
import { splitIntoChunks } from "@/src/utils/collections/arrays";
import type { PeriodContext } from "@/src/utils/periods/periodContext";
import { containsTime, getPeriod, listPeriods } from "@/src/utils/periods/periods";
import { getDayStatus } from "@/src/utils/runs/dayStatus";
import { listEntries } from "@/src/utils/runs/runQueries";

export type GridDay = {
    day: Period;
    status: DayStatus;
    isInMonth: boolean;
    isToday: boolean;
    isFuture: boolean;
};

/** Returns the whole weeks that cover `month`. */
export function buildMonthGrid(
    { runLog, todayMs, weekStart }: PeriodContext,
    month: Period,
): GridDay[][] {
    const { startMs } = getPeriod(month.startMs, "week", weekStart);
    const { endMs } = getPeriod(month.endMs - 1, "week", weekStart);
    const days = listPeriods(getPeriod(startMs, "day", weekStart), endMs).map((day) => ({
        day,
        status: getDayStatus(listEntries(runLog, day)),
        isInMonth: containsTime(month, day.startMs),
        isToday: containsTime(day, todayMs),
        isFuture: day.startMs > todayMs,
    }));
    return splitIntoChunks(days, 7);
}

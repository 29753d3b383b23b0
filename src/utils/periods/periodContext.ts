import type { RunLog } from "@/src/types/runs.types";
import type { Granularity, Period, WeekStart } from "@/src/types/time.types";
import { getPeriod } from "@/src/utils/periods/periods";

/** The inputs of every period computation. `todayMs` is the start of the current day. */
export type PeriodContext = { runLog: RunLog; todayMs: number; weekStart: WeekStart };

export function getOldestMs({ runLog, todayMs }: PeriodContext): number {
    return runLog.at(0)?.run.periodTimeMs ?? todayMs;
}

/**
 * Returns the value that represents the selection of `period`. `null` follows today. A midpoint lies
 * in the period that overlaps `period` most under any other granularity, week start or time zone.
 */
export function getAnchorMs({ startMs, endMs }: Period, todayMs: number): number | null {
    return endMs > todayMs ? null : (startMs + endMs) / 2;
}

/** Returns the period that contains `anchorMs`, limited to those from the oldest run to today. */
export function getClampedPeriod(
    periodContext: PeriodContext,
    anchorMs: number | null,
    granularity: Granularity,
): Period {
    const clampedMs = Math.min(
        Math.max(anchorMs ?? Infinity, getOldestMs(periodContext)),
        periodContext.todayMs,
    );
    return getPeriod(clampedMs, granularity, periodContext.weekStart);
}

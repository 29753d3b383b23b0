import type { RunLog } from "@/src/types/runs.types";
import type { Granularity, Period, WeekStart } from "@/src/types/time.types";
import { getPeriod } from "@/src/utils/periods/periods";

/** The inputs of every period computation. `todayMs` is the start of the current day. */
export type Timeline = { log: RunLog; todayMs: number; weekStart: WeekStart };

export function getOldestMs({ log, todayMs }: Timeline): number {
    return Math.min(log.at(0)?.run.startMs ?? todayMs, todayMs);
}

/** Returns the period that contains `anchorMs`, limited to those from the oldest run to today. */
export function getClampedPeriod(
    timeline: Timeline,
    anchorMs: number,
    granularity: Granularity,
): Period {
    const clampedMs = Math.min(Math.max(anchorMs, getOldestMs(timeline)), timeline.todayMs);
    return getPeriod(clampedMs, granularity, timeline.weekStart);
}

import { addMinutes } from "date-fns/addMinutes";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import type { Recording } from "@/dev/fakes/healthData";
import { createRandom, type SessionType, simulateRun } from "@/dev/scenarios/simulatedRun";
import { removeZoneBounds, SERIES_LAYOUT } from "@/dev/scenarios/writers";

const HISTORY_DAY_COUNT = 730;
const PLAN_START_MONDAY = new Date(2024, 0, 1);

/** Monday to Sunday. `null` is a rest day. */
type WeekPlan = (SessionType | null)[];

const PYRAMIDAL: WeekPlan = ["easy", "tempo", null, "easy", "recovery", null, "long"];
const POLARIZED: WeekPlan = ["easy", "intervals", "recovery", null, "intervals", null, "long"];
const MIDDLE_HEAVY: WeekPlan = ["drifting", null, "tempo", "drifting", null, "long", null];
const TOP_HEAVY: WeekPlan = [null, "intervals", null, "recovery", null, "shakeout", "race"];
const UNBALANCED: WeekPlan = ["steady", null, "steady", "steady", null, "long", null];
const TOO_LITTLE_DATA: WeekPlan = [null, null, null, "shakeout", null, null, null];

const PLAN_CYCLE = [
    PYRAMIDAL,
    PYRAMIDAL,
    POLARIZED,
    PYRAMIDAL,
    TOP_HEAVY,
    TOO_LITTLE_DATA,
    PYRAMIDAL,
    UNBALANCED,
    PYRAMIDAL,
    POLARIZED,
    PYRAMIDAL,
    MIDDLE_HEAVY,
].flat();

// The oldest runs come from before the watch recorded zone bounds.
const NO_BOUNDS_AGE_DAYS = 710;

// The index in PLAN_CYCLE of a Friday recovery run.
const SHORT_HEART_RATE_INDEX = 10 * 7 + 4;

// Newest first. Each session is a pyramid, so the current week is one whichever day it starts on.
const LAST_SEVEN_DAYS: WeekPlan = [
    "progression",
    null,
    "recovery",
    "progression",
    null,
    "recovery",
    "progression",
];

// HealthKit condenses older heart rate into series.
const SERIES_AGE_DAYS = 100;

function generateDay(nowMs: number, ageDays: number): Recording[] {
    const day = subDays(startOfDay(nowMs), ageDays);
    const dayNumber = differenceInCalendarDays(day, PLAN_START_MONDAY);
    const cycleIndex = dayNumber % PLAN_CYCLE.length;
    const isRecent = ageDays < LAST_SEVEN_DAYS.length;
    const sessionType = isRecent ? LAST_SEVEN_DAYS[ageDays] : PLAN_CYCLE[cycleIndex];
    if (!sessionType) return [];

    const startMinute = 6 * 60 + Math.floor(90 * createRandom(dayNumber)());
    const recording = simulateRun(sessionType, addMinutes(day, startMinute).getTime(), dayNumber);
    if (recording.workout.endMs > nowMs)
        return [simulateRun(sessionType, day.getTime(), dayNumber)];
    if (isRecent) return [recording];

    if (cycleIndex === SHORT_HEART_RATE_INDEX) {
        return [{ ...recording, listSamples: () => recording.listSamples().slice(0, 12) }];
    }
    return [ageDays < SERIES_AGE_DAYS ? recording : { ...recording, recordLayout: SERIES_LAYOUT }];
}

/** Returns two years of training, newest first. Today has a run at any hour. */
export function generateTraining(): Recording[] {
    const nowMs = Date.now();
    return Array.from({ length: HISTORY_DAY_COUNT }, (_, ageDays) => {
        const recordings = generateDay(nowMs, ageDays);
        return ageDays < NO_BOUNDS_AGE_DAYS ? recordings : recordings.map(removeZoneBounds);
    }).flat();
}

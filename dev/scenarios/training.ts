import { addMinutes } from "date-fns/addMinutes";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import type { Recording } from "@/dev/fakes/healthData";
import { createRandom, type SessionType, simulateRun } from "@/dev/scenarios/simulatedRun";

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

// Indexes into PLAN_CYCLE: two Friday recovery runs.
const NO_BOUNDS_INDEX = 8 * 7 + 4;
const SHORT_HEART_RATE_INDEX = 10 * 7 + 4;

function generateDay(day: Date): Recording[] {
    const dayNumber = differenceInCalendarDays(day, PLAN_START_MONDAY);
    const cycleIndex = dayNumber % PLAN_CYCLE.length;
    const sessionType = PLAN_CYCLE[cycleIndex];
    if (!sessionType) return [];

    const startMinute = 6 * 60 + Math.floor(90 * createRandom(dayNumber)());
    const { workout, listSamples } = simulateRun(
        sessionType,
        addMinutes(day, startMinute).getTime(),
        dayNumber,
    );
    if (cycleIndex === NO_BOUNDS_INDEX)
        return [{ workout: { ...workout, zoneBoundsBpm: null }, listSamples }];
    if (cycleIndex === SHORT_HEART_RATE_INDEX)
        return [{ workout, listSamples: () => listSamples().slice(0, 12) }];
    return [{ workout, listSamples }];
}

/** Returns two years of training up to now, newest first. A date always gives the same run. */
export function generateTraining(): Recording[] {
    const nowMs = Date.now();
    return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
        subDays(startOfDay(nowMs), index),
    )
        .flatMap(generateDay)
        .filter(({ workout }) => workout.endMs <= nowMs);
}

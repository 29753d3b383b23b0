import { millisecondsInMinute } from "date-fns/constants";

import type { Workout } from "@/src/types/health.types";

function getPhoneOffsetMs(timeMs: number): number {
    return -new Date(timeMs).getTimezoneOffset() * millisecondsInMinute;
}

/** See `RunLocalTime.localStartMs`. */
export function getLocalStartMs({ startMs, utcOffsetSec }: Workout): number {
    if (utcOffsetSec === null) return startMs;
    const wallClockMs = startMs + utcOffsetSec * 1000;
    const localMs = wallClockMs - getPhoneOffsetMs(startMs);
    // A change of daylight saving time can lie between `startMs` and `localMs`.
    return localMs === startMs ? startMs : wallClockMs - getPhoneOffsetMs(localMs);
}

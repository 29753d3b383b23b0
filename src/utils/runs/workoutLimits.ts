import { millisecondsInWeek } from "date-fns/constants";

import type { TimeInterval } from "@/src/types/time.types";

/** False for a workout that is longer than 7 days or does not end after its start. */
export function hasValidLength({ startMs, endMs }: TimeInterval): boolean {
    return endMs > startMs && endMs - startMs <= millisecondsInWeek;
}

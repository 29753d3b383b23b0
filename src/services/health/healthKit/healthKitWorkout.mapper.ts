import { tzOffset } from "@date-fns/tz/tzOffset";

import type {
    HealthKitWorkout,
    RecordedZone,
} from "@/src/services/health/healthKit/healthKit.types";
import {
    PAUSE_EVENT,
    RESUME_EVENT,
    RUNNING_ACTIVITY,
} from "@/src/services/health/healthKit/healthKitConstants";
import type { Workout } from "@/src/types/health.types";
import type { TimeInterval } from "@/src/types/time.types";
import type { ZoneBounds } from "@/src/types/zones.types";
import { clipAndMergeIntervals } from "@/src/utils/periods/intervals";
import { normalizeZoneBounds } from "@/src/utils/zones/zoneBounds";

// A writer can use these names for an unknown time zone.
const PLACEHOLDER_TIME_ZONES = ["UTC", "GMT"];

type DateRange = { startDate: Date; endDate: Date };

export function mapDateRange({ startDate, endDate }: DateRange): TimeInterval {
    return { startMs: startDate.getTime(), endMs: endDate.getTime() };
}

/** Motion events are ignored, because they do not stop the workout's clock. */
function mapPauses(events: HealthKitWorkout["events"], bounds: TimeInterval): TimeInterval[] {
    const sortedEvents = (events ?? [])
        .filter(({ type }) => type === PAUSE_EVENT || type === RESUME_EVENT)
        .map(({ type, startDate }) => ({ type, timeMs: startDate.getTime() }))
        .sort((first, second) => first.timeMs - second.timeMs);
    const pauses = sortedEvents.flatMap(({ type, timeMs }, index) =>
        type === PAUSE_EVENT
            ? { startMs: timeMs, endMs: sortedEvents.at(index + 1)?.timeMs ?? bounds.endMs }
            : [],
    );
    return clipAndMergeIntervals(pauses, bounds);
}

function mapZoneBounds(zones: RecordedZone[]): ZoneBounds | null {
    const lowerBoundsBpm = zones.map((zone) => zone.minimumBpm ?? null);
    return normalizeZoneBounds([...lowerBoundsBpm, zones.at(-1)?.maximumBpm ?? null]);
}

function mapUtcOffsetSec({ metadata, startDate }: HealthKitWorkout): number | null {
    const timeZone = metadata?.HKTimeZone;
    if (typeof timeZone !== "string" || PLACEHOLDER_TIME_ZONES.includes(timeZone)) return null;
    const offsetMinutes = tzOffset(timeZone, startDate);
    return Number.isNaN(offsetMinutes) ? null : Math.round(offsetMinutes * 60);
}

export function mapHealthKitWorkout(proxy: HealthKitWorkout, zones: RecordedZone[]): Workout {
    const interval = mapDateRange(proxy);
    return {
        ...interval,
        id: proxy.uuid,
        sourceId: proxy.sourceRevision.source.bundleIdentifier,
        utcOffsetSec: mapUtcOffsetSec(proxy),
        durationSec: proxy.duration.quantity,
        distanceM: proxy.totalDistance?.quantity ?? null,
        avgHr: null,
        zoneBoundsBpm: mapZoneBounds(zones),
        pauses: mapPauses(proxy.events, interval),
    };
}

export function listRunningActivities(
    proxy: HealthKitWorkout,
): NonNullable<HealthKitWorkout["activities"]> {
    return (proxy.activities ?? []).filter(({ activityType }) => activityType === RUNNING_ACTIVITY);
}

/** The distance of a multisport workout includes its other sports, so its runs have none. */
export function mapMultisportRuns(proxy: HealthKitWorkout, zones: RecordedZone[]): Workout[] {
    const workout = mapHealthKitWorkout(proxy, zones);
    return listRunningActivities(proxy).map((activity) => {
        const interval = mapDateRange(activity);
        return {
            ...workout,
            ...interval,
            id: activity.uuid,
            durationSec: activity.duration,
            distanceM: null,
            pauses: clipAndMergeIntervals(workout.pauses, interval),
        };
    });
}

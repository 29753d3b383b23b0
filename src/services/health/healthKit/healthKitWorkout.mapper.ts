import type {
    HealthKitWorkout,
    RecordedZone,
} from "@/src/services/health/healthKit/healthKit.types";
import {
    MOTION_PAUSE_EVENT,
    MOTION_RESUME_EVENT,
    PAUSE_EVENT,
    RESUME_EVENT,
} from "@/src/services/health/healthKit/healthKitConstants";
import type { Workout } from "@/src/types/health.types";
import type { TimeInterval } from "@/src/types/time.types";
import type { ZoneBounds } from "@/src/types/zones.types";
import { mergeIntervals } from "@/src/utils/periods/intervals";
import { normalizeZoneBounds } from "@/src/utils/zones/zoneBounds";

/** A manual resume ends any pause; motion ends only an automatic one. The rest last to the end. */
function mapPauses(events: HealthKitWorkout["events"], workout: TimeInterval): TimeInterval[] {
    const sortedEvents = (events ?? [])
        .map(({ type, startDate }) => ({ type, timeMs: startDate.getTime() }))
        .sort((first, second) => first.timeMs - second.timeMs);

    const pauses = sortedEvents.flatMap(({ type, timeMs }, index) => {
        if (type !== PAUSE_EVENT && type !== MOTION_PAUSE_EVENT) return [];
        const resumeTypes: number[] =
            type === PAUSE_EVENT ? [RESUME_EVENT] : [RESUME_EVENT, MOTION_RESUME_EVENT];
        const resume = sortedEvents.slice(index).find((event) => resumeTypes.includes(event.type));
        return { startMs: timeMs, endMs: resume?.timeMs ?? workout.endMs };
    });
    return mergeIntervals(pauses, workout);
}

function mapZoneBounds(zones: RecordedZone[]): ZoneBounds | null {
    const lowerBoundsBpm = zones.map((zone) => zone.minimumBpm ?? null);
    return normalizeZoneBounds([...lowerBoundsBpm, zones.at(-1)?.maximumBpm ?? null]);
}

export function mapHealthKitWorkout(
    proxy: HealthKitWorkout,
    avgHr: number | null,
    zones: RecordedZone[],
): Workout {
    const interval = { startMs: proxy.startDate.getTime(), endMs: proxy.endDate.getTime() };
    return {
        ...interval,
        id: proxy.uuid,
        sourceId: proxy.sourceRevision.source.bundleIdentifier,
        utcOffsetSec: null,
        durationSec: proxy.duration.quantity,
        distanceM: proxy.totalDistance?.quantity ?? null,
        avgHr,
        zoneBoundsBpm: mapZoneBounds(zones),
        pauses: mapPauses(proxy.events, interval),
    };
}

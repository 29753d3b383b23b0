import type { RecordResult } from "react-native-health-connect";

import type { Recording } from "@/dev/fakes/healthData";
import type { HeartRateRecord } from "@/dev/fakes/heartRateRecords";
import type { TimeInterval } from "@/src/types/time.types";

// Health Connect has no multisport type, so a writer stores the run of a triathlon by itself.
const EXERCISE_TYPES = { running: 56, cycling: 8, triathlon: 56 };

function formatInterval({ startMs, endMs }: TimeInterval): { startTime: string; endTime: string } {
    return { startTime: new Date(startMs).toISOString(), endTime: new Date(endMs).toISOString() };
}

export function buildSession({
    workout,
    sport = "running",
}: Recording): RecordResult<"ExerciseSession"> {
    const { utcOffsetSec } = workout;
    return {
        ...formatInterval(workout),
        exerciseType: EXERCISE_TYPES[sport],
        startZoneOffset: utcOffsetSec === null ? undefined : { id: "", totalSeconds: utcOffsetSec },
        metadata: { id: workout.id, dataOrigin: workout.sourceId },
        segments: workout.pauses.map((pause) => ({
            ...formatInterval(pause),
            segmentType: 39,
            repetitions: 0,
        })),
    };
}

export function buildHeartRateRecord(record: HeartRateRecord): RecordResult<"HeartRate"> {
    return {
        ...formatInterval(record),
        metadata: { dataOrigin: record.sourceId },
        samples: record.samples.map(({ timestampMs, bpm }) => ({
            time: new Date(timestampMs).toISOString(),
            beatsPerMinute: bpm,
        })),
    };
}

export function buildLength(inMeters: number): RecordResult<"Distance">["distance"] {
    return {
        inMeters,
        inKilometers: inMeters / 1000,
        inMiles: inMeters / 1609.344,
        inFeet: inMeters / 0.3048,
        inInches: inMeters / 0.0254,
    };
}

export function buildDistanceRecords({ workout }: Recording): RecordResult<"Distance">[] {
    if (workout.distanceM === null) return [];
    return [
        {
            ...formatInterval(workout),
            metadata: { dataOrigin: workout.sourceId },
            distance: buildLength(workout.distanceM),
        },
    ];
}

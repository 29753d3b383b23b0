import type { ExerciseType, RecordResult } from "react-native-health-connect";

import type { Workout } from "@/src/types/health.types";
import type { TimeInterval } from "@/src/types/time.types";
import { getOrCreateList, sumValues } from "@/src/utils/collections/arrays";
import type { SamplesByWriter } from "@/src/utils/heartRate/writerSelection";
import { getLengthMs, getOverlapMs, clipAndMergeIntervals } from "@/src/utils/periods/intervals";

const RUNNING: typeof ExerciseType.RUNNING = 56;
const RUNNING_TREADMILL: typeof ExerciseType.RUNNING_TREADMILL = 57;
// ExerciseSegmentType.PAUSE
const PAUSE_SEGMENT = 39;

function mapInterval(record: { startTime: string; endTime: string }): TimeInterval {
    return { startMs: Date.parse(record.startTime), endMs: Date.parse(record.endTime) };
}

function mapSession(session: RecordResult<"ExerciseSession">): Workout {
    const { id, dataOrigin = "" } = session.metadata ?? {};
    if (!id) throw new Error("ExerciseSession record has no metadata.id");

    const interval = mapInterval(session);
    const pauseSegments = (session.segments ?? []).filter(
        (segment) => segment.segmentType === PAUSE_SEGMENT,
    );
    const pauses = clipAndMergeIntervals(pauseSegments.map(mapInterval), interval);
    return {
        ...interval,
        id,
        sourceId: dataOrigin,
        // A writer can use 0 for an unknown offset.
        utcOffsetSec: session.startZoneOffset?.totalSeconds || null,
        durationSec: (getLengthMs(interval) - sumValues(pauses.map(getLengthMs))) / 1000,
        distanceM: null,
        avgHr: null,
        zoneBoundsBpm: null,
        pauses,
    };
}

export function mapRunningSessions(sessions: RecordResult<"ExerciseSession">[]): Workout[] {
    return sessions
        .filter(
            ({ exerciseType }) => exerciseType === RUNNING || exerciseType === RUNNING_TREADMILL,
        )
        .map(mapSession);
}

export function mapHeartRateRecords(
    records: RecordResult<"HeartRate">[],
    range: TimeInterval,
): SamplesByWriter {
    const samplesByWriter: SamplesByWriter = new Map();
    for (const { endTime, metadata, samples } of records) {
        if (Date.parse(endTime) < range.startMs) continue;
        const writerSamples = getOrCreateList(samplesByWriter, metadata?.dataOrigin ?? "");
        for (let index = 0; index < samples.length; index++) {
            const { time, beatsPerMinute } = samples[index];
            writerSamples.push({ timestampMs: Date.parse(time), bpm: beatsPerMinute });
        }
    }
    return samplesByWriter;
}

/** A record that extends past `range` counts in proportion to its time inside it. */
export function sumDistanceM(records: RecordResult<"Distance">[], range: TimeInterval): number {
    const distancesM = records.map((record) => {
        const interval = mapInterval(record);
        return (
            (record.distance.inMeters * getOverlapMs(interval, range)) /
            Math.max(1, getLengthMs(interval))
        );
    });
    return sumValues(distancesM);
}

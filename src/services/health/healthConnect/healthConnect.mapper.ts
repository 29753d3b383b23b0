import type { ExerciseType, RecordResult } from "react-native-health-connect";

import { selectDensestSource } from "@/src/services/health/heartRateSources";
import type { HeartRateSample, Workout } from "@/src/types/health.types";
import type { TimeInterval } from "@/src/types/time.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { getLengthMs, mergeIntervals } from "@/src/utils/periods/intervals";
import { containsTime } from "@/src/utils/periods/periods";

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
    const pauses = mergeIntervals(pauseSegments.map(mapInterval), interval);
    return {
        ...interval,
        id,
        sourceId: dataOrigin,
        utcOffsetSec: null,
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
): HeartRateSample[] {
    const groups = records
        .filter((record) => Date.parse(record.endTime) >= range.startMs)
        .map(({ metadata, samples }) => ({
            sourceId: metadata?.dataOrigin ?? "",
            entries: samples
                .map((sample) => ({
                    timestampMs: Date.parse(sample.time),
                    bpm: sample.beatsPerMinute,
                }))
                .filter((sample) => containsTime(range, sample.timestampMs)),
        }));
    return selectDensestSource(groups);
}

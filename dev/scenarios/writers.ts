import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { startOfDay } from "date-fns/startOfDay";
import memoizeOne from "memoize-one";

import type { HeartRateStream, Recording, RecordLayout } from "@/dev/fakes/healthData";
import type { HeartRateSample } from "@/src/types/health.types";
import type { TimeInterval } from "@/src/types/time.types";
import { getOverlapMs } from "@/src/utils/periods/intervals";
import { containsTime } from "@/src/utils/periods/periods";

const RESTING_BPM = 64;

export const SERIES_LAYOUT: RecordLayout = { kind: "series", lengthMs: 10 * millisecondsInMinute };
export const MINUTE_LAYOUT: RecordLayout = { kind: "samples", lengthMs: millisecondsInMinute };
export const DAY_LAYOUT: RecordLayout = { kind: "samples", lengthMs: millisecondsInDay };

/** Keeps one reading in each `intervalSec`, as a sparse writer does. */
export function thinRecording(recording: Recording, intervalSec: number): Recording {
    function listSamples(): HeartRateSample[] {
        const keptSamples: HeartRateSample[] = [];
        for (const sample of recording.listSamples()) {
            const previousMs = keptSamples.at(-1)?.timestampMs ?? -Infinity;
            if (sample.timestampMs - previousMs >= intervalSec * 1000) keptSamples.push(sample);
        }
        return keptSamples;
    }
    return { ...recording, listSamples };
}

export function removeHeartRate(recording: Recording): Recording {
    return { ...recording, listSamples: () => [] };
}

export function removeZoneBounds(recording: Recording): Recording {
    return { ...recording, workout: { ...recording.workout, zoneBoundsBpm: null } };
}

function listRestingSamples(
    { startMs, endMs }: TimeInterval,
    intervalMs: number,
): HeartRateSample[] {
    const firstIndex = Math.ceil(startMs / intervalMs);
    return Array.from({ length: Math.ceil(endMs / intervalMs) - firstIndex }, (_, index) => ({
        timestampMs: (firstIndex + index) * intervalMs,
        bpm: RESTING_BPM,
    }));
}

type AllDayOptions = { sourceId: string; restingIntervalSec: number; recordLayout: RecordLayout };

/** Creates a wearable's heart rate: that of `recordings` during them, and resting in between. */
export function createAllDayStream(
    recordings: Recording[],
    { sourceId, restingIntervalSec, recordLayout }: AllDayOptions,
): HeartRateStream {
    const listRunSamples = memoizeOne((recording: Recording) => recording.listSamples());
    const startsMs = recordings.map(({ workout }) => workout.startMs);
    return {
        sourceId,
        recordLayout,
        startMs: startOfDay(Math.min(...startsMs)).getTime(),
        endMs: Date.now(),
        listSamples(range) {
            const runs = recordings.filter(({ workout }) => getOverlapMs(workout, range) > 0);
            return listRestingSamples(range, restingIntervalSec * 1000)
                .filter(
                    (sample) =>
                        !runs.some(({ workout }) => containsTime(workout, sample.timestampMs)),
                )
                .concat(
                    runs
                        .flatMap(listRunSamples)
                        .filter((sample) => containsTime(range, sample.timestampMs)),
                )
                .sort((first, second) => first.timestampMs - second.timestampMs);
        },
    };
}

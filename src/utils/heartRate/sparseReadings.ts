import type { HeartRateSample } from "@/src/types/health.types";
import { getMedian, sumValues } from "@/src/utils/collections/arrays";
import { MAX_SAMPLE_WEIGHT_MS } from "@/src/utils/zones/heartRateHistogram";

/** A longer gap between readings is a dropout for any writer. */
export const MAX_CADENCE_MS = 150_000;

// A dense writer has a few gaps just over the weight cap. Its runs are measured, never estimated.
const MAX_DENSE_MISSING_PCT = 2;

// A lower median means all-day readings under a workout that has the wrong time.
const MIN_RUNNING_MEDIAN_BPM = 90;

/** The time from the reading at `index` to the next one. */
type ReadingGap = { index: number; lengthMs: number };

/**
 * Returns the gaps that are the writer's cadence and not dropouts: those of 10 to 150 s beside a
 * gap that is at least half as long. The last gap runs to `endMs`.
 */
function listCadenceGaps(readings: HeartRateSample[], endMs: number): ReadingGap[] {
    const gaps: ReadingGap[] = [];
    let nextMs = endMs;
    let nextLengthMs = 0;
    for (let index = readings.length - 1; index >= 0; index--) {
        const { timestampMs } = readings[index];
        const lengthMs = nextMs - timestampMs;
        if (lengthMs > MAX_SAMPLE_WEIGHT_MS && lengthMs <= MAX_CADENCE_MS) {
            const previousLengthMs =
                index === 0 ? 0 : timestampMs - readings[index - 1].timestampMs;
            if (2 * Math.max(previousLengthMs, nextLengthMs) >= lengthMs)
                gaps.push({ index, lengthMs });
        }
        nextMs = timestampMs;
        nextLengthMs = lengthMs;
    }
    return gaps.reverse();
}

/** Returns the cadence gaps in ascending order, or none if the writer is dense or was at rest. */
export function selectGapsToFill(
    readings: HeartRateSample[],
    endMs: number,
    measuredSec: number,
): ReadingGap[] {
    const gaps = listCadenceGaps(readings, endMs);
    const missingSec = sumValues(gaps.map((gap) => gap.lengthMs - MAX_SAMPLE_WEIGHT_MS)) / 1000;
    if (100 * missingSec <= MAX_DENSE_MISSING_PCT * measuredSec) return [];
    return getMedian(readings.map(({ bpm }) => bpm)) < MIN_RUNNING_MEDIAN_BPM ? [] : gaps;
}

/** Repeats the reading before each of the ascending `gaps` every 10 s, so the weight cap loses no time. */
export function fillGaps(readings: HeartRateSample[], gaps: ReadingGap[]): HeartRateSample[] {
    const samples: HeartRateSample[] = [];
    let nextIndex = 0;
    for (const { index, lengthMs } of gaps) {
        while (nextIndex <= index) samples.push(readings[nextIndex++]);
        const { timestampMs, bpm } = readings[index];
        for (
            let offsetMs = MAX_SAMPLE_WEIGHT_MS;
            offsetMs < lengthMs;
            offsetMs += MAX_SAMPLE_WEIGHT_MS
        ) {
            samples.push({ timestampMs: timestampMs + offsetMs, bpm, isCopy: true });
        }
    }
    return samples.concat(readings.slice(nextIndex));
}

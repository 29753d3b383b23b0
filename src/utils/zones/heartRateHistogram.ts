import type { HeartRateSample, WorkoutTiming } from "@/src/types/health.types";
import type { HeartRateHistogram } from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { splitByActiveInterval } from "@/src/utils/heartRate/activeIntervals";
import { MAX_VALID_BPM } from "@/src/utils/zones/heartRateSamples";

export const MAX_SAMPLE_WEIGHT_MS = 10_000;

/**
 * Converts the milliseconds at each bpm from `firstBpm` to whole seconds, without empty ends.
 * Rounding is cumulative, so the time below any bpm is within half a second of its exact value.
 */
export function roundHistogram(firstBpm: number, durationsMs: number[]): HeartRateHistogram {
    let startIndex = 0;
    let endIndex = durationsMs.length;
    while (endIndex > 0 && durationsMs[endIndex - 1] === 0) endIndex--;
    while (startIndex < endIndex && durationsMs[startIndex] === 0) startIndex++;

    const durationsSec: number[] = [];
    let totalMs = 0;
    let previousTotalSec = 0;
    for (let index = startIndex; index < endIndex; index++) {
        totalMs += durationsMs[index];
        const totalSec = Math.round(totalMs / 1000);
        durationsSec.push(totalSec - previousTotalSec);
        previousTotalSec = totalSec;
    }
    return { minBpm: firstBpm + startIndex, durationsSec };
}

/**
 * Weights each sample by the time to the next sample, pause or workout end, capped at 10 s.
 * A sample inside a pause or outside the workout has no weight.
 */
export function buildHeartRateHistogram(
    workout: WorkoutTiming,
    normalizedSamples: readonly HeartRateSample[],
): HeartRateHistogram {
    const durationMsByBpm = new Array<number>(MAX_VALID_BPM + 1).fill(0);
    // An interpreter reads a local variable faster than a module constant.
    const maxWeightMs = MAX_SAMPLE_WEIGHT_MS;

    // In reverse order, the end of each weight is already known when its sample is visited.
    for (const { endMs, samples } of splitByActiveInterval(workout, normalizedSamples)) {
        let weightEndMs = endMs;
        for (let index = samples.length - 1; index >= 0; index--) {
            const { timestampMs, bpm } = samples[index];
            const gapMs = weightEndMs - timestampMs;
            // `| 0` keeps the sums small integers, which need no allocation.
            durationMsByBpm[bpm] += gapMs < maxWeightMs ? gapMs | 0 : maxWeightMs;
            weightEndMs = timestampMs;
        }
    }
    return roundHistogram(0, durationMsByBpm);
}

/** Returns the time-weighted mean, or `null` for an empty histogram. */
export function getMeanBpm({ minBpm, durationsSec }: HeartRateHistogram): number | null {
    const totalSec = sumValues(durationsSec);
    if (totalSec === 0) return null;
    return minBpm + sumValues(durationsSec.map((seconds, index) => seconds * index)) / totalSec;
}

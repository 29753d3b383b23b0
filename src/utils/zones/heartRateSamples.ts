import type { HeartRateSample } from "@/src/types/health.types";

// Some writers store 0 for a sensor dropout, which would otherwise count as Zone 1.
const MIN_VALID_BPM = 25;
export const MAX_VALID_BPM = 250;

function isValidSample({ timestampMs, bpm }: HeartRateSample): boolean {
    return bpm >= MIN_VALID_BPM && bpm <= MAX_VALID_BPM && Number.isFinite(timestampMs);
}

// The bpm comparison makes the result independent of the input order when timestamps are equal.
function compareSamples(first: HeartRateSample, second: HeartRateSample): number {
    return first.timestampMs - second.timestampMs || first.bpm - second.bpm;
}

// The loop makes no call and reads only local variables, which an interpreter does much faster.
function isNormalized(samples: readonly HeartRateSample[]): boolean {
    const sampleCount = samples.length;
    const minBpm = MIN_VALID_BPM;
    const maxBpm = MAX_VALID_BPM;
    let previousMs = -Infinity;
    for (let index = 0; index < sampleCount; index++) {
        const { timestampMs, bpm } = samples[index];
        if (bpm < minBpm || bpm > maxBpm || (bpm | 0) !== bpm) return false;
        if (!(timestampMs > previousMs)) return false;
        previousMs = timestampMs;
    }
    return previousMs < Infinity;
}

/** Returns the valid samples, rounded to whole bpm and ascending by timestamp. */
export function normalizeHeartRateSamples(
    samples: readonly HeartRateSample[],
): readonly HeartRateSample[] {
    if (isNormalized(samples)) return samples;
    const validSamples = samples
        .map((sample) =>
            sample.bpm % 1 === 0 ? sample : { ...sample, bpm: Math.round(sample.bpm) },
        )
        .filter(isValidSample);
    return isNormalized(validSamples) ? validSamples : validSamples.sort(compareSamples);
}

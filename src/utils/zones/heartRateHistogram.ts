import type { HeartRateSample, Workout } from "@/src/types/health.types";
import type { TimeInterval } from "@/src/types/time.types";
import type { HeartRateHistogram } from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { MAX_VALID_BPM } from "@/src/utils/zones/heartRateSamples";

export const MAX_SAMPLE_WEIGHT_MS = 10_000;

type WorkoutTiming = Pick<Workout, "startMs" | "endMs" | "pauses">;

function listActiveIntervals({ startMs, endMs, pauses }: WorkoutTiming): TimeInterval[] {
    const startsMs = [startMs, ...pauses.map((pause) => pause.endMs)];
    const endsMs = [...pauses.map((pause) => pause.startMs), endMs];
    return startsMs.map((_, index) => ({ startMs: startsMs[index], endMs: endsMs[index] }));
}

function trimHistogram(durationMsByBpm: number[]): HeartRateHistogram {
    let minBpm = 0;
    let maxBpm = durationMsByBpm.length - 1;
    while (maxBpm >= 0 && durationMsByBpm[maxBpm] === 0) maxBpm--;
    while (minBpm < maxBpm && durationMsByBpm[minBpm] === 0) minBpm++;
    return { minBpm, durationsMs: durationMsByBpm.slice(minBpm, maxBpm + 1) };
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

    // In reverse order, the end of each weight is already known when its sample is visited.
    let index = normalizedSamples.length - 1;
    for (const { startMs, endMs } of listActiveIntervals(workout).reverse()) {
        let weightEndMs = endMs;
        for (; index >= 0; index--) {
            const { timestampMs, bpm } = normalizedSamples[index];
            if (timestampMs < startMs) break;
            if (timestampMs >= endMs) continue;

            const gapMs = weightEndMs - timestampMs;
            durationMsByBpm[bpm] += gapMs < MAX_SAMPLE_WEIGHT_MS ? gapMs : MAX_SAMPLE_WEIGHT_MS;
            weightEndMs = timestampMs;
        }
    }
    return trimHistogram(durationMsByBpm);
}

export function getHistogramSec({ durationsMs }: HeartRateHistogram): number {
    return Math.round(sumValues(durationsMs) / 1000);
}

/** Returns the time-weighted mean, or `null` for an empty histogram. */
export function getMeanBpm({ minBpm, durationsMs }: HeartRateHistogram): number | null {
    if (durationsMs.length === 0) return null;
    const weightedOffset = sumValues(durationsMs.map((durationMs, index) => durationMs * index));
    return minBpm + weightedOffset / sumValues(durationsMs);
}

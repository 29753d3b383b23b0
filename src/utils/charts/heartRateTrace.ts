import type { HeartRateSample, WorkoutTiming } from "@/src/types/health.types";
import type { ZoneThresholds } from "@/src/types/zones.types";
import { getOrCreateList } from "@/src/utils/collections/arrays";
import { splitByActiveInterval } from "@/src/utils/heartRate/activeIntervals";
import { getLengthMs } from "@/src/utils/periods/intervals";

// Each bucket keeps at most two points.
const BUCKET_COUNT = 400;
// A longer gap that no copies fill breaks the line.
const MAX_CONNECTED_GAP_MS = 30_000;
const AXIS_MARGIN_BPM = 6;

type Point = HeartRateSample & { segmentIndex: number };

type Bucket = { lowest: Point; highest: Point };

export type HeartRateTrace = {
    /** The unbroken parts of the line. */
    segments: HeartRateSample[][];
    lowestBpm: number;
    peak: HeartRateSample;
};

/** Keeps the extremes of each equal part of the workout. Copies connect readings but add no point. */
function fillBuckets(workout: WorkoutTiming, samples: readonly HeartRateSample[]): Bucket[] {
    const bucketMs = getLengthMs(workout) / BUCKET_COUNT;
    const buckets: Bucket[] = [];
    let bucketIndex = -1;
    let segmentIndex = 0;

    for (const interval of splitByActiveInterval(workout, samples)) {
        let previousMs = -Infinity;
        for (const { timestampMs, bpm, isCopy } of interval.samples) {
            if (timestampMs - previousMs > MAX_CONNECTED_GAP_MS) segmentIndex++;
            previousMs = timestampMs;
            if (isCopy) continue;

            const point = { timestampMs, bpm, segmentIndex };
            const index = Math.floor((timestampMs - workout.startMs) / bucketMs);
            const bucket = buckets[buckets.length - 1];
            if (index > bucketIndex) buckets.push({ lowest: point, highest: point });
            else if (bpm < bucket.lowest.bpm) bucket.lowest = point;
            else if (bpm > bucket.highest.bpm) bucket.highest = point;
            bucketIndex = index;
        }
    }
    return buckets;
}

/** Returns `null` if `samples` has no reading inside the workout. */
export function buildHeartRateTrace(
    workout: WorkoutTiming,
    samples: readonly HeartRateSample[],
): HeartRateTrace | null {
    const points = fillBuckets(workout, samples).flatMap(({ lowest, highest }) => {
        if (lowest === highest) return [lowest];
        return lowest.timestampMs < highest.timestampMs ? [lowest, highest] : [highest, lowest];
    });
    if (points.length === 0) return null;

    const segments = new Map<number, HeartRateSample[]>();
    for (const point of points) getOrCreateList(segments, point.segmentIndex).push(point);
    return {
        segments: [...segments.values()],
        lowestBpm: Math.min(...points.map(({ bpm }) => bpm)),
        peak: points.reduce((peak, point) => (point.bpm > peak.bpm ? point : peak)),
    };
}

/** The axis also covers Zone 2, so the limit of easy running is always visible. */
export function getTraceAxis(
    { lowestBpm, peak }: HeartRateTrace,
    thresholdsBpm: ZoneThresholds | null,
): { minBpm: number; maxBpm: number } {
    const valuesBpm = [lowestBpm, peak.bpm, ...(thresholdsBpm?.slice(0, 2) ?? [])];
    return {
        minBpm: Math.min(...valuesBpm) - AXIS_MARGIN_BPM,
        maxBpm: Math.max(...valuesBpm) + AXIS_MARGIN_BPM,
    };
}

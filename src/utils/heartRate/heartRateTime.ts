import type { MeasuredHeartRate } from "@/src/types/health.types";
import type { StoredRun } from "@/src/types/runs.types";
import { sumValues } from "@/src/utils/collections/arrays";

type HeartRate = StoredRun["heartRate"];

/** A run with less measured heart rate has no zone data. */
export const MIN_MEASURED_SEC = 60;

export const NO_HEART_RATE: MeasuredHeartRate = {
    minBpm: 0,
    durationsSec: [],
    estimatedSec: 0,
    readingIntervalSec: 0,
};

export function isHistogram(heartRate: HeartRate): heartRate is MeasuredHeartRate {
    return "durationsSec" in heartRate;
}

/** Returns the weighted time, estimated time included. It does not depend on zone bounds. */
export function getHeartRateSec(heartRate: HeartRate): number {
    return sumValues(isHistogram(heartRate) ? heartRate.durationsSec : heartRate.fixedZoneSec);
}

/** Whether copies of sparse readings make up over a fifth of the time. */
export function isEstimated(heartRate: HeartRate): boolean {
    return isHistogram(heartRate) && 5 * heartRate.estimatedSec > getHeartRateSec(heartRate);
}

export function hasEnoughHeartRate(
    heartRate: HeartRate,
    heartRateSec = getHeartRateSec(heartRate),
): boolean {
    const estimatedSec = isHistogram(heartRate) ? heartRate.estimatedSec : 0;
    return heartRateSec - estimatedSec >= MIN_MEASURED_SEC;
}

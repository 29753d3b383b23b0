import { millisecondsInMinute } from "date-fns/constants";

import type {
    HealthKitSample,
    HeartRateEntry,
} from "@/src/services/health/healthKit/healthKit.types";
import type { HeartRateSample } from "@/src/types/health.types";
import type { TimeInterval } from "@/src/types/time.types";
import { getOrCreateList } from "@/src/utils/collections/arrays";
import type { SamplesByWriter } from "@/src/utils/heartRate/writerSelection";
import { MAX_SAMPLE_WEIGHT_MS } from "@/src/utils/zones/heartRateHistogram";

// A longer sample without series entries is an average, which says nothing about zones.
const MAX_SAMPLE_LENGTH_MS = 15 * millisecondsInMinute;

/** Adds points at most 10 s apart, the last at the entry's end, so the weight cap loses no time. */
function appendEntry(
    points: HeartRateSample[],
    { startMs, endMs, bpm }: HeartRateEntry,
    range: TimeInterval,
): void {
    if (endMs > startMs) {
        const lastMs = Math.min(endMs, range.endMs);
        let timestampMs = Math.max(startMs, range.startMs);
        for (; timestampMs < lastMs; timestampMs += MAX_SAMPLE_WEIGHT_MS) {
            points.push({ timestampMs, bpm });
        }
    }
    points.push({ timestampMs: endMs, bpm });
}

export function mapHealthKitHeartRate(
    samples: readonly HealthKitSample[],
    seriesEntriesByUuid: Partial<Record<string, HeartRateEntry[]>>,
    range: TimeInterval,
): SamplesByWriter {
    const samplesByWriter: SamplesByWriter = new Map();
    for (let index = 0; index < samples.length; index++) {
        const { uuid, startDate, endDate, quantity: bpm, sourceRevision } = samples[index];
        const points = getOrCreateList(samplesByWriter, sourceRevision.source.bundleIdentifier);
        const startMs = startDate.getTime();
        const endMs = endDate.getTime();
        const seriesEntries = endMs > startMs && seriesEntriesByUuid[uuid];

        if (seriesEntries) {
            seriesEntries.forEach((entry) => appendEntry(points, entry, range));
        } else if (endMs > startMs && endMs - startMs <= MAX_SAMPLE_LENGTH_MS) {
            appendEntry(points, { startMs, endMs, bpm }, range);
        } else {
            points.push({ timestampMs: startMs, bpm });
        }
    }
    return samplesByWriter;
}

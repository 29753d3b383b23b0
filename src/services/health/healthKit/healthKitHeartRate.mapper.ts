import type {
    HealthKitSample,
    HeartRateEntry,
} from "@/src/services/health/healthKit/healthKit.types";
import { selectDensestSource } from "@/src/services/health/heartRateSources";
import type { HeartRateSample } from "@/src/types/health.types";
import type { TimeInterval } from "@/src/types/time.types";
import { MAX_SAMPLE_WEIGHT_MS } from "@/src/utils/zones/heartRateHistogram";

/** Emits points at most 10 s apart, the last at the entry's end, so the weight cap loses no time. */
function expandEntry(
    { startMs, endMs, bpm }: HeartRateEntry,
    range: TimeInterval,
): HeartRateSample[] {
    const firstMs = Math.round(Math.max(startMs, range.startMs));
    const lastMs = Math.round(Math.min(endMs, range.endMs));
    const points: HeartRateSample[] = [];
    for (let timestampMs = firstMs; timestampMs < lastMs; timestampMs += MAX_SAMPLE_WEIGHT_MS) {
        points.push({ timestampMs, bpm });
    }
    points.push({ timestampMs: lastMs, bpm });
    return points;
}

export function mapHealthKitHeartRate(
    samples: readonly HealthKitSample[],
    seriesEntriesByUuid: Partial<Record<string, HeartRateEntry[]>>,
    range: TimeInterval,
): HeartRateSample[] {
    const groups = samples.map(({ uuid, startDate, endDate, quantity, sourceRevision }) => {
        const entries = seriesEntriesByUuid[uuid] ?? [
            { startMs: startDate.getTime(), endMs: endDate.getTime(), bpm: quantity },
        ];
        return {
            sourceId: sourceRevision.source.bundleIdentifier,
            entries: entries.filter(
                (entry) => entry.endMs >= range.startMs && entry.startMs < range.endMs,
            ),
        };
    });
    return selectDensestSource(groups).flatMap((entry) => expandEntry(entry, range));
}

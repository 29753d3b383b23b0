import type { HeartRateSample, WorkoutHeartRate, WorkoutTiming } from "@/src/types/health.types";
import { getMedian, sumValues } from "@/src/utils/collections/arrays";
import { splitByActiveInterval } from "@/src/utils/heartRate/activeIntervals";
import { getHeartRateSec, NO_HEART_RATE } from "@/src/utils/heartRate/heartRateTime";
import { fillGaps, selectGapsToFill } from "@/src/utils/heartRate/sparseReadings";
import { buildHeartRateHistogram } from "@/src/utils/zones/heartRateHistogram";
import { normalizeHeartRateSamples } from "@/src/utils/zones/heartRateSamples";

/** Raw samples, keyed by the identifier of the app that wrote them. */
export type SamplesByWriter = Map<string, HeartRateSample[]>;

function measureWriter(workout: WorkoutTiming, rawSamples: HeartRateSample[]): WorkoutHeartRate {
    const activeParts = splitByActiveInterval(workout, normalizeHeartRateSamples(rawSamples));
    // `concat` copies whole arrays, which is much faster than `flat`.
    const readings = new Array<HeartRateSample>().concat(
        ...activeParts.map((part) => part.samples),
    );
    const measuredHistogram = buildHeartRateHistogram(workout, readings);
    const measuredSec = sumValues(measuredHistogram.durationsSec);
    const gaps = selectGapsToFill(readings, workout.endMs, measuredSec);
    if (gaps.length === 0) {
        return { samples: readings, heartRate: { ...NO_HEART_RATE, ...measuredHistogram } };
    }

    const samples = fillGaps(readings, gaps);
    const histogram = buildHeartRateHistogram(workout, samples);
    return {
        samples,
        heartRate: {
            ...histogram,
            estimatedSec: sumValues(histogram.durationsSec) - measuredSec,
            readingIntervalSec: Math.round(getMedian(gaps.map((gap) => gap.lengthMs)) / 1000),
        },
    };
}

/** Copies count half, so a dense writer ranks above a sparse one that covers the same time. */
function getCoverageScore({ heartRate }: WorkoutHeartRate): number {
    return getHeartRateSec(heartRate) - heartRate.estimatedSec / 2;
}

/** Returns the heart rate of the writer whose valid samples cover the most of `workout`. */
export function selectWriterHeartRate(
    workout: WorkoutTiming,
    samplesByWriter: SamplesByWriter,
): WorkoutHeartRate {
    // The order of identifiers breaks ties, so the result is independent of the order of the query.
    const candidates = [...samplesByWriter]
        .sort(([firstId], [secondId]) => (firstId < secondId ? -1 : 1))
        .map(([, samples]) => measureWriter(workout, samples))
        .sort((first, second) => getCoverageScore(second) - getCoverageScore(first));
    return candidates.at(0) ?? { samples: [], heartRate: NO_HEART_RATE };
}

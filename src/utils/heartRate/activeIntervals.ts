import type { HeartRateSample, WorkoutTiming } from "@/src/types/health.types";
import { findPartitionIndex } from "@/src/utils/collections/arrays";

type ActiveInterval = { endMs: number; samples: HeartRateSample[] };

/** Returns the parts of the workout between its pauses, each with the samples inside it. */
export function splitByActiveInterval(
    workout: WorkoutTiming,
    sortedSamples: readonly HeartRateSample[],
): ActiveInterval[] {
    const startsMs = [workout.startMs, ...workout.pauses.map((pause) => pause.endMs)];
    const endsMs = [...workout.pauses.map((pause) => pause.startMs), workout.endMs];
    const countSamplesBefore = (timeMs: number): number =>
        findPartitionIndex(sortedSamples, (sample) => sample.timestampMs < timeMs);

    return endsMs.map((endMs, index) => ({
        endMs,
        samples: sortedSamples.slice(
            countSamplesBefore(startsMs[index]),
            countSamplesBefore(endMs),
        ),
    }));
}

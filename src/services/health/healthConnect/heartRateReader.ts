import { millisecondsInDay } from "date-fns/constants";
import type { RecordResult } from "react-native-health-connect";

import { mapHeartRateRecords } from "@/src/services/health/healthConnect/healthConnect.mapper";
import type { HealthConnectClient } from "@/src/services/health/healthConnect/healthConnect.types";
import { buildTimeFilter, readAllRecords } from "@/src/services/health/healthConnect/recordReader";
import type { HealthAccess, Workout, WorkoutHeartRate } from "@/src/types/health.types";
import { getHeartRateSec } from "@/src/utils/heartRate/heartRateTime";
import { MAX_CADENCE_MS } from "@/src/utils/heartRate/sparseReadings";
import { selectWriterHeartRate } from "@/src/utils/heartRate/writerSelection";
import { hasLowCoverage } from "@/src/utils/runs/coverage";

function coversWorkout({ samples, heartRate }: WorkoutHeartRate, workout: Workout): boolean {
    const firstSampleMs = samples.at(0)?.timestampMs ?? Infinity;
    return (
        firstSampleMs - workout.startMs <= MAX_CADENCE_MS &&
        !hasLowCoverage(getHeartRateSec(heartRate), workout.durationSec)
    );
}

/**
 * The time filter tests a record's start, and one record can hold a day of samples. Other writers
 * store a record each minute, so the previous day is read only if the run is not covered without it.
 */
export async function readHeartRate(
    client: HealthConnectClient,
    workout: Workout,
    { minQueryStartMs }: HealthAccess,
): Promise<WorkoutHeartRate> {
    async function readRange(startMs: number, endMs: number): Promise<RecordResult<"HeartRate">[]> {
        if (endMs <= minQueryStartMs) return [];
        const timeRangeFilter = buildTimeFilter(Math.max(startMs, minQueryStartMs), endMs);
        return readAllRecords(client, "HeartRate", { timeRangeFilter });
    }

    const narrowStartMs = workout.startMs - MAX_CADENCE_MS;
    const records = await readRange(narrowStartMs, workout.endMs);
    const result = selectWriterHeartRate(workout, mapHeartRateRecords(records, workout));
    if (coversWorkout(result, workout)) return result;

    const earlierRecords = await readRange(workout.startMs - millisecondsInDay, narrowStartMs);
    return selectWriterHeartRate(
        workout,
        mapHeartRateRecords(earlierRecords.concat(records), workout),
    );
}

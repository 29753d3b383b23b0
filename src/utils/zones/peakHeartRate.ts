import { subYears } from "date-fns/subYears";

import type { RunLog } from "@/src/types/runs.types";
import type { HeartRateHistogram } from "@/src/types/zones.types";
import { isHistogram } from "@/src/utils/heartRate/heartRateTime";
import { listEntries } from "@/src/utils/runs/runQueries";

const MIN_SUSTAINED_SEC = 10;
const HISTORY_YEAR_COUNT = 2;

/** Returns the highest bpm that has `MIN_SUSTAINED_SEC` at or above it. */
function findSustainedMaxBpm({ minBpm, durationsSec }: HeartRateHistogram): number | null {
    let totalSec = 0;
    for (let index = durationsSec.length - 1; index >= 0; index--) {
        totalSec += durationsSec[index];
        if (totalSec >= MIN_SUSTAINED_SEC) return minBpm + index;
    }
    return null;
}

/** Takes the second highest run of the last two years, because the highest is often a sensor fault. */
export function findPeakBpm(runLog: RunLog, todayMs: number): number | null {
    const startMs = subYears(todayMs, HISTORY_YEAR_COUNT).getTime();
    const maximaBpm = listEntries(runLog, { startMs, endMs: Infinity })
        .filter((entry) => !entry.excluded)
        .map((entry) => entry.run.heartRate)
        .filter(isHistogram)
        .map(findSustainedMaxBpm)
        .filter((bpm) => bpm !== null);
    return maximaBpm.sort((first, second) => second - first).at(1) ?? null;
}

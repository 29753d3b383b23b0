import { startOfDay } from "date-fns/startOfDay";

import type { PeriodSummary, RunLog } from "@/src/types/runs.types";
import type { TimeInterval } from "@/src/types/time.types";
import { isCounted, listEntries } from "@/src/utils/runs/runQueries";

export function summarizePeriod(runLog: RunLog, period: TimeInterval): PeriodSummary {
    const summary: PeriodSummary = {
        zoneSec: [0, 0, 0, 0, 0],
        runCount: 0,
        durationSec: 0,
        distanceM: 0,
        excludedCount: 0,
        noZoneDataCount: 0,
    };
    for (const entry of listEntries(runLog, period)) {
        if (isCounted(entry)) {
            const { zoneSec, durationSec, distanceM } = entry.run;
            summary.runCount++;
            summary.durationSec += durationSec;
            summary.distanceM += distanceM ?? 0;
            for (let index = 0; index < zoneSec.length; index++) {
                summary.zoneSec[index] += zoneSec[index];
            }
        } else if (entry.excluded) {
            summary.excludedCount++;
        } else {
            summary.noZoneDataCount++;
        }
    }
    return summary;
}

/** Counts days with a non-excluded run, with or without zone data. */
export function countDaysRun(runLog: RunLog, period: TimeInterval): number {
    const entries = listEntries(runLog, period).filter((entry) => !entry.excluded);
    return new Set(entries.map(({ run }) => startOfDay(run.periodTimeMs).getTime())).size;
}

import { getDaysInMonth } from "date-fns/getDaysInMonth";

import type { RunEntry, RunLog } from "@/src/types/runs.types";
import type { Settings } from "@/src/types/settings.types";
import type { SyncRecord } from "@/src/types/sync.types";
import type { WidgetSnapshot } from "@/src/types/widgets.types";
import { getPeriod } from "@/src/utils/periods/periods";
import { countDaysRun, summarizePeriod } from "@/src/utils/periods/periodSummary";
import { isCounted, listEntries } from "@/src/utils/runs/runQueries";
import { needsMyZones } from "@/src/utils/runs/runZones";
import { getVerdict } from "@/src/utils/zones/verdict";
import { getZonePct } from "@/src/utils/zones/zoneValues";

function getRequiredSetup(
    weekEntries: RunEntry[],
    { healthAccess, lastListingAtMs }: SyncRecord,
): WidgetSnapshot["requiredSetup"] {
    if (lastListingAtMs === null && healthAccess !== "granted") return "connect";
    const needsZones = weekEntries.some(({ run, excluded }) => !excluded && needsMyZones(run));
    return needsZones && !weekEntries.some(isCounted) ? "zones" : null;
}

export function buildWidgetSnapshot(
    runLog: RunLog,
    { weekStart, targetModel }: Settings,
    syncRecord: SyncRecord,
    nowMs: number,
): WidgetSnapshot {
    const month = getPeriod(nowMs, "month", weekStart);
    const week = getPeriod(nowMs, "week", weekStart);
    const { zoneSec } = summarizePeriod(runLog, week);
    return {
        monthDaysRun: countDaysRun(runLog, month),
        monthDays: getDaysInMonth(nowMs),
        monthEndMs: month.endMs,
        weekZonePct: getZonePct(zoneSec),
        weekVerdict: getVerdict(zoneSec),
        weekEndMs: week.endMs,
        targetModel,
        requiredSetup: getRequiredSetup(listEntries(runLog, week), syncRecord),
        listedAtMs: syncRecord.lastListingAtMs,
        writtenAtMs: nowMs,
    };
}

import { getDaysInMonth } from "date-fns/getDaysInMonth";

import type { RunLog } from "@/src/types/runs.types";
import type { Settings } from "@/src/types/settings.types";
import type { WidgetSnapshot } from "@/src/types/widgets.types";
import { getPeriod } from "@/src/utils/periods/periods";
import { countDaysRun, summarizePeriod } from "@/src/utils/periods/periodSummary";
import { getVerdict } from "@/src/utils/zones/verdict";
import { getZonePct } from "@/src/utils/zones/zoneValues";

export function buildWidgetSnapshot(
    runLog: RunLog,
    { weekStart, targetModel }: Settings,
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
        writtenAtMs: nowMs,
    };
}

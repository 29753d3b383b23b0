import type { ReactElement } from "react";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { EmptyState } from "@/src/features/components/EmptyState";
import { CardRows, ListRow } from "@/src/features/components/ListRow";
import { MISSING_HEART_RATE_HINT } from "@/src/features/components/status/statusMessages";
import { useDateFormatter } from "@/src/hooks/useSystem";
import type { RunEntry } from "@/src/types/runs.types";
import type { Period } from "@/src/types/time.types";
import { formatPeriodTitle } from "@/src/utils/format/dates";
import { VERDICT_LABELS } from "@/src/utils/format/labels";
import { formatEasyShare } from "@/src/utils/format/shares";
import { hasEnoughHeartRate } from "@/src/utils/heartRate/heartRateTime";
import type { PeriodContext } from "@/src/utils/periods/periodContext";
import { containsTime, getPeriod, shiftPeriod } from "@/src/utils/periods/periods";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";
import { isCounted, listEntries } from "@/src/utils/runs/runQueries";
import { getVerdict } from "@/src/utils/zones/verdict";

const MESSAGE = "No runs with zone data in this period.";

type Props = { periodContext: PeriodContext; period: Period; onSelect(period: Period): void };

function lacksHeartRate({ run, excluded }: RunEntry): boolean {
    return !excluded && run.readStatus !== "failed" && !hasEnoughHeartRate(run.heartRate);
}

function LatestPeriodRow({ periodContext, period, onSelect }: Props): ReactElement {
    const { zoneSec } = summarizePeriod(periodContext.runLog, period);
    const isPrevious = containsTime(shiftPeriod(period, 1), periodContext.todayMs);
    return (
        <CardRows>
            <ListRow
                title={`${isPrevious ? "Last" : "Latest"} ${period.granularity}: ${formatEasyShare(zoneSec, 0)} easy, ${VERDICT_LABELS[getVerdict(zoneSec)]}`}
                subtitle={formatPeriodTitle(period, useDateFormatter())}
                onPress={() => onSelect(period)}
            />
        </CardRows>
    );
}

export function EmptyPeriodSection({ periodContext, period, onSelect }: Props): ReactElement {
    const { runLog, weekStart } = periodContext;
    if (runLog.length === 0) {
        return (
            <EmptyState icon="run" title="Record a run with your watch" message={MESSAGE}>
                <AppText variant="caption" color="secondaryText" align="center">
                    Already have runs? Let your watch’s app share workouts and heart rate with your
                    phone’s health data, then pull down to refresh.
                </AppText>
            </EmptyState>
        );
    }

    const latestRun = runLog.findLast(isCounted)?.run;
    return (
        <Card>
            <AppText>{MESSAGE}</AppText>
            {listEntries(runLog, period).some(lacksHeartRate) && (
                <AppText variant="caption" color="secondaryText">
                    {MISSING_HEART_RATE_HINT}
                </AppText>
            )}
            {latestRun && (
                <LatestPeriodRow
                    periodContext={periodContext}
                    period={getPeriod(latestRun.periodTimeMs, period.granularity, weekStart)}
                    onSelect={onSelect}
                />
            )}
        </Card>
    );
}

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { EmptyState } from "@/src/features/components/EmptyState";
import { PyramidCard } from "@/src/features/components/zones/PyramidCard";
import { useSetting } from "@/src/hooks/useStores";
import { useDateFormatter } from "@/src/hooks/useSystem";
import { SPACING } from "@/src/theme/tokens";
import type { Period } from "@/src/types/time.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { formatPeriodTitle } from "@/src/utils/format/dates";
import { formatPeriodOmissions, formatPeriodTotals } from "@/src/utils/format/periodSummaryText";
import { formatCount, formatMinutes, joinDetails } from "@/src/utils/format/quantities";
import type { PeriodContext } from "@/src/utils/periods/periodContext";
import { containsTime } from "@/src/utils/periods/periods";
import { countDaysRun, summarizePeriod } from "@/src/utils/periods/periodSummary";

type Props = { periodContext: PeriodContext; period: Period };

export function PeriodOverviewSection({
    periodContext: { runLog, todayMs },
    period,
}: Props): ReactElement {
    const formatDate = useDateFormatter();
    const targetModel = useSetting("targetModel");
    const summary = summarizePeriod(runLog, period);
    const { zoneSec, runCount } = summary;
    const daysRun = countDaysRun(runLog, period);
    const details = joinDetails([
        runCount > 0 && `${formatMinutes(sumValues(zoneSec))} min in zones`,
        daysRun > 0 && period.granularity !== "day" && `${formatCount(daysRun, "day")} run`,
        formatPeriodOmissions(summary),
    ]);

    return (
        <View style={styles.overview}>
            <View style={styles.titles}>
                <AppText variant="title" role="heading">
                    {formatPeriodTitle(period, formatDate)}
                </AppText>
                <AppText>{formatPeriodTotals(summary, containsTime(period, todayMs))}</AppText>
                {details ? (
                    <AppText variant="caption" color="secondaryText">
                        {details}
                    </AppText>
                ) : null}
            </View>
            {runCount > 0 ? (
                <PyramidCard
                    zoneSec={zoneSec}
                    granularity={period.granularity}
                    targetModel={targetModel}
                />
            ) : (
                <EmptyState
                    icon="run"
                    title="No shape to show"
                    message="No runs with zone data in this period."
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    overview: { gap: SPACING.section, paddingBottom: 4 },
    titles: { gap: SPACING.text },
});

import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { TrendChart } from "@/src/features/balance/components/TrendChart";
import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { CardFooter } from "@/src/features/components/CardFooter";
import { Statistic } from "@/src/features/components/Statistic";
import { useDateFormatter } from "@/src/hooks/useSystem";
import type { Period } from "@/src/types/time.types";
import type { ZoneValues } from "@/src/types/zones.types";
import { buildTrend, moveTrendEnd } from "@/src/utils/balance/trend";
import { sumValues } from "@/src/utils/collections/arrays";
import { formatPeriodTitle } from "@/src/utils/format/dates";
import { formatCount, formatHoursAndMinutes, joinDetails } from "@/src/utils/format/quantities";
import { formatEasyShare } from "@/src/utils/format/shares";
import {
    getAnchorMs,
    getClampedPeriod,
    type PeriodContext,
} from "@/src/utils/periods/periodContext";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";
import { hasTooLittleData } from "@/src/utils/zones/verdict";

type Props = {
    periodContext: PeriodContext;
    selectedPeriod: Period;
    onSelect(period: Period): void;
};

function formatShareText(zoneSec: ZoneValues): string {
    return hasTooLittleData(zoneSec) ? "too little data" : `${formatEasyShare(zoneSec, 0)} easy`;
}

function formatTotals(zoneSec: ZoneValues): string {
    return joinDetails([
        `${formatEasyShare(zoneSec, 0)} easy`,
        formatHoursAndMinutes(sumValues(zoneSec)),
    ]);
}

export function TrendSection({
    periodContext,
    selectedPeriod,
    onSelect,
}: Props): ReactElement | null {
    const formatDate = useDateFormatter();
    const { granularity } = selectedPeriod;

    // The strip keeps its position until the selection leaves it.
    const [endAnchorMs, setEndAnchorMs] = useState<number | null>(null);
    const lastPeriod = moveTrendEnd(
        getClampedPeriod(periodContext, endAnchorMs, granularity),
        selectedPeriod,
    );
    const nextEndAnchorMs = getAnchorMs(lastPeriod, periodContext.todayMs);
    if (nextEndAnchorMs !== endAnchorMs) setEndAnchorMs(nextEndAnchorMs);

    const { buckets, totalZoneSec, previousZoneSec } = buildTrend(periodContext, lastPeriod);
    if (buckets.length < 2 || sumValues(totalZoneSec) === 0) return null;
    const periodCountText = formatCount(buckets.length, granularity);

    return (
        <Card>
            <View>
                <AppText variant="heading" role="heading">
                    Easy share over {periodCountText}
                </AppText>
                <AppText variant="caption" color="secondaryText">
                    {formatPeriodTitle(selectedPeriod, formatDate)}:{" "}
                    {formatShareText(summarizePeriod(periodContext.runLog, selectedPeriod).zoneSec)}
                </AppText>
            </View>
            <TrendChart buckets={buckets} selectedPeriod={selectedPeriod} onSelect={onSelect} />
            <CardFooter>
                <Statistic label={`These ${periodCountText}`} value={formatTotals(totalZoneSec)} />
                {sumValues(previousZoneSec) > 0 && (
                    <Statistic
                        label={`The ${buckets.length} before`}
                        value={formatTotals(previousZoneSec)}
                    />
                )}
            </CardFooter>
        </Card>
    );
}

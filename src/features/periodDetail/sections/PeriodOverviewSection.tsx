import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { PyramidCard } from "@/src/features/components/zones/PyramidCard";
import { useDateFormatter, useDistanceUnit } from "@/src/hooks/useSystem";
import { SPACING } from "@/src/theme/tokens";
import type { Period } from "@/src/types/time.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { formatPeriodTitle } from "@/src/utils/format/dates";
import { formatPeriodOmissions, formatPeriodTotals } from "@/src/utils/format/periodSummaryText";
import { formatZoneTime } from "@/src/utils/format/quantities";
import type { PeriodContext } from "@/src/utils/periods/periodContext";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";

type Props = { periodContext: PeriodContext; period: Period };

export function PeriodOverviewSection({ periodContext, period }: Props): ReactElement {
    const formatDate = useDateFormatter();
    const distanceUnit = useDistanceUnit();
    const summary = summarizePeriod(periodContext.runLog, period);
    // Volume shows zone time. It is given here only where it differs from the active time.
    const zoneTime = formatZoneTime(sumValues(summary.zoneSec));
    const details = [
        zoneTime !== formatZoneTime(summary.durationSec) && `${zoneTime} in zones`,
        formatPeriodOmissions(summary),
    ].filter(Boolean);

    return (
        <View style={styles.overview}>
            <View style={styles.titles}>
                <AppText variant="title" role="heading" maxFontSizeMultiplier={1.5}>
                    {formatPeriodTitle(period, formatDate)}
                </AppText>
                <AppText>{formatPeriodTotals(summary, distanceUnit)}</AppText>
                {details.length > 0 && (
                    <AppText variant="caption" color="secondaryText">
                        {details.join(", ")}
                    </AppText>
                )}
            </View>
            <PyramidCard periodContext={periodContext} period={period} rowDetail="time" />
        </View>
    );
}

const styles = StyleSheet.create({
    overview: { gap: SPACING.section, paddingBottom: SPACING.screen },
    titles: { gap: SPACING.text },
});

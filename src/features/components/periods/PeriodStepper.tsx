import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Icon } from "@/src/features/components/Icon";
import { Touchable } from "@/src/features/components/Touchable";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useStackedLayout } from "@/src/hooks/useStackedLayout";
import { useDateFormatter, useDistanceUnit } from "@/src/hooks/useSystem";
import { MIN_TOUCH_SIZE } from "@/src/theme/tokens";
import type { Period } from "@/src/types/time.types";
import { formatPeriodTitle } from "@/src/utils/format/dates";
import { formatPeriodOmissions, formatPeriodTotals } from "@/src/utils/format/periodSummaryText";
import { getOldestMs, type PeriodContext } from "@/src/utils/periods/periodContext";
import { getPeriod, isSamePeriod, shiftPeriod } from "@/src/utils/periods/periods";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";

type Props = { periodContext: PeriodContext; period: Period; onSelect(period: Period): void };

/** The period's title and summary, which open Period Detail, with the controls that change it. */
export function PeriodStepper({ periodContext, period, onSelect }: Props): ReactElement {
    const navigation = useAppNavigation();
    const formatDate = useDateFormatter();
    const distanceUnit = useDistanceUnit();
    const isStacked = useStackedLayout();
    const summary = summarizePeriod(periodContext.runLog, period);
    const omissions = formatPeriodOmissions(summary);
    const currentPeriod = getPeriod(
        periodContext.todayMs,
        period.granularity,
        periodContext.weekStart,
    );
    const isCurrent = isSamePeriod(period, currentPeriod);

    function renderArrow(offset: -1 | 1, isDisabled: boolean): ReactElement {
        return (
            <Touchable
                aria-label={`${offset < 0 ? "Previous" : "Next"} ${period.granularity}`}
                disabled={isDisabled}
                onPress={() => onSelect(shiftPeriod(period, offset))}
                style={styles.control}
            >
                <Icon
                    name={offset < 0 ? "chevron-left" : "chevron-right"}
                    color={isDisabled ? "mutedFill" : "text"}
                    size={26}
                />
            </Touchable>
        );
    }

    const summaryButton = (
        <Touchable
            accessibilityHint="Lists the runs"
            onPress={() => navigation.navigate("PeriodDetail", { period })}
            style={styles.summary}
        >
            <AppText variant="heading" align="center">
                {formatPeriodTitle(period, formatDate)}
            </AppText>
            <AppText variant="caption" color="accentText" align="center">
                {formatPeriodTotals(summary, distanceUnit)}
                {"\u00A0›"}
            </AppText>
            {omissions ? (
                <AppText variant="caption" color="secondaryText" align="center">
                    {omissions}
                </AppText>
            ) : null}
        </Touchable>
    );

    return (
        <View style={styles.stepper}>
            <View style={styles.row}>
                {renderArrow(-1, period.startMs <= getOldestMs(periodContext))}
                <View style={styles.center}>{!isStacked && summaryButton}</View>
                {renderArrow(1, isCurrent)}
                {!isCurrent && (
                    <Touchable
                        aria-label={`Current ${period.granularity}`}
                        onPress={() => onSelect(currentPeriod)}
                        style={styles.control}
                    >
                        <Icon name="page-last" color="accentText" size={26} />
                    </Touchable>
                )}
            </View>
            {isStacked && summaryButton}
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { marginHorizontal: -8, marginVertical: -4 },
    row: { flexDirection: "row" },
    center: { flex: 1 },
    control: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: "center",
        justifyContent: "center",
    },
    summary: { justifyContent: "center", minHeight: MIN_TOUCH_SIZE },
});

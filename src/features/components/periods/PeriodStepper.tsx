import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Icon } from "@/src/features/components/Icon";
import { Touchable } from "@/src/features/components/Touchable";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useDateFormatter } from "@/src/hooks/useSystem";
import { MIN_TOUCH_SIZE, RADII } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";
import type { Period } from "@/src/types/time.types";
import { formatPeriodTitle } from "@/src/utils/format/dates";
import { formatPeriodOmissions, formatPeriodTotals } from "@/src/utils/format/periodSummaryText";
import { getOldestMs, type PeriodContext } from "@/src/utils/periods/periodContext";
import { containsTime, shiftPeriod } from "@/src/utils/periods/periods";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";

type Props = { periodContext: PeriodContext; period: Period; onSelect(period: Period): void };

/** Previous and next arrows around the period's title and summary, which opens Period Detail. */
export function PeriodStepper({ periodContext, period, onSelect }: Props): ReactElement {
    const colors = useColors();
    const navigation = useAppNavigation();
    const formatDate = useDateFormatter();
    const summary = summarizePeriod(periodContext.runLog, period);
    const omissions = formatPeriodOmissions(summary);
    const isCurrent = containsTime(period, periodContext.todayMs);

    function renderArrow(offset: -1 | 1, isDisabled: boolean): ReactElement {
        return (
            <Touchable
                aria-label={`${offset < 0 ? "Previous" : "Next"} ${period.granularity}`}
                disabled={isDisabled}
                onPress={() => onSelect(shiftPeriod(period, offset))}
                style={[styles.arrow, { borderColor: colors.border }]}
            >
                <Icon
                    name={offset < 0 ? "chevron-left" : "chevron-right"}
                    color={isDisabled ? "mutedFill" : "text"}
                />
            </Touchable>
        );
    }

    return (
        <View style={styles.stepper}>
            {renderArrow(-1, period.startMs <= getOldestMs(periodContext))}
            <Touchable
                accessibilityHint="Lists the runs"
                onPress={() => navigation.navigate("PeriodDetail", { period })}
                style={styles.summary}
            >
                <AppText variant="heading" align="center">
                    {formatPeriodTitle(period, formatDate)}
                </AppText>
                <AppText variant="caption" color="accentText" align="center">
                    {formatPeriodTotals(summary, isCurrent)}
                </AppText>
                {omissions ? (
                    <AppText variant="caption" color="secondaryText" align="center">
                        {omissions}
                    </AppText>
                ) : null}
            </Touchable>
            {renderArrow(1, isCurrent)}
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: "row", gap: 4 },
    arrow: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderWidth: 1,
        borderRadius: RADII.control,
    },
    summary: { flex: 1, justifyContent: "center", minHeight: MIN_TOUCH_SIZE },
});

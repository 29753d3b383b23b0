import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/src/features/components/Touchable";
import { useDateFormatter } from "@/src/hooks/useSystem";
import { EASY_COLOR } from "@/src/theme/colors";
import { useColors } from "@/src/theme/useColors";
import type { TrendBucket } from "@/src/utils/charts/trend";
import { formatPeriodTitle } from "@/src/utils/format/dates";
import { EASY_TARGET_PCT } from "@/src/utils/zones/idealShapes";

export const TREND_PLOT_HEIGHT = 68;

type Props = { point: TrendBucket; isSelected: boolean; onPress(): void };

export function TrendBar({ point: { period, easyPct }, isSelected, onPress }: Props): ReactElement {
    const colors = useColors();
    const title = formatPeriodTitle(period, useDateFormatter());
    const onTargetColor = isSelected ? EASY_COLOR : `${EASY_COLOR}8C`;
    const underTargetColor = isSelected ? colors.secondaryText : colors.mutedFill;

    return (
        <Touchable
            aria-label={`${title}, ${easyPct === null ? "too little data" : `${easyPct} percent low intensity`}`}
            aria-selected={isSelected}
            disabled={easyPct === null}
            onPress={onPress}
            style={styles.slot}
        >
            <View style={styles.plot}>
                {easyPct !== null && (
                    <View
                        style={[
                            styles.bar,
                            {
                                height: `${easyPct}%`,
                                backgroundColor:
                                    easyPct >= EASY_TARGET_PCT ? onTargetColor : underTargetColor,
                            },
                        ]}
                    />
                )}
            </View>
            <View
                style={[
                    styles.marker,
                    { backgroundColor: isSelected ? colors.text : colors.border },
                ]}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    slot: { flex: 1, gap: 3, paddingHorizontal: 3 },
    plot: { height: TREND_PLOT_HEIGHT, justifyContent: "flex-end" },
    bar: { minHeight: 2, borderRadius: 4 },
    marker: { height: 3, borderRadius: 2 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ChartLabel } from "@/src/features/components/ChartLabel";
import { Touchable } from "@/src/features/components/Touchable";
import { useDateFormatter } from "@/src/hooks/useSystem";
import { CHARACTER_COLORS } from "@/src/theme/colors";
import { useColors } from "@/src/theme/useColors";
import type { TrendBucket } from "@/src/utils/balance/trend";
import { formatPeriodTitle } from "@/src/utils/format/dates";
import { formatEasyShare, formatShare } from "@/src/utils/format/shares";
import { hasTooLittleData } from "@/src/utils/zones/verdict";
import { getIntensityShares } from "@/src/utils/zones/zoneValues";

export const TREND_LABEL_HEIGHT = 20;
export const TREND_PLOT_HEIGHT = 84;

/** From the bottom of a bar to its top. */
export const TREND_SERIES = [
    { key: "easyPct", label: "Easy", color: CHARACTER_COLORS.easy.fill },
    { key: "zone3Pct", label: "Zone 3", color: CHARACTER_COLORS.moderate.fill },
    { key: "hardPct", label: "Hard", color: CHARACTER_COLORS.hard.fill },
] as const;

type Props = TrendBucket & { isSelected: boolean; onPress(): void };

export function TrendBar({ period, zoneSec, isSelected, onPress }: Props): ReactElement {
    const colors = useColors();
    const title = formatPeriodTitle(period, useDateFormatter());
    const hasShares = !hasTooLittleData(zoneSec);
    const shares = getIntensityShares(zoneSec);
    const easyShare = formatEasyShare(zoneSec, 0);
    const description = hasShares
        ? `${easyShare} easy, ${formatShare(shares.zone3Pct, "zone3", 0)} in Zone 3 and ${formatShare(shares.hardPct, "hard", 0)} hard`
        : "too little data";

    return (
        <Touchable
            aria-label={`${title}: ${description}.`}
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.slot}
        >
            {isSelected && (
                <View style={styles.label}>
                    <ChartLabel variant="captionStrong" color="text">
                        {hasShares ? easyShare : "–"}
                    </ChartLabel>
                </View>
            )}
            <View style={[styles.bar, !isSelected && styles.unselected]}>
                {hasShares ? (
                    TREND_SERIES.map(({ key, color }) => (
                        <View key={key} style={{ flex: shares[key], backgroundColor: color }} />
                    ))
                ) : (
                    <View style={{ height: 2, backgroundColor: colors.secondaryText }} />
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    slot: { flex: 1, paddingTop: TREND_LABEL_HEIGHT, paddingHorizontal: 2 },
    label: {
        position: "absolute",
        top: 0,
        left: -16,
        right: -16,
        alignItems: "center",
        pointerEvents: "none",
    },
    bar: {
        height: TREND_PLOT_HEIGHT,
        flexDirection: "column-reverse",
        borderRadius: 3,
        overflow: "hidden",
    },
    unselected: { opacity: 0.5 },
});

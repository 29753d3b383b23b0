import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Line, Svg } from "react-native-svg";

import {
    TREND_LABEL_HEIGHT,
    TREND_PLOT_HEIGHT,
    TREND_SERIES,
    TrendBar,
} from "@/src/features/balance/components/TrendBar";
import { AppText } from "@/src/features/components/AppText";
import { ChartLabel } from "@/src/features/components/ChartLabel";
import { Swatch } from "@/src/features/components/Swatch";
import { useDateFormatter } from "@/src/hooks/useSystem";
import { useColors } from "@/src/theme/useColors";
import type { Period } from "@/src/types/time.types";
import type { TrendBucket } from "@/src/utils/balance/trend";
import { formatPeriodTitle } from "@/src/utils/format/dates";
import { isSamePeriod } from "@/src/utils/periods/periods";
import { EASY_TARGET_PCT } from "@/src/utils/zones/idealShapes";

const TARGET_LINE_TOP = TREND_LABEL_HEIGHT + TREND_PLOT_HEIGHT * (1 - EASY_TARGET_PCT / 100);

type Props = { buckets: TrendBucket[]; selectedPeriod: Period; onSelect(period: Period): void };

export function TrendChart({ buckets, selectedPeriod, onSelect }: Props): ReactElement {
    const colors = useColors();
    const formatDate = useDateFormatter();
    return (
        <>
            <View style={styles.chart}>
                <View style={styles.plot}>
                    <View style={styles.bars}>
                        {buckets.map((bucket) => (
                            <TrendBar
                                key={bucket.period.startMs}
                                {...bucket}
                                isSelected={isSamePeriod(bucket.period, selectedPeriod)}
                                onPress={() => onSelect(bucket.period)}
                            />
                        ))}
                    </View>
                    <View style={styles.targetLine}>
                        <Svg width="100%" height={2}>
                            <Line
                                x1={0}
                                y1={1}
                                x2="100%"
                                y2={1}
                                stroke={colors.text}
                                strokeDasharray="4 3"
                            />
                        </Svg>
                    </View>
                    <View aria-hidden style={styles.dates}>
                        {[buckets[0], buckets[buckets.length - 1]].map(({ period }) => (
                            <ChartLabel key={period.startMs}>
                                {period.granularity === "week"
                                    ? formatDate(period.startMs, "dayMonth")
                                    : formatPeriodTitle(period, formatDate)}
                            </ChartLabel>
                        ))}
                    </View>
                </View>
                <ChartLabel aria-hidden style={styles.targetLabel}>
                    {EASY_TARGET_PCT}%
                </ChartLabel>
            </View>
            <View aria-hidden style={styles.legend}>
                {TREND_SERIES.map(({ label, color }) => (
                    <View key={label} style={styles.legendItem}>
                        <Swatch color={color} />
                        <AppText variant="caption" color="secondaryText">
                            {label}
                        </AppText>
                    </View>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    chart: { flexDirection: "row", gap: 4 },
    plot: { flex: 1 },
    bars: { flexDirection: "row" },
    targetLine: {
        position: "absolute",
        top: TARGET_LINE_TOP - 1,
        width: "100%",
        pointerEvents: "none",
    },
    targetLabel: { marginTop: TARGET_LINE_TOP - 8 },
    dates: {
        flexDirection: "row",
        justifyContent: "space-between",
        marginTop: 4,
        paddingHorizontal: 2,
    },
    legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 16 },
    legendItem: { flexDirection: "row", alignItems: "center", gap: 6 },
});

import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Line, Svg } from "react-native-svg";

import { TREND_PLOT_HEIGHT, TrendBar } from "@/src/features/balance/components/TrendBar";
import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { useDateFormatter } from "@/src/hooks/useSystem";
import { useColors } from "@/src/theme/useColors";
import type { RunLog } from "@/src/types/runs.types";
import type { Period } from "@/src/types/time.types";
import { buildTrend } from "@/src/utils/charts/trend";
import { formatPeriodTitle } from "@/src/utils/format/dates";
import { isSamePeriod } from "@/src/utils/periods/periods";
import { EASY_TARGET_PCT } from "@/src/utils/zones/idealShapes";

const TARGET_LINE_TOP = TREND_PLOT_HEIGHT * (1 - EASY_TARGET_PCT / 100);

type Props = { runLog: RunLog; selectedPeriod: Period; onSelect(period: Period): void };

export function TrendSection({ runLog, selectedPeriod, onSelect }: Props): ReactElement | null {
    const colors = useColors();
    const formatDate = useDateFormatter();
    // The trend ends at the selected period, unless that was selected by pressing one of its bars.
    const [lastPress, setLastPress] = useState<{ period: Period; lastPeriod: Period } | null>(null);
    const lastPeriod =
        lastPress && isSamePeriod(lastPress.period, selectedPeriod)
            ? lastPress.lastPeriod
            : selectedPeriod;

    const points = buildTrend(runLog, lastPeriod);
    if (points.every((point) => point.easyPct === null)) return null;

    function selectBar(period: Period): void {
        setLastPress({ period, lastPeriod });
        onSelect(period);
    }

    return (
        <Card title={`Low intensity, last ${points.length} ${lastPeriod.granularity}s`}>
            <View style={styles.chart}>
                <View style={styles.plot}>
                    <View style={styles.bars}>
                        {points.map((point) => (
                            <TrendBar
                                key={point.period.startMs}
                                point={point}
                                isSelected={isSamePeriod(point.period, selectedPeriod)}
                                onPress={() => selectBar(point.period)}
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
                        {[points[0].period, lastPeriod].map((period) => (
                            <AppText key={period.startMs} variant="caption" color="secondaryText">
                                {period.granularity === "week"
                                    ? formatDate(period.startMs, "dayMonth")
                                    : formatPeriodTitle(period, formatDate)}
                            </AppText>
                        ))}
                    </View>
                </View>
                <AppText
                    aria-hidden
                    variant="caption"
                    color="secondaryText"
                    maxFontSizeMultiplier={1.2}
                    style={styles.targetLabel}
                >
                    {EASY_TARGET_PCT}%
                </AppText>
            </View>
        </Card>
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
        flexWrap: "wrap",
        justifyContent: "space-between",
        marginTop: 3,
        paddingHorizontal: 3,
    },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Rect, Svg } from "react-native-svg";

import { ChartLabel } from "@/src/features/components/ChartLabel";
import { Touchable } from "@/src/features/components/Touchable";
import { useChartHeights, VALUE_LABEL_HEIGHT } from "@/src/features/volume/components/chartLayout";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useDateFormatter } from "@/src/hooks/useSystem";
import { ZONE_COLORS } from "@/src/theme/colors";
import { RADII } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";
import type { Period } from "@/src/types/time.types";
import type { ZoneValues } from "@/src/types/zones.types";
import { formatBarTotal, type VolumeAxis } from "@/src/utils/charts/volumeAxis";
import { sumValues } from "@/src/utils/collections/arrays";
import { type DateStyle, formatPeriodTitle } from "@/src/utils/format/dates";
import { formatSpokenZoneTotals } from "@/src/utils/format/zoneText";
import { ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

const MAX_BAR_WIDTH = 48;
const BAR_GAP = 5;

// A slot has no room for larger text. The bar's accessibility label and Period Detail give its values.
const LABEL_PROPS = {
    align: "center",
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: 1,
} as const;

function listLabelStyles({ granularity, startMs }: Period): DateStyle[] {
    if (granularity === "day") return ["day", "weekdayInitial"];
    if (granularity !== "week") return [granularity];
    const isFirstOfMonth = new Date(startMs).getDate() <= 7;
    return isFirstOfMonth ? ["day", "month"] : ["day"];
}

type Props = {
    period: Period;
    zoneSec: ZoneValues;
    axis: VolumeAxis;
    slotWidth: number;
    isSelected: boolean;
    isFullyVisible: boolean;
};

export function VolumeBar({
    period,
    zoneSec,
    axis,
    slotWidth,
    isSelected,
    isFullyVisible,
}: Props): ReactElement {
    const colors = useColors();
    const { plotHeight } = useChartHeights();
    const navigation = useAppNavigation();
    const formatDate = useDateFormatter();
    const totalSec = sumValues(zoneSec);
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth - BAR_GAP);
    // A bar that is mounted outside the viewport can exceed the axis.
    const heightPerSec = plotHeight / Math.max(axis.maxSec, totalSec);
    // A number that the edge of the viewport cuts reads as another number.
    const labelStyle = [styles.label, !isFullyVisible && styles.hidden];

    return (
        <Touchable
            aria-label={`${formatPeriodTitle(period, formatDate)}, ${formatSpokenZoneTotals(zoneSec)}`}
            aria-selected={isSelected}
            onPress={() => navigation.navigate("PeriodDetail", { period })}
            style={{ width: slotWidth }}
        >
            <View style={[styles.plot, { height: VALUE_LABEL_HEIGHT + plotHeight }]}>
                {totalSec > 0 && (
                    <>
                        <ChartLabel
                            {...LABEL_PROPS}
                            variant="captionStrong"
                            color="text"
                            style={labelStyle}
                        >
                            {formatBarTotal(totalSec, axis)}
                        </ChartLabel>
                        <View style={styles.bar}>
                            <Svg width={barWidth} height={totalSec * heightPerSec}>
                                {ZONE_INDEXES.map((zoneIndex) => (
                                    <Rect
                                        key={zoneIndex}
                                        y={sumValues(zoneSec.slice(zoneIndex + 1)) * heightPerSec}
                                        width={barWidth}
                                        height={zoneSec[zoneIndex] * heightPerSec}
                                        fill={ZONE_COLORS[zoneIndex]}
                                    />
                                ))}
                            </Svg>
                        </View>
                    </>
                )}
            </View>
            <View
                style={[
                    styles.dates,
                    { width: barWidth + BAR_GAP },
                    isSelected && { backgroundColor: colors.accentFill },
                ]}
            >
                {listLabelStyles(period).map((dateStyle) => (
                    <ChartLabel
                        key={dateStyle}
                        {...LABEL_PROPS}
                        color={isSelected ? "inverseText" : "secondaryText"}
                        style={labelStyle}
                    >
                        {formatDate(period.startMs, dateStyle)}
                    </ChartLabel>
                ))}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    plot: {
        alignItems: "center",
        justifyContent: "flex-end",
        gap: 2,
    },
    bar: { borderTopLeftRadius: 4, borderTopRightRadius: 4, overflow: "hidden" },
    dates: { alignSelf: "center", marginTop: 5, paddingVertical: 2, borderRadius: RADII.bar },
    label: { fontSize: 10.5, lineHeight: 14, letterSpacing: -0.4 },
    hidden: { opacity: 0 },
});

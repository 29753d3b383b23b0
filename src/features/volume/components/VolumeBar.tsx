import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Rect, Svg } from "react-native-svg";

import { AppText } from "@/src/features/components/AppText";
import { Touchable } from "@/src/features/components/Touchable";
import {
    CHART_TEXT_PROPS,
    PLOT_HEIGHT,
    VALUE_LABEL_HEIGHT,
} from "@/src/features/volume/components/chartLayout";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useDateFormatter } from "@/src/hooks/useSystem";
import { ZONE_COLORS } from "@/src/theme/colors";
import { RADII } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";
import type { Granularity, Period } from "@/src/types/time.types";
import type { ZoneIndex, ZoneValues } from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { type DateStyle, formatPeriodTitle } from "@/src/utils/format/dates";
import { formatMinutes } from "@/src/utils/format/quantities";
import { formatSpokenZoneTotals } from "@/src/utils/format/zoneText";
import { ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

const BAR_WIDTH = 30;
const DIMMED_OPACITY = 0.2;

const LABEL_STYLES: Record<Granularity, DateStyle[]> = {
    day: ["weekday", "dayMonth"],
    week: ["dayMonth", "year"],
    month: ["month", "year"],
    year: ["year"],
};

type Props = {
    period: Period;
    zoneSec: ZoneValues;
    maxMinutes: number;
    highlightedZone: ZoneIndex | null;
    isSelected: boolean;
    slotWidth: number;
};

export function VolumeBar({
    period,
    zoneSec,
    maxMinutes,
    highlightedZone,
    isSelected,
    slotWidth,
}: Props): ReactElement {
    const colors = useColors();
    const navigation = useAppNavigation();
    const formatDate = useDateFormatter();
    const totalSec = sumValues(zoneSec);
    // A bar that is mounted outside the viewport can exceed the axis.
    const heightPerSec = PLOT_HEIGHT / Math.max(maxMinutes * 60, totalSec);

    return (
        <Touchable
            aria-label={`${formatPeriodTitle(period, formatDate)}, ${formatSpokenZoneTotals(zoneSec)}`}
            aria-selected={isSelected}
            onPress={() => navigation.navigate("PeriodDetail", { period })}
            style={{ width: slotWidth }}
        >
            <View style={styles.plot}>
                {totalSec > 0 && (
                    <>
                        <AppText {...CHART_TEXT_PROPS} variant="captionStrong">
                            {formatMinutes(
                                highlightedZone === null ? totalSec : zoneSec[highlightedZone],
                            )}
                        </AppText>
                        <View style={styles.bar}>
                            <Svg width={BAR_WIDTH} height={totalSec * heightPerSec}>
                                {ZONE_INDEXES.map((zoneIndex) => (
                                    <Rect
                                        key={zoneIndex}
                                        y={sumValues(zoneSec.slice(zoneIndex + 1)) * heightPerSec}
                                        width={BAR_WIDTH}
                                        height={zoneSec[zoneIndex] * heightPerSec}
                                        fill={ZONE_COLORS[zoneIndex]}
                                        opacity={
                                            highlightedZone === null ||
                                            highlightedZone === zoneIndex
                                                ? 1
                                                : DIMMED_OPACITY
                                        }
                                    />
                                ))}
                            </Svg>
                        </View>
                    </>
                )}
            </View>
            <View style={[styles.dates, isSelected && { backgroundColor: colors.accentFill }]}>
                {LABEL_STYLES[period.granularity].map((dateStyle) => (
                    <AppText
                        key={dateStyle}
                        {...CHART_TEXT_PROPS}
                        variant="caption"
                        color={isSelected ? "inverseText" : "secondaryText"}
                        align="center"
                        style={styles.date}
                    >
                        {formatDate(period.startMs, dateStyle)}
                    </AppText>
                ))}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    plot: {
        height: VALUE_LABEL_HEIGHT + PLOT_HEIGHT,
        alignItems: "center",
        justifyContent: "flex-end",
        gap: 2,
    },
    bar: { borderTopLeftRadius: RADII.bar, borderTopRightRadius: RADII.bar, overflow: "hidden" },
    dates: {
        alignSelf: "center",
        width: 46,
        marginTop: 5,
        paddingVertical: 2,
        borderRadius: RADII.bar,
    },
    date: { fontSize: 11 },
});

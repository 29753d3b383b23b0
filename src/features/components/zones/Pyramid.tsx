import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Touchable } from "@/src/features/components/Touchable";
import { PYRAMID_ROW_HEIGHT, PyramidPlot } from "@/src/features/components/zones/PyramidPlot";
import { ZoneSwatch } from "@/src/features/components/zones/ZoneSwatch";
import { useStackedLayout } from "@/src/hooks/useStackedLayout";
import type { ZoneIndex, ZoneThresholds, ZoneValues } from "@/src/types/zones.types";
import { formatZoneAbbreviation, ZONE_LABELS } from "@/src/utils/format/labels";
import { formatZoneTime } from "@/src/utils/format/quantities";
import { formatZoneShare } from "@/src/utils/format/shares";
import { formatSpokenZone, formatZoneRange } from "@/src/utils/format/zoneText";
import { DESCENDING_ZONE_INDEXES, getZonePct } from "@/src/utils/zones/zoneValues";

// In points at the default text size.
const NAME_WIDTH = 94;
const SHARE_WIDTH = 54;
// Above this, two lines of text exceed the height of a bar's row.
const MAX_INLINE_FONT_SCALE = 1.25;

type Props = {
    zoneSec: ZoneValues;
    idealPct: ZoneValues;
    thresholdsBpm: ZoneThresholds;
    /** The value under each share. */
    rowDetail: "ideal" | "time";
    onSelectZone?(zoneIndex: ZoneIndex): void;
};

/** The plot, with a row of text for each zone: beside its bar, or under the plot with large text. */
export function Pyramid({
    zoneSec,
    idealPct,
    thresholdsBpm,
    rowDetail,
    onSelectZone,
}: Props): ReactElement {
    const { fontScale } = useWindowDimensions();
    const isStacked = useStackedLayout() || fontScale > MAX_INLINE_FONT_SCALE;
    const zonePct = getZonePct(zoneSec);

    return (
        <View>
            <View
                style={
                    isStacked
                        ? styles.stackedPlot
                        : {
                              position: "absolute",
                              left: NAME_WIDTH * fontScale,
                              right: SHARE_WIDTH * fontScale,
                          }
                }
            >
                <PyramidPlot zonePct={zonePct} idealPct={idealPct} />
            </View>
            {DESCENDING_ZONE_INDEXES.map((zoneIndex) => (
                <Touchable
                    key={zoneIndex}
                    aria-label={formatSpokenZone(zoneIndex, zoneSec, idealPct)}
                    aria-valuetext={`${ZONE_LABELS[zoneIndex]}, ${formatZoneRange(zoneIndex, thresholdsBpm)}`}
                    accessibilityHint={onSelectZone && "Highlights this zone on Volume"}
                    onPress={onSelectZone && (() => onSelectZone(zoneIndex))}
                    style={[styles.row, isStacked && styles.stackedRow]}
                >
                    <View>
                        <View style={styles.inline}>
                            {isStacked && <ZoneSwatch zoneIndex={zoneIndex} />}
                            <AppText variant="captionStrong">
                                {formatZoneAbbreviation(zoneIndex)} {ZONE_LABELS[zoneIndex]}
                            </AppText>
                        </View>
                        <AppText variant="caption" color="secondaryText">
                            {formatZoneRange(zoneIndex, thresholdsBpm)}
                        </AppText>
                    </View>
                    <View style={isStacked && styles.inline}>
                        <AppText variant="label" align="right">
                            {formatZoneShare(zonePct, zoneIndex, 0)}
                        </AppText>
                        <AppText variant="caption" color="secondaryText" align="right">
                            {rowDetail === "ideal"
                                ? `ideal ${idealPct[zoneIndex]}`
                                : formatZoneTime(zoneSec[zoneIndex])}
                        </AppText>
                    </View>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: PYRAMID_ROW_HEIGHT,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
    },
    stackedPlot: { marginBottom: 8 },
    stackedRow: { flexDirection: "column", alignItems: "flex-start", paddingVertical: 6 },
    inline: { flexDirection: "row", alignItems: "center", gap: 8 },
});

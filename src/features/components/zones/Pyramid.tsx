import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Polygon, Svg } from "react-native-svg";

import { AppText } from "@/src/features/components/AppText";
import { Touchable } from "@/src/features/components/Touchable";
import { PyramidBar } from "@/src/features/components/zones/PyramidBar";
import { useMeasuredWidth } from "@/src/hooks/useMeasuredWidth";
import { useReducedMotion } from "@/src/hooks/useReducedMotion";
import { ZONE_COLORS } from "@/src/theme/colors";
import { useColors } from "@/src/theme/useColors";
import type { ZoneIndex, ZoneValues } from "@/src/types/zones.types";
import { computePyramidGeometry } from "@/src/utils/charts/pyramidGeometry";
import { formatZoneAbbreviation } from "@/src/utils/format/labels";
import { formatWholePct } from "@/src/utils/format/quantities";
import { formatSpokenZone } from "@/src/utils/format/zoneText";
import { DESCENDING_ZONE_INDEXES, getZonePct } from "@/src/utils/zones/zoneValues";

const ROW_HEIGHT = 36;
const LABEL_WIDTH = 46;
const ANIMATION_MS = 200;
// Keeps the outline's stroke inside the SVG viewport.
const STROKE_MARGIN = 1;

type Props = {
    zoneSec: ZoneValues;
    idealPct: ZoneValues;
    onSelectZone?(zoneIndex: ZoneIndex): void;
};

export function Pyramid({ zoneSec, idealPct, onSelectZone }: Props): ReactElement {
    const colors = useColors();
    const animationMs = useReducedMotion() ? 0 : ANIMATION_MS;
    const labelWidth = LABEL_WIDTH * useWindowDimensions().fontScale;
    const { width, onLayout } = useMeasuredWidth();

    const zonePct = getZonePct(zoneSec);
    const plotWidth = Math.max(0, width - 2 * labelWidth);
    const { barWidths, outlinePoints } = computePyramidGeometry(
        zonePct,
        idealPct,
        plotWidth,
        ROW_HEIGHT,
    );

    return (
        <View onLayout={onLayout} style={styles.pyramid}>
            {DESCENDING_ZONE_INDEXES.map((zoneIndex) => (
                <Touchable
                    key={zoneIndex}
                    aria-label={formatSpokenZone(zoneIndex, zoneSec, idealPct)}
                    accessibilityHint={onSelectZone && "Highlights this zone on Volume"}
                    onPress={onSelectZone && (() => onSelectZone(zoneIndex))}
                    style={styles.row}
                >
                    <AppText
                        variant="captionStrong"
                        color="secondaryText"
                        style={{ width: labelWidth }}
                    >
                        {formatZoneAbbreviation(zoneIndex)}
                    </AppText>
                    <PyramidBar
                        width={barWidths[zoneIndex]}
                        color={ZONE_COLORS[zoneIndex]}
                        animationMs={animationMs}
                    />
                    <AppText variant="label" align="right" style={{ width: labelWidth }}>
                        {formatWholePct(zonePct[zoneIndex])}
                    </AppText>
                </Touchable>
            ))}
            <View aria-hidden style={[StyleSheet.absoluteFill, styles.outline]}>
                <Svg width="100%" height="100%">
                    <Polygon
                        points={outlinePoints
                            .map(([x, y]) => `${x + labelWidth},${y + STROKE_MARGIN}`)
                            .join(" ")}
                        fill="none"
                        stroke={colors.text}
                        strokeWidth={1.5}
                        strokeDasharray="4 3"
                    />
                </Svg>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    pyramid: { paddingVertical: STROKE_MARGIN },
    row: {
        height: ROW_HEIGHT,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
    },
    outline: { pointerEvents: "none" },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Polygon, type PolygonProps, Svg } from "react-native-svg";

import { PyramidBar } from "@/src/features/components/zones/PyramidBar";
import { useMeasuredWidth } from "@/src/hooks/useMeasuredWidth";
import { useReducedMotion } from "@/src/hooks/useReducedMotion";
import { ZONE_COLORS } from "@/src/theme/colors";
import { MIN_TOUCH_SIZE } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";
import type { ZoneValues } from "@/src/types/zones.types";
import { computePyramidGeometry } from "@/src/utils/charts/pyramidGeometry";
import { DESCENDING_ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

export const PYRAMID_ROW_HEIGHT = MIN_TOUCH_SIZE;

const ANIMATION_MS = 200;
// Keeps the outline's stroke inside the SVG viewport.
const STROKE_MARGIN = 1;

type Props = { zonePct: ZoneValues; idealPct: ZoneValues };

/** The bars, between the fill and the outline of the ideal shape. */
export function PyramidPlot({ zonePct, idealPct }: Props): ReactElement {
    const colors = useColors();
    const animationMs = useReducedMotion() ? 0 : ANIMATION_MS;
    const { width, onLayout } = useMeasuredWidth();
    const { barWidths, outlinePoints } = computePyramidGeometry(
        zonePct,
        idealPct,
        width,
        PYRAMID_ROW_HEIGHT,
    );
    const points = outlinePoints
        .map(([x, y]) => `${x + STROKE_MARGIN},${y + STROKE_MARGIN}`)
        .join(" ");

    function renderIdealShape(polygonProps: PolygonProps): ReactElement {
        return (
            <View style={styles.layer}>
                <Svg width="100%" height="100%">
                    <Polygon points={points} {...polygonProps} />
                </Svg>
            </View>
        );
    }

    return (
        <View aria-hidden onLayout={onLayout}>
            {renderIdealShape({ fill: colors.text, fillOpacity: 0.06 })}
            {DESCENDING_ZONE_INDEXES.map((zoneIndex) => (
                <View key={zoneIndex} style={styles.row}>
                    <PyramidBar
                        width={barWidths[zoneIndex]}
                        color={ZONE_COLORS[zoneIndex]}
                        animationMs={animationMs}
                    />
                </View>
            ))}
            {renderIdealShape({
                fill: "none",
                stroke: colors.text,
                strokeOpacity: 0.75,
                strokeWidth: 1.25,
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: "absolute", inset: -STROKE_MARGIN },
    row: { height: PYRAMID_ROW_HEIGHT, alignItems: "center", justifyContent: "center" },
});

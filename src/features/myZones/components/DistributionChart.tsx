import type { ReactElement } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { ChartLabel } from "@/src/features/components/ChartLabel";
import { ZONE_COLORS } from "@/src/theme/colors";
import { useColors } from "@/src/theme/useColors";
import type { HeartRateHistogram, ZoneThresholds } from "@/src/types/zones.types";
import { computeDistributionGeometry } from "@/src/utils/charts/distribution";
import { formatZoneAbbreviation } from "@/src/utils/format/labels";
import { ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

const LABEL_HEIGHT = 18;
const LABEL_WIDTH = 34;
const PLOT_HEIGHT = 84;
// Where a zone has less of the width, the labels of its two bounds would overlap in one row.
const MIN_ZONE_WIDTH_PCT = 10;

type Props = { histogram: HeartRateHistogram; thresholdsBpm: ZoneThresholds | null };

/** Time at each heart rate, in the colours of the zones. Without zones it is grey. */
export function DistributionChart({ histogram, thresholdsBpm }: Props): ReactElement {
    const colors = useColors();
    const { edgesBpm, paths } = computeDistributionGeometry(histogram, thresholdsBpm ?? []);
    const startBpm = edgesBpm[0];
    const endBpm = edgesBpm[edgesBpm.length - 1];
    const edgesPct = edgesBpm.map((bpm) => (100 * (bpm - startBpm)) / (endBpm - startBpm));
    const hasTwoLabelRows = paths.some(
        (_, index) => edgesPct[index + 1] - edgesPct[index] < MIN_ZONE_WIDTH_PCT,
    );

    function renderThreshold(bpm: number, index: number): ReactElement {
        const height =
            LABEL_HEIGHT + PLOT_HEIGHT + (hasTwoLabelRows ? (index % 2) * LABEL_HEIGHT : 0);
        return (
            <View key={index} style={[styles.centered, { left: `${edgesPct[index + 1]}%` }]}>
                <View style={{ height }}>
                    <View style={[styles.line, { backgroundColor: colors.secondaryText }]} />
                </View>
                <ChartLabel variant="captionStrong" color="text">
                    {bpm}
                </ChartLabel>
            </View>
        );
    }

    function getZoneCenter(index: number): DimensionValue {
        return `${(edgesPct[index] + edgesPct[index + 1]) / 2}%`;
    }

    return (
        <View
            accessible
            role="img"
            aria-label={
                thresholdsBpm
                    ? `Zones 2 to 5 start at ${thresholdsBpm.join(", ")} bpm`
                    : "Your heart rate, without zones"
            }
            style={[styles.chart, hasTwoLabelRows && { paddingBottom: LABEL_HEIGHT }]}
        >
            <Svg
                width="100%"
                height={PLOT_HEIGHT}
                viewBox={`${startBpm} 0 ${endBpm - startBpm} 1`}
                preserveAspectRatio="none"
            >
                {paths.map((path, index) => (
                    <Path
                        key={index}
                        d={path}
                        fill={thresholdsBpm ? ZONE_COLORS[index] : colors.mutedFill}
                    />
                ))}
            </Svg>
            <View style={styles.axis}>
                <ChartLabel>{startBpm} bpm</ChartLabel>
                {!thresholdsBpm && <ChartLabel>{endBpm}</ChartLabel>}
            </View>
            {thresholdsBpm?.map(renderThreshold)}
            {thresholdsBpm &&
                ZONE_INDEXES.map((zoneIndex) => (
                    <View
                        key={zoneIndex}
                        style={[styles.centered, { left: getZoneCenter(zoneIndex) }]}
                    >
                        <ChartLabel>{formatZoneAbbreviation(zoneIndex)}</ChartLabel>
                    </View>
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { paddingTop: LABEL_HEIGHT },
    axis: { flexDirection: "row", justifyContent: "space-between" },
    centered: {
        position: "absolute",
        top: 0,
        width: LABEL_WIDTH,
        marginLeft: -LABEL_WIDTH / 2,
        alignItems: "center",
    },
    line: { width: 1, height: LABEL_HEIGHT + PLOT_HEIGHT, opacity: 0.6 },
});

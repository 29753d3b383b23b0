import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ChartLabel } from "@/src/features/components/ChartLabel";
import {
    AXIS_WIDTH,
    useChartHeights,
    VALUE_LABEL_HEIGHT,
} from "@/src/features/volume/components/chartLayout";
import { useColors } from "@/src/theme/useColors";
import type { VolumeAxis } from "@/src/utils/charts/volumeAxis";

const TICK_HEIGHT = 20;

/** The axis and its grid lines, drawn behind the bars. */
export function VolumeGrid({ axis }: { axis: VolumeAxis }): ReactElement {
    const colors = useColors();
    const { plotHeight } = useChartHeights();
    return (
        <View aria-hidden style={[styles.grid, { height: plotHeight + TICK_HEIGHT }]}>
            {axis.ticks.map((tick) => (
                <View key={tick} style={styles.tick}>
                    <ChartLabel style={styles.label}>
                        {tick === 0 ? `0 ${axis.unit}` : tick}
                    </ChartLabel>
                    <View style={[styles.line, { backgroundColor: colors.border }]} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {
        position: "absolute",
        top: VALUE_LABEL_HEIGHT - TICK_HEIGHT / 2,
        width: "100%",
        justifyContent: "space-between",
    },
    tick: { height: TICK_HEIGHT, flexDirection: "row", alignItems: "center" },
    label: { minWidth: AXIS_WIDTH },
    line: { flex: 1, height: 1 },
});

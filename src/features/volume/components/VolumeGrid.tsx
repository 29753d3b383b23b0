import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import {
    AXIS_WIDTH,
    CHART_TEXT_PROPS,
    PLOT_HEIGHT,
    VALUE_LABEL_HEIGHT,
} from "@/src/features/volume/components/chartLayout";
import { useColors } from "@/src/theme/useColors";
import type { VolumeAxis } from "@/src/utils/charts/volumeAxis";
import { formatInteger } from "@/src/utils/format/quantities";

const TICK_HEIGHT = 20;

/** The minutes axis and its grid lines, drawn behind the bars. */
export function VolumeGrid({ axis }: { axis: VolumeAxis }): ReactElement {
    const colors = useColors();
    return (
        <View aria-hidden style={styles.grid}>
            {axis.ticksMinutes.map((minutes) => (
                <View key={minutes} style={styles.tick}>
                    <AppText
                        {...CHART_TEXT_PROPS}
                        variant="caption"
                        color="secondaryText"
                        style={styles.label}
                    >
                        {minutes === 0 ? "0 min" : formatInteger(minutes)}
                    </AppText>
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
        height: PLOT_HEIGHT + TICK_HEIGHT,
        justifyContent: "space-between",
    },
    tick: { height: TICK_HEIGHT, flexDirection: "row", alignItems: "center" },
    label: { width: AXIS_WIDTH },
    line: { flex: 1, height: 1 },
});

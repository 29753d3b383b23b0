import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ChartLabel } from "@/src/features/components/ChartLabel";
import { ProgressBar } from "@/src/features/components/ProgressBar";
import { EASY_COLOR } from "@/src/theme/colors";
import { useColors } from "@/src/theme/useColors";
import { EASY_TARGET_PCT } from "@/src/utils/zones/idealShapes";

export function EasyShareBar({ easyPct }: { easyPct: number }): ReactElement {
    return (
        <View aria-hidden style={styles.bar}>
            <ProgressBar valuePct={easyPct} color={EASY_COLOR} />
            <View style={[styles.targetMark, { backgroundColor: useColors().text }]} />
            <ChartLabel align="center" style={styles.targetLabel}>
                {EASY_TARGET_PCT}% target
            </ChartLabel>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { marginBottom: -6 },
    targetMark: {
        position: "absolute",
        top: -3,
        left: `${EASY_TARGET_PCT}%`,
        width: 2,
        height: 16,
        marginLeft: -1,
    },
    targetLabel: { alignSelf: "flex-end", width: `${2 * (100 - EASY_TARGET_PCT)}%`, marginTop: 3 },
});

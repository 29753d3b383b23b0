import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { ProgressBar } from "@/src/features/components/ProgressBar";
import { LOW_INTENSITY_COLOR } from "@/src/theme/colors";
import { useColors } from "@/src/theme/useColors";
import type { ZoneValues } from "@/src/types/zones.types";
import { formatDecimalPct, formatInteger } from "@/src/utils/format/quantities";
import { LOW_TARGET_PCT } from "@/src/utils/zones/idealShapes";
import { getDisplayedLowPct, getLowGapMinutes } from "@/src/utils/zones/lowIntensity";

export function LowIntensitySection({ zoneSec }: { zoneSec: ZoneValues }): ReactElement {
    const colors = useColors();
    const lowPct = getDisplayedLowPct(zoneSec);
    const gapMinutes = getLowGapMinutes(zoneSec);
    return (
        <Card>
            <View
                accessible
                aria-label={`Low intensity, ${lowPct} percent, target ${LOW_TARGET_PCT} percent`}
                style={styles.figure}
            >
                <AppText variant="figure">{formatDecimalPct(lowPct)}</AppText>
                <AppText variant="caption" color="secondaryText">
                    low intensity (Z1 + Z2)
                </AppText>
            </View>
            <View aria-hidden>
                <ProgressBar valuePct={lowPct} color={LOW_INTENSITY_COLOR} />
                <View style={[styles.targetMark, { backgroundColor: colors.text }]} />
                <AppText
                    variant="caption"
                    color="secondaryText"
                    align="center"
                    style={styles.targetLabel}
                >
                    {LOW_TARGET_PCT}% target
                </AppText>
            </View>
            <AppText>
                {gapMinutes > 0
                    ? `Running ${formatInteger(gapMinutes)} of your harder minutes easy would have reached ${LOW_TARGET_PCT}%.`
                    : `At or above the ${LOW_TARGET_PCT}% target.`}
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
    targetMark: {
        position: "absolute",
        top: -4,
        left: `${LOW_TARGET_PCT}%`,
        width: 2,
        height: 18,
        marginLeft: -1,
    },
    targetLabel: { alignSelf: "flex-end", width: `${2 * (100 - LOW_TARGET_PCT)}%`, marginTop: 6 },
});

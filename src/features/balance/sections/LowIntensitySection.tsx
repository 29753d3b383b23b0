import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { ProgressBar } from "@/src/features/components/ProgressBar";
import { EASY_COLOR } from "@/src/theme/colors";
import { useColors } from "@/src/theme/useColors";
import type { ZoneValues } from "@/src/types/zones.types";
import { formatDecimalPct, formatInteger } from "@/src/utils/format/quantities";
import { EASY_TARGET_PCT } from "@/src/utils/zones/idealShapes";
import { getDisplayedLowPct, getLowGapMinutes } from "@/src/utils/zones/lowIntensity";

export function LowIntensitySection({ zoneSec }: { zoneSec: ZoneValues }): ReactElement {
    const colors = useColors();
    const easyPct = getDisplayedLowPct(zoneSec);
    const gapMinutes = getLowGapMinutes(zoneSec);
    return (
        <Card>
            <View
                accessible
                aria-label={`Low intensity, ${easyPct} percent, target ${EASY_TARGET_PCT} percent`}
                style={styles.figure}
            >
                <AppText variant="figure">{formatDecimalPct(easyPct)}</AppText>
                <AppText variant="caption" color="secondaryText">
                    low intensity (Z1 + Z2)
                </AppText>
            </View>
            <View aria-hidden>
                <ProgressBar valuePct={easyPct} color={EASY_COLOR} />
                <View style={[styles.targetMark, { backgroundColor: colors.text }]} />
                <AppText
                    variant="caption"
                    color="secondaryText"
                    align="center"
                    style={styles.targetLabel}
                >
                    {EASY_TARGET_PCT}% target
                </AppText>
            </View>
            <AppText>
                {gapMinutes > 0
                    ? `Running ${formatInteger(gapMinutes)} of your harder minutes easy would have reached ${EASY_TARGET_PCT}%.`
                    : `At or above the ${EASY_TARGET_PCT}% target.`}
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
    targetMark: {
        position: "absolute",
        top: -4,
        left: `${EASY_TARGET_PCT}%`,
        width: 2,
        height: 18,
        marginLeft: -1,
    },
    targetLabel: { alignSelf: "flex-end", width: `${2 * (100 - EASY_TARGET_PCT)}%`, marginTop: 6 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Line, Svg } from "react-native-svg";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { Pyramid } from "@/src/features/components/zones/Pyramid";
import { VerdictChip } from "@/src/features/components/zones/VerdictChip";
import { useColors } from "@/src/theme/useColors";
import type { Granularity } from "@/src/types/time.types";
import type { TargetModel, ZoneIndex, ZoneValues } from "@/src/types/zones.types";
import { VERDICT_LABELS } from "@/src/utils/format/labels";
import { formatVerdictReason } from "@/src/utils/format/verdictReason";
import { IDEAL_ZONE_PCT } from "@/src/utils/zones/idealShapes";
import { getVerdict } from "@/src/utils/zones/verdict";

type Props = {
    zoneSec: ZoneValues;
    granularity: Granularity;
    targetModel: TargetModel;
    onSelectZone?(zoneIndex: ZoneIndex): void;
};

export function PyramidCard({
    zoneSec,
    granularity,
    targetModel,
    onSelectZone,
}: Props): ReactElement {
    const colors = useColors();
    // A single day is not meant to be balanced, so it gets no verdict.
    const hasVerdict = granularity !== "day";
    return (
        <Card>
            <View style={styles.header}>
                {hasVerdict ? (
                    <VerdictChip verdict={getVerdict(zoneSec)} targetModel={targetModel} />
                ) : (
                    <AppText variant="heading" role="heading">
                        Time in zones
                    </AppText>
                )}
                <View style={styles.legend}>
                    <Svg width={18} height={2}>
                        <Line
                            x1={0}
                            y1={1}
                            x2={18}
                            y2={1}
                            stroke={colors.text}
                            strokeWidth={1.5}
                            strokeDasharray="4 3"
                        />
                    </Svg>
                    <AppText variant="caption" color="secondaryText">
                        {VERDICT_LABELS[targetModel]} ideal
                    </AppText>
                </View>
            </View>
            <Pyramid
                zoneSec={zoneSec}
                idealPct={IDEAL_ZONE_PCT[targetModel]}
                onSelectZone={onSelectZone}
            />
            {hasVerdict && <AppText>{formatVerdictReason(zoneSec, granularity)}</AppText>}
        </Card>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        gap: 8,
    },
    legend: { flexDirection: "row", alignItems: "center", gap: 5 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Icon } from "@/src/features/components/Icon";
import { getToneColors } from "@/src/theme/colors";
import { RADII } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";
import type { TargetModel, Verdict } from "@/src/types/zones.types";
import { VERDICT_LABELS } from "@/src/utils/format/labels";
import { getVerdictTone } from "@/src/utils/zones/verdict";

type Props = { verdict: Verdict; targetModel: TargetModel };

export function VerdictChip({ verdict, targetModel }: Props): ReactElement {
    const tone = getVerdictTone(verdict, targetModel);
    const { fill, text } = getToneColors(tone, useColors());
    const label = VERDICT_LABELS[verdict];
    return (
        <View
            accessible
            aria-label={`Verdict: ${label}${tone === "success" ? ", matches your target" : ""}`}
            style={[styles.chip, { backgroundColor: fill }]}
        >
            {tone === "success" && <Icon name="check-bold" color="inverseText" size={15} />}
            <AppText variant="label" style={{ color: text }}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: "row",
        alignItems: "center",
        gap: 4,
        paddingHorizontal: 13,
        paddingVertical: 7,
        borderRadius: RADII.full,
    },
});

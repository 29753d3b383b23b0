import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Icon } from "@/src/features/components/Icon";
import { Touchable } from "@/src/features/components/Touchable";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { getToneColors } from "@/src/theme/colors";
import { MIN_TOUCH_SIZE, RADII } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";
import type { TargetModel, Verdict } from "@/src/types/zones.types";
import { VERDICT_LABELS } from "@/src/utils/format/labels";
import { getVerdictTone } from "@/src/utils/zones/verdict";

type Props = { verdict: Verdict; targetModel: TargetModel };

/** Opens the guide. */
export function VerdictChip({ verdict, targetModel }: Props): ReactElement {
    const navigation = useAppNavigation();
    const tone = getVerdictTone(verdict, targetModel);
    const { fill } = getToneColors(tone, useColors());
    const color = tone === "neutral" ? "text" : "inverseText";
    const label = VERDICT_LABELS[verdict];
    return (
        <Touchable
            aria-label={`Verdict: ${label}${tone === "success" ? ", matches your target" : ""}`}
            accessibilityHint="Explains zones and verdicts"
            onPress={() => navigation.navigate("Guide")}
            style={styles.target}
        >
            <View style={[styles.chip, { backgroundColor: fill }]}>
                {tone === "success" && <Icon name="check-bold" color={color} size={15} />}
                <AppText variant="label" color={color}>
                    {label}
                </AppText>
                <Icon name="information-outline" color={color} size={17} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
    chip: {
        flexDirection: "row",
        alignItems: "center",
        gap: 4,
        paddingLeft: 12,
        paddingRight: 9,
        paddingVertical: 7,
        borderRadius: RADII.full,
    },
});

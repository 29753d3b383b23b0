import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Touchable } from "@/src/features/components/Touchable";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { MIN_TOUCH_SIZE } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";
import type { RunZones } from "@/src/types/runs.types";
import type { TargetModel } from "@/src/types/zones.types";
import { VERDICT_LABELS } from "@/src/utils/format/labels";

type Props = { targetModel: TargetModel; thresholdSource: RunZones["thresholdSource"] };

/** Names the outline and the source of the zones, and opens My zones. */
export function PyramidFooter({ targetModel, thresholdSource }: Props): ReactElement {
    const navigation = useAppNavigation();
    const isRecorded = thresholdSource === "workout";
    return (
        <Touchable
            onPress={() =>
                navigation.navigate("MyZones", isRecorded ? { overridesRecordedBounds: true } : {})
            }
            style={[styles.footer, { borderColor: useColors().border }]}
        >
            <AppText variant="caption" color="secondaryText">
                Outline: {VERDICT_LABELS[targetModel]} ideal
            </AppText>
            <AppText variant="caption" color="secondaryText">
                {isRecorded ? "Your watch’s zones" : "My zones"}
                {"  "}
                <AppText variant="captionStrong" color="accentText">
                    Change
                </AppText>
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    footer: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignContent: "center",
        justifyContent: "space-between",
        columnGap: 8,
        minHeight: MIN_TOUCH_SIZE,
        paddingVertical: 8,
        borderTopWidth: 1,
    },
});

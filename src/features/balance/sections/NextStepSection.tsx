import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { Icon } from "@/src/features/components/Icon";
import type { ZoneThresholds } from "@/src/types/zones.types";
import { formatEasyLimit } from "@/src/utils/format/zoneText";

type Props = { text: string; thresholdsBpm: ZoneThresholds };

export function NextStepSection({ text, thresholdsBpm }: Props): ReactElement {
    const easyLimit = `${formatEasyLimit(thresholdsBpm)}.`;
    return (
        <Card style={styles.card}>
            <Icon name="run" color="accentText" size={28} />
            <View accessible aria-label={`${text}. ${easyLimit}`} style={styles.texts}>
                <AppText variant="heading">{text}</AppText>
                <AppText color="secondaryText">{easyLimit}</AppText>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", paddingVertical: 12 },
    texts: { flex: 1 },
});

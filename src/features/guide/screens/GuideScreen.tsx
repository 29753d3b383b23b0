import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { StackScreen } from "@/src/features/components/screen/StackScreen";
import { ZoneSwatch } from "@/src/features/components/zones/ZoneSwatch";
import { VerdictsSection } from "@/src/features/guide/sections/VerdictsSection";
import { SPACING } from "@/src/theme/tokens";
import { formatZoneName, ZONE_LABELS } from "@/src/utils/format/labels";
import { EASY_TARGET_PCT } from "@/src/utils/zones/idealShapes";
import { DESCENDING_ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

/** Indexed by `ZoneIndex`. */
const TALK_TESTS = [
    "Easy: you can chat without effort",
    "Easy: you can talk in full sentences",
    "Only short sentences",
    "Hard: a few words at a time",
    "Hard: too hard to talk",
];

export function GuideScreen(): ReactElement {
    return (
        <StackScreen>
            <Card title="Zones">
                <AppText>
                    A zone is a range of heart rate. The pyramid shows your time in each one. To
                    check that your zones are right, try talking while you run.
                </AppText>
                {DESCENDING_ZONE_INDEXES.map((zoneIndex) => (
                    <View key={zoneIndex} accessible style={styles.zone}>
                        <ZoneSwatch zoneIndex={zoneIndex} />
                        <View style={styles.texts}>
                            <AppText variant="label">
                                {formatZoneName(zoneIndex)} · {ZONE_LABELS[zoneIndex]}
                            </AppText>
                            <AppText variant="caption" color="secondaryText">
                                {TALK_TESTS[zoneIndex]}
                            </AppText>
                        </View>
                    </View>
                ))}
            </Card>
            <Card title={`Why ${EASY_TARGET_PCT}% easy?`}>
                <AppText>
                    Well-trained endurance athletes do about {EASY_TARGET_PCT}% of their training
                    easy. It builds fitness with little fatigue, and leaves energy for the hard
                    days. It is a guide, and more than {EASY_TARGET_PCT}% is fine.
                </AppText>
            </Card>
            <VerdictsSection />
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    zone: { flexDirection: "row", alignItems: "center", gap: SPACING.item },
    texts: { flex: 1 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { ZONE_COLORS } from "@/src/theme/colors";
import { SPACING } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";
import type { ZoneValues } from "@/src/types/zones.types";
import { DESCENDING_ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

type Props = { label: string; rule: string; zonePct: ZoneValues };

/** Each percent of `zonePct` is one point wide. */
export function VerdictExample({ label, rule, zonePct }: Props): ReactElement {
    return (
        <View accessible style={[styles.row, { borderColor: useColors().border }]}>
            <View style={styles.pyramid}>
                {DESCENDING_ZONE_INDEXES.map((zoneIndex) => (
                    <View
                        key={zoneIndex}
                        style={[
                            styles.bar,
                            { width: zonePct[zoneIndex], backgroundColor: ZONE_COLORS[zoneIndex] },
                        ]}
                    />
                ))}
            </View>
            <View style={styles.texts}>
                <AppText variant="label">{label}</AppText>
                <AppText color="secondaryText">{rule}</AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: 12,
        paddingTop: SPACING.item,
        borderTopWidth: 1,
    },
    pyramid: { width: 70, alignItems: "center", gap: 2 },
    bar: { height: 8, borderRadius: 2 },
    texts: { flex: 1, gap: SPACING.text },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { StatusTile } from "@/src/features/components/runs/StatusTile";
import type { DayStatus } from "@/src/types/runs.types";
import { STATUS_LABELS } from "@/src/utils/format/labels";
import {
    EASY_RUN_MIN_PCT,
    HARD_RUN_MIN_PCT,
    MODERATE_RUN_MIN_PCT,
} from "@/src/utils/runs/runCharacter";

const LEGEND_ITEMS: { status: DayStatus; description: string }[] = [
    { status: "easy", description: `${EASY_RUN_MIN_PCT}% or more in Z1 and Z2` },
    { status: "mixed", description: "Easy, with some harder work" },
    { status: "moderate", description: `${MODERATE_RUN_MIN_PCT}% or more in Z3` },
    { status: "hard", description: `${HARD_RUN_MIN_PCT}% or more in Z4 and Z5` },
    { status: "noZoneData", description: "You ran, without zones" },
    { status: "excluded", description: "Only runs you left out" },
];

export function LegendSection(): ReactElement {
    return (
        <Card>
            {LEGEND_ITEMS.map(({ status, description }) => (
                <View key={status} accessible style={styles.item}>
                    <StatusTile status={status} />
                    <View style={styles.texts}>
                        <AppText variant="label">{STATUS_LABELS[status]}</AppText>
                        <AppText variant="caption" color="secondaryText">
                            {description}
                        </AppText>
                    </View>
                </View>
            ))}
            <AppText variant="caption" color="secondaryText">
                A day shows its hardest run. Rest days are blank, and today has a blue ring.
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    item: { flexDirection: "row", alignItems: "center", gap: 10 },
    texts: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
        columnGap: 6,
    },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { StatusTile } from "@/src/features/components/runs/StatusTile";
import type { DayStatus } from "@/src/types/runs.types";
import { STATUS_LABELS } from "@/src/utils/format/labels";

export function StatusBadge({ status }: { status: DayStatus }): ReactElement {
    return (
        <View style={styles.badge}>
            <AppText variant="captionStrong">{STATUS_LABELS[status]}</AppText>
            {/* Without a day number inside, the outlined tile resembles a checkbox. */}
            {status !== "noZoneData" && <StatusTile status={status} />}
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { flexDirection: "row", alignItems: "center", gap: 8 },
});

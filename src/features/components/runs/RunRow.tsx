import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ListRow } from "@/src/features/components/ListRow";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useDateFormatter, useDistanceUnit } from "@/src/hooks/useSystem";
import { ZONE_COLORS } from "@/src/theme/colors";
import { RADII } from "@/src/theme/tokens";
import type { Run } from "@/src/types/runs.types";
import { formatDistance, formatHoursAndMinutes, joinDetails } from "@/src/utils/format/quantities";

type Props = { run: Run; note?: string; children: ReactNode };

/** `children` stand above the run's stacked zone bar. */
export function RunRow({ run, note, children }: Props): ReactElement {
    const navigation = useAppNavigation();
    const formatDate = useDateFormatter();
    const distanceUnit = useDistanceUnit();
    const distance = run.distanceM !== null && formatDistance(run.distanceM, distanceUnit, 1);
    return (
        <ListRow
            title={joinDetails([
                formatDate(run.localStartMs, "weekdayDayMonth"),
                formatDate(run.localStartMs, "time"),
            ])}
            subtitle={joinDetails([distance, formatHoursAndMinutes(run.durationSec)])}
            footnote={note?.trim().split("\n")[0]}
            onPress={() => navigation.navigate("RunDetail", { runId: run.id })}
        >
            <View style={styles.trailing}>
                {children}
                {run.hasZoneData && (
                    <View style={styles.zoneBar}>
                        {run.zoneSec.map((seconds, zoneIndex) => (
                            <View
                                key={zoneIndex}
                                style={{ flex: seconds, backgroundColor: ZONE_COLORS[zoneIndex] }}
                            />
                        ))}
                    </View>
                )}
            </View>
        </ListRow>
    );
}

const styles = StyleSheet.create({
    trailing: { alignItems: "flex-end", gap: 5 },
    zoneBar: {
        flexDirection: "row",
        width: 84,
        height: 7,
        borderRadius: RADII.full,
        overflow: "hidden",
    },
});

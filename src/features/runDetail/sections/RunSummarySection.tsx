import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { StatusBadge } from "@/src/features/components/runs/StatusBadge";
import { useDateFormatter, useDistanceUnit } from "@/src/hooks/useSystem";
import { SPACING } from "@/src/theme/tokens";
import type { RunEntry } from "@/src/types/runs.types";
import { formatDistance, formatDuration } from "@/src/utils/format/quantities";

export function RunSummarySection({
    entry: { run, duplicateIds },
}: {
    entry: RunEntry;
}): ReactElement {
    const formatDate = useDateFormatter();
    const distanceUnit = useDistanceUnit();
    const measurements = [
        { label: "Duration", value: formatDuration(run.durationSec) },
        {
            label: "Distance",
            value: run.distanceM === null ? null : formatDistance(run.distanceM, distanceUnit),
        },
        { label: "Avg heart rate", value: run.avgHr === null ? null : `${run.avgHr} bpm` },
    ];

    return (
        <>
            <View>
                <AppText variant="title" role="heading">
                    {formatDate(run.localStartMs, "fullDate")}
                </AppText>
                <View style={styles.row}>
                    <AppText color="secondaryText">
                        Started at {formatDate(run.localStartMs, "time")}
                    </AppText>
                    {run.hasZoneData && <StatusBadge status={run.character} />}
                </View>
            </View>
            <Card>
                <View style={styles.row}>
                    {measurements.map(({ label, value }) => (
                        <View
                            key={label}
                            accessible
                            aria-label={`${label}, ${value ?? "not recorded"}`}
                            style={styles.measurement}
                        >
                            <AppText variant="caption" color="secondaryText">
                                {label}
                            </AppText>
                            <AppText variant="heading">{value ?? "–"}</AppText>
                        </View>
                    ))}
                </View>
                {duplicateIds.length > 0 && (
                    <AppText variant="caption" color="secondaryText">
                        Recorded {duplicateIds.length + 1} times, counted once
                    </AppText>
                )}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        gap: 8,
    },
    measurement: { gap: SPACING.text },
});

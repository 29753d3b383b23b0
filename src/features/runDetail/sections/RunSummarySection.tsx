import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { StatusChip } from "@/src/features/components/runs/StatusChip";
import { useDateFormatter, useDistanceUnit } from "@/src/hooks/useSystem";
import type { RunEntry } from "@/src/types/runs.types";
import { formatDistance, formatExactDuration, formatPace } from "@/src/utils/format/quantities";

export function RunSummarySection({ entry }: { entry: RunEntry }): ReactElement {
    const formatDate = useDateFormatter();
    const unit = useDistanceUnit();
    const { localStartMs, durationSec, distanceM, avgHr } = entry.run;
    const measurements = [
        { label: "Duration", value: formatExactDuration(durationSec) },
        {
            label: "Distance",
            value: distanceM === null ? null : formatDistance(distanceM, unit, 2),
        },
        {
            label: `Pace /${unit}`,
            value: distanceM === null ? null : formatPace(durationSec, distanceM, unit),
        },
        { label: "Avg bpm", value: avgHr },
    ];

    return (
        <>
            <View style={styles.row}>
                <View style={styles.titles}>
                    <AppText variant="title" role="heading">
                        {formatDate(localStartMs, "fullDate")}
                    </AppText>
                    <AppText color="secondaryText">
                        Started at {formatDate(localStartMs, "time")}
                    </AppText>
                </View>
                <StatusChip entry={entry} size="large" />
            </View>
            <Card>
                <View style={styles.row}>
                    {measurements.map(({ label, value }) => (
                        <View
                            key={label}
                            accessible
                            aria-label={`${label}, ${value ?? "not recorded"}`}
                        >
                            <AppText variant="caption" color="secondaryText">
                                {label}
                            </AppText>
                            <AppText variant="heading">{value ?? "–"}</AppText>
                        </View>
                    ))}
                </View>
                {entry.duplicateIds.length > 0 && (
                    <AppText variant="caption" color="secondaryText">
                        Recorded {entry.duplicateIds.length + 1} times, counted once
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
        gap: 6,
    },
    titles: { maxWidth: "100%" },
});

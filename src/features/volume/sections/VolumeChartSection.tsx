import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Button } from "@/src/features/components/Button";
import { Card } from "@/src/features/components/Card";
import { ZoneSwatch } from "@/src/features/components/zones/ZoneSwatch";
import { CHART_HEIGHT } from "@/src/features/volume/components/chartLayout";
import { VolumeChart } from "@/src/features/volume/components/VolumeChart";
import { useMeasuredWidth } from "@/src/hooks/useMeasuredWidth";
import type { Period } from "@/src/types/time.types";
import type { ZoneIndex } from "@/src/types/zones.types";
import { formatZoneAbbreviation, formatZoneName } from "@/src/utils/format/labels";
import { isSamePeriod } from "@/src/utils/periods/periods";
import { listTimelinePeriods, type Timeline } from "@/src/utils/periods/timeline";
import { ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

type Props = {
    timeline: Timeline;
    selectedPeriod: Period;
    highlightedZone: ZoneIndex | null;
    onClearHighlight(): void;
};

export function VolumeChartSection({
    timeline,
    selectedPeriod,
    highlightedZone,
    onClearHighlight,
}: Props): ReactElement {
    const { granularity } = selectedPeriod;
    const { width, onLayout } = useMeasuredWidth();
    const periods = useMemo(
        () => listTimelinePeriods(timeline, granularity),
        [timeline, granularity],
    );
    const selectedIndex = periods.findIndex((period) => isSamePeriod(period, selectedPeriod));
    const quantity =
        highlightedZone === null ? "Minutes" : `${formatZoneName(highlightedZone)} minutes`;

    return (
        <Card title={`${quantity} per ${granularity}`}>
            <View onLayout={onLayout} style={styles.chart}>
                {width > 0 && (
                    <VolumeChart
                        // A new key opens the list at the selected period.
                        key={`${granularity}:${selectedIndex}:${width}`}
                        log={timeline.log}
                        periods={periods}
                        selectedIndex={selectedIndex}
                        highlightedZone={highlightedZone}
                        width={width}
                    />
                )}
            </View>
            <View aria-hidden style={styles.legend}>
                {ZONE_INDEXES.map((zoneIndex) => (
                    <View key={zoneIndex} style={styles.legendItem}>
                        <ZoneSwatch zoneIndex={zoneIndex} />
                        <AppText variant="captionStrong">
                            {formatZoneAbbreviation(zoneIndex)}
                        </AppText>
                    </View>
                ))}
            </View>
            {highlightedZone !== null && (
                <Button label="Show all zones" variant="secondary" onPress={onClearHighlight} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    chart: { height: CHART_HEIGHT },
    legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 18 },
    legendItem: { flexDirection: "row", alignItems: "center", gap: 5 },
});

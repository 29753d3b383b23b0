import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Button } from "@/src/features/components/Button";
import { Card } from "@/src/features/components/Card";
import { ZoneSwatch } from "@/src/features/components/zones/ZoneSwatch";
import { VolumeChart } from "@/src/features/volume/components/VolumeChart";
import type { Period } from "@/src/types/time.types";
import type { ZoneIndex } from "@/src/types/zones.types";
import { formatZoneAbbreviation, formatZoneName } from "@/src/utils/format/labels";
import { getOldestMs, type PeriodContext } from "@/src/utils/periods/periodContext";
import { getPeriod, isSamePeriod, listPeriods } from "@/src/utils/periods/periods";
import { ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

type Props = {
    periodContext: PeriodContext;
    selectedPeriod: Period;
    highlightedZone: ZoneIndex | null;
    onClearHighlight(): void;
};

export function VolumeChartSection({
    periodContext,
    selectedPeriod,
    highlightedZone,
    onClearHighlight,
}: Props): ReactElement {
    const { granularity } = selectedPeriod;
    const { todayMs, weekStart } = periodContext;
    const oldestMs = getOldestMs(periodContext);
    const periods = useMemo(
        () => listPeriods(getPeriod(oldestMs, granularity, weekStart), todayMs + 1),
        [oldestMs, granularity, weekStart, todayMs],
    );
    const selectedIndex = periods.findIndex((period) => isSamePeriod(period, selectedPeriod));
    const quantity =
        highlightedZone === null ? "Minutes" : `${formatZoneName(highlightedZone)} minutes`;

    return (
        <Card title={`${quantity} per ${granularity}`}>
            <VolumeChart
                // A new key opens the chart at the selected period.
                key={`${granularity}:${selectedIndex}`}
                runLog={periodContext.runLog}
                periods={periods}
                selectedIndex={selectedIndex}
                highlightedZone={highlightedZone}
            />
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
    legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 18 },
    legendItem: { flexDirection: "row", alignItems: "center", gap: 5 },
});

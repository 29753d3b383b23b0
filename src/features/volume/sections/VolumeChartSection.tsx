import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import { Card } from "@/src/features/components/Card";
import { useChartHeights } from "@/src/features/volume/components/chartLayout";
import { VolumeChart } from "@/src/features/volume/components/VolumeChart";
import { ZoneLegend } from "@/src/features/volume/components/ZoneLegend";
import { useMeasuredWidth } from "@/src/hooks/useMeasuredWidth";
import { useSelectionStore } from "@/src/hooks/useStores";
import type { Period } from "@/src/types/time.types";
import { getOldestMs, type PeriodContext } from "@/src/utils/periods/periodContext";
import { getPeriod, isSamePeriod, listPeriods } from "@/src/utils/periods/periods";

type Props = { periodContext: PeriodContext; selectedPeriod: Period };

export function VolumeChartSection({ periodContext, selectedPeriod }: Props): ReactElement {
    const { chartHeight } = useChartHeights();
    const { width, onLayout } = useMeasuredWidth();
    const highlightedZone = useSelectionStore((state) => state.highlightedZone);
    const setHighlightedZone = useSelectionStore((state) => state.setHighlightedZone);
    const scrollRequestCount = useSelectionStore((state) => state.scrollRequestCount);

    const { granularity } = selectedPeriod;
    const { runLog, todayMs, weekStart } = periodContext;
    const oldestMs = getOldestMs(periodContext);
    const periods = useMemo(
        () => listPeriods(getPeriod(oldestMs, granularity, weekStart), todayMs + 1).reverse(),
        [oldestMs, granularity, weekStart, todayMs],
    );

    return (
        <Card>
            <View onLayout={onLayout} style={{ minHeight: chartHeight }}>
                {width > 0 && (
                    <VolumeChart
                        // A new key opens the chart at the selected period.
                        key={`${granularity}:${scrollRequestCount}`}
                        runLog={runLog}
                        periods={periods}
                        selectedIndex={periods.findIndex((period) =>
                            isSamePeriod(period, selectedPeriod),
                        )}
                        highlightedZone={highlightedZone}
                        width={width}
                    />
                )}
            </View>
            <ZoneLegend value={highlightedZone} onChange={setHighlightedZone} />
        </Card>
    );
}

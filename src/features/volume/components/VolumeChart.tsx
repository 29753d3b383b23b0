import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import {
    AXIS_WIDTH,
    CHART_HEIGHT,
    MIN_SLOT_WIDTH,
} from "@/src/features/volume/components/chartLayout";
import { type IndexRange, PeriodList } from "@/src/features/volume/components/PeriodList";
import { VolumeBar } from "@/src/features/volume/components/VolumeBar";
import { VolumeGrid } from "@/src/features/volume/components/VolumeGrid";
import { useMeasuredWidth } from "@/src/hooks/useMeasuredWidth";
import type { RunLog } from "@/src/types/runs.types";
import type { Period } from "@/src/types/time.types";
import type { ZoneIndex } from "@/src/types/zones.types";
import { buildVolumeAxis } from "@/src/utils/charts/volumeAxis";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";

type Props = {
    runLog: RunLog;
    periods: Period[];
    selectedIndex: number;
    highlightedZone: ZoneIndex | null;
};

export function VolumeChart({
    runLog,
    periods,
    selectedIndex,
    highlightedZone,
}: Props): ReactElement {
    const { width, onLayout } = useMeasuredWidth();
    const [scrolledRange, setScrolledRange] = useState<IndexRange | null>(null);
    if (width === 0) return <View onLayout={onLayout} style={styles.chart} />;

    const listWidth = width - AXIS_WIDTH;
    const slotCount = Math.min(Math.floor(listWidth / MIN_SLOT_WIDTH), periods.length);
    const centeredIndex = Math.max(0, selectedIndex - Math.floor(slotCount / 2));
    const startIndex = Math.min(centeredIndex, periods.length - slotCount);
    const visibleRange = scrolledRange ?? { startIndex, endIndex: startIndex + slotCount };
    const axis = buildVolumeAxis(
        runLog,
        periods.slice(visibleRange.startIndex, visibleRange.endIndex),
    );

    return (
        <View onLayout={onLayout} style={styles.chart}>
            <VolumeGrid axis={axis} />
            <View style={styles.list}>
                <PeriodList
                    periods={periods}
                    initialIndex={visibleRange.startIndex}
                    onVisibleRangeChange={setScrolledRange}
                    renderItem={({ item: period, index }) => (
                        <VolumeBar
                            period={period}
                            zoneSec={summarizePeriod(runLog, period).zoneSec}
                            maxMinutes={axis.maxMinutes}
                            highlightedZone={highlightedZone}
                            isSelected={index === selectedIndex}
                            slotWidth={Math.floor(listWidth / slotCount)}
                        />
                    )}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { height: CHART_HEIGHT },
    list: { flex: 1, marginLeft: AXIS_WIDTH },
});

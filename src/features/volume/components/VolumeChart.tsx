import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import {
    AXIS_WIDTH,
    MIN_SLOT_WIDTH,
    useChartHeights,
} from "@/src/features/volume/components/chartLayout";
import { VolumeBar } from "@/src/features/volume/components/VolumeBar";
import { VolumeGrid } from "@/src/features/volume/components/VolumeGrid";
import { useDateFormatter } from "@/src/hooks/useSystem";
import type { RunLog } from "@/src/types/runs.types";
import type { Period } from "@/src/types/time.types";
import type { ZoneIndex, ZoneValues } from "@/src/types/zones.types";
import { buildVolumeAxis, selectDrawnZones } from "@/src/utils/charts/volumeAxis";
import { sumValues } from "@/src/utils/collections/arrays";
import { formatPeriodRange } from "@/src/utils/format/dates";
import { formatZoneName } from "@/src/utils/format/labels";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";

type Props = {
    runLog: RunLog;
    /** Newest first. An import adds older periods at the end, which moves no bar. */
    periods: Period[];
    selectedIndex: number;
    highlightedZone: ZoneIndex | null;
    width: number;
};

/** Returns the index of the newest bar in view, plus 0.5 between bars, so that scrolling rarely renders. */
function getScrollPosition(offset: number, slotWidth: number): number {
    const position = Math.max(0, offset / slotWidth);
    return Math.abs(position - Math.round(position)) < 0.1
        ? Math.round(position)
        : Math.floor(position) + 0.5;
}

export function VolumeChart({
    runLog,
    periods,
    selectedIndex,
    highlightedZone,
    width,
}: Props): ReactElement {
    const formatDate = useDateFormatter();
    const { chartHeight } = useChartHeights();
    const listRef = useRef<FlatList<Period>>(null);
    const slotCount = Math.min(Math.floor((width - AXIS_WIDTH) / MIN_SLOT_WIDTH), periods.length);
    const slotWidth = Math.floor((width - AXIS_WIDTH) / slotCount);
    const maxPosition = periods.length - slotCount;

    const [initialIndex] = useState(
        Math.min(maxPosition, Math.max(0, selectedIndex - Math.floor(slotCount / 2))),
    );
    const [scrollPosition, setScrollPosition] = useState(initialIndex);
    const position = Math.min(scrollPosition, maxPosition);
    const visiblePeriods = periods.slice(Math.floor(position), Math.ceil(position) + slotCount);
    const isFullyVisible = (index: number): boolean =>
        index >= position && index + 1 <= position + slotCount;

    const scrollIntoView = useEffectEvent((index: number) => {
        if (isFullyVisible(index)) return;
        const newestIndex = index < position ? index : index + 1 - slotCount;
        listRef.current?.scrollToOffset({ offset: newestIndex * slotWidth, animated: false });
    });
    useEffect(() => scrollIntoView(selectedIndex), [selectedIndex]);

    function getDrawnZoneSec(period: Period): ZoneValues {
        return selectDrawnZones(summarizePeriod(runLog, period).zoneSec, highlightedZone);
    }
    const axis = buildVolumeAxis(visiblePeriods.map(getDrawnZoneSec).map(sumValues));

    return (
        <>
            <AppText variant="heading" role="heading">
                {axis.unit === "h" ? "Hours" : "Minutes"} per {periods[0].granularity}
                {highlightedZone !== null && ` in ${formatZoneName(highlightedZone)}`}
            </AppText>
            <AppText variant="caption" color="secondaryText">
                {formatPeriodRange(
                    visiblePeriods[visiblePeriods.length - 1],
                    visiblePeriods[0],
                    formatDate,
                )}
            </AppText>
            <View style={[styles.chart, { height: chartHeight }]}>
                <VolumeGrid axis={axis} />
                <FlatList
                    ref={listRef}
                    testID="volume-bars"
                    horizontal
                    inverted
                    showsHorizontalScrollIndicator={false}
                    snapToInterval={slotWidth}
                    windowSize={3}
                    initialNumToRender={slotCount}
                    initialScrollIndex={initialIndex}
                    getItemLayout={(_, index) => ({
                        index,
                        length: slotWidth,
                        offset: index * slotWidth,
                    })}
                    onScroll={({ nativeEvent }) =>
                        setScrollPosition(getScrollPosition(nativeEvent.contentOffset.x, slotWidth))
                    }
                    style={{ width: slotCount * slotWidth }}
                    data={periods}
                    keyExtractor={(period) => String(period.startMs)}
                    renderItem={({ item: period, index }) => (
                        <VolumeBar
                            period={period}
                            zoneSec={getDrawnZoneSec(period)}
                            axis={axis}
                            slotWidth={slotWidth}
                            isSelected={index === selectedIndex}
                            isFullyVisible={isFullyVisible(index)}
                        />
                    )}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    chart: { alignItems: "flex-end" },
});

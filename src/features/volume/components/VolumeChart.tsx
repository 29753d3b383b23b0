import { FlashList, type ViewToken } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AXIS_WIDTH, MIN_SLOT_WIDTH } from "@/src/features/volume/components/chartLayout";
import { VolumeBar } from "@/src/features/volume/components/VolumeBar";
import { VolumeGrid } from "@/src/features/volume/components/VolumeGrid";
import type { RunLog } from "@/src/types/runs.types";
import type { Period } from "@/src/types/time.types";
import type { ZoneIndex } from "@/src/types/zones.types";
import { buildVolumeAxis } from "@/src/utils/charts/volumeAxis";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";

// A slot counts as visible once its bar, which is narrower than the slot, enters the viewport.
const VIEWABILITY_CONFIG = { minimumViewTime: 0, itemVisiblePercentThreshold: 15 };

type Props = {
    log: RunLog;
    periods: Period[];
    selectedIndex: number;
    highlightedZone: ZoneIndex | null;
    width: number;
};

export function VolumeChart({
    log,
    periods,
    selectedIndex,
    highlightedZone,
    width,
}: Props): ReactElement {
    const listWidth = width - AXIS_WIDTH;
    const slotCount = Math.min(Math.floor(listWidth / MIN_SLOT_WIDTH), periods.length);
    const centeredIndex = Math.max(0, selectedIndex - Math.floor(slotCount / 2));
    const initialIndex = Math.min(centeredIndex, periods.length - slotCount);

    const [visiblePeriods, setVisiblePeriods] = useState(() =>
        periods.slice(initialIndex, initialIndex + slotCount),
    );
    const axis = buildVolumeAxis(log, visiblePeriods);

    function updateVisiblePeriods({ viewableItems }: { viewableItems: ViewToken<Period>[] }): void {
        if (viewableItems.length > 0) setVisiblePeriods(viewableItems.map((token) => token.item));
    }

    return (
        <>
            <VolumeGrid axis={axis} />
            <View style={styles.list}>
                <FlashList
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    data={periods}
                    keyExtractor={(period) => String(period.startMs)}
                    initialScrollIndex={initialIndex}
                    viewabilityConfig={VIEWABILITY_CONFIG}
                    onViewableItemsChanged={updateVisiblePeriods}
                    renderItem={({ item: period, index }) => (
                        <VolumeBar
                            period={period}
                            zoneSec={summarizePeriod(log, period).zoneSec}
                            maxMinutes={axis.maxMinutes}
                            highlightedZone={highlightedZone}
                            isSelected={index === selectedIndex}
                            slotWidth={Math.floor(listWidth / slotCount)}
                        />
                    )}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1, marginLeft: AXIS_WIDTH },
});

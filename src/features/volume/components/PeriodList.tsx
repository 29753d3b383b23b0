import { FlashList, type ListRenderItem, type ViewToken } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";

import type { Period } from "@/src/types/time.types";

// A slot counts as visible once its bar, which is narrower than the slot, enters the viewport.
const VIEWABILITY_CONFIG = { minimumViewTime: 0, itemVisiblePercentThreshold: 15 };

/** `endIndex` is exclusive. */
export type IndexRange = { startIndex: number; endIndex: number };

type Props = {
    periods: Period[];
    initialIndex: number;
    renderItem: ListRenderItem<Period>;
    onVisibleRangeChange(range: IndexRange): void;
};

export function PeriodList({
    periods,
    initialIndex,
    renderItem,
    onVisibleRangeChange,
}: Props): ReactElement {
    // FlashList scrolls again if this prop changes soon after it mounts.
    const [initialScrollIndex] = useState(initialIndex);

    function reportVisibleRange({ viewableItems }: { viewableItems: ViewToken<Period>[] }): void {
        const indexes = viewableItems.flatMap((token) => token.index ?? []);
        if (indexes.length === 0) return;
        onVisibleRangeChange({
            startIndex: Math.min(...indexes),
            endIndex: Math.max(...indexes) + 1,
        });
    }

    return (
        <FlashList
            horizontal
            showsHorizontalScrollIndicator={false}
            data={periods}
            keyExtractor={(period) => String(period.startMs)}
            initialScrollIndex={initialScrollIndex}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={reportVisibleRange}
            renderItem={renderItem}
        />
    );
}

import { type RefObject, useRef } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";

// Long enough for one render and layout, and shorter than the time to the runner's next action.
const ANCHOR_TIMEOUT_MS = 500;

export type ScrollAnchorProps = Pick<
    ScrollViewProps,
    "onScroll" | "onContentSizeChange" | "scrollEventThrottle"
> & {
    ref: RefObject<ScrollView | null>;
};

/** After `anchorToBottom`, the last card stays in position while the cards above it change height. */
export function useBottomScrollAnchor(): {
    scrollProps: ScrollAnchorProps;
    anchorToBottom(): void;
} {
    const scrollViewRef = useRef<ScrollView>(null);
    const metricsRef = useRef({ offsetY: 0, contentHeight: 0 });
    const anchorRef = useRef({ distanceToEnd: 0, expiresAtMs: 0 });

    return {
        scrollProps: {
            ref: scrollViewRef,
            scrollEventThrottle: 16,
            onScroll({ nativeEvent }) {
                metricsRef.current.offsetY = nativeEvent.contentOffset.y;
            },
            onContentSizeChange(_width, contentHeight) {
                metricsRef.current.contentHeight = contentHeight;
                const { distanceToEnd, expiresAtMs } = anchorRef.current;
                if (Date.now() > expiresAtMs) return;
                scrollViewRef.current?.scrollTo({
                    y: contentHeight - distanceToEnd,
                    animated: false,
                });
            },
        },
        anchorToBottom() {
            const { offsetY, contentHeight } = metricsRef.current;
            anchorRef.current = {
                distanceToEnd: contentHeight - offsetY,
                expiresAtMs: Date.now() + ANCHOR_TIMEOUT_MS,
            };
        },
    };
}

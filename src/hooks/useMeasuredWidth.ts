import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** `width` is 0 until the first layout. It keeps its value while the view is hidden. */
export function useMeasuredWidth(): { width: number; onLayout(event: LayoutChangeEvent): void } {
    const [width, setWidth] = useState(0);
    return {
        width,
        onLayout({ nativeEvent: { layout } }) {
            if (layout.width > 0) setWidth(layout.width);
        },
    };
}

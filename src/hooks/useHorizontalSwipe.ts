import { useRef } from "react";
import type { GestureResponderEvent, GestureResponderHandlers } from "react-native";

const CAPTURE_DISTANCE = 12;
const SWIPE_DISTANCE = 48;

/** Returns the props of a view. `onSwipe` gets 1 for a swipe to the left and -1 for the right. */
export function useHorizontalSwipe(onSwipe: (direction: 1 | -1) => void): GestureResponderHandlers {
    const startRef = useRef({ pageX: 0, pageY: 0 });

    function getDisplacement({ nativeEvent }: GestureResponderEvent): { x: number; y: number } {
        const { pageX, pageY } = startRef.current;
        return { x: nativeEvent.pageX - pageX, y: nativeEvent.pageY - pageY };
    }

    return {
        onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
            startRef.current = { pageX, pageY };
            return false;
        },
        onMoveShouldSetResponderCapture(event) {
            const { x, y } = getDisplacement(event);
            return Math.abs(x) > Math.max(CAPTURE_DISTANCE, 2 * Math.abs(y));
        },
        // Returning true stops the enclosing Android scroll view from taking over the gesture.
        onResponderGrant: () => true,
        onResponderTerminationRequest: () => false,
        onResponderRelease(event) {
            const { x } = getDisplacement(event);
            if (Math.abs(x) >= SWIPE_DISTANCE) onSwipe(x < 0 ? 1 : -1);
        },
    };
}

import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/src/theme/tokens";

/** Padding for scrolling content that reaches the bottom edge of the display. */
export function useContentStyle(): ViewStyle {
    const { bottom } = useSafeAreaInsets();
    return { padding: SPACING.screen, paddingBottom: SPACING.screen + bottom };
}

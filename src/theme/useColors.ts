import { useColorScheme } from "react-native";

import { type ColorPalette, DARK_COLORS, LIGHT_COLORS } from "@/src/theme/colors";

export function useColors(): ColorPalette {
    return useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
}

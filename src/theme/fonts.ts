import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import type { FontSource } from "expo-font";

import { FONT_FAMILIES } from "@/src/theme/tokens";

export const FONT_SOURCES: Record<string, FontSource> = {
    [FONT_FAMILIES.medium]: Inter_500Medium,
    [FONT_FAMILIES.bold]: Inter_700Bold,
    [FONT_FAMILIES.heavy]: Inter_800ExtraBold,
    ...MaterialCommunityIcons.font,
};

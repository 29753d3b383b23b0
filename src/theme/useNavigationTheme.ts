import type { Theme } from "@react-navigation/native";

import { DARK_COLORS } from "@/src/theme/colors";
import { FONT_FAMILIES } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

// Each family holds one weight. Another `fontWeight` would make Android use the system font.
const FONTS: Theme["fonts"] = {
    regular: { fontFamily: FONT_FAMILIES.medium, fontWeight: "normal" },
    medium: { fontFamily: FONT_FAMILIES.bold, fontWeight: "normal" },
    bold: { fontFamily: FONT_FAMILIES.heavy, fontWeight: "normal" },
    heavy: { fontFamily: FONT_FAMILIES.heavy, fontWeight: "normal" },
};

export function useNavigationTheme(): Theme {
    const colors = useColors();
    return {
        dark: colors === DARK_COLORS,
        fonts: FONTS,
        colors: {
            primary: colors.accentText,
            background: colors.page,
            card: colors.page,
            text: colors.text,
            border: colors.border,
            notification: colors.destructiveText,
        },
    };
}

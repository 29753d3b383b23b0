import type { TextStyle } from "react-native";

export const SPACING = { screen: 16, section: 12, card: 14, item: 10, text: 2 };

export const RADII = { card: 18, track: 15, control: 12, bar: 6, full: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Percentages of the logo's width, indexed by `ZoneIndex`. */
export const LOGO_BAR_WIDTHS = [100, 79, 58, 37, 16];

export const FONT_FAMILIES = {
    medium: "Inter-Medium",
    bold: "Inter-Bold",
    heavy: "Inter-ExtraBold",
};

export const TEXT_STYLES = {
    caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
    captionStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
    body: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
    label: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 18 },
    heading: { fontFamily: FONT_FAMILIES.heavy, fontSize: 17, lineHeight: 22 },
    title: { fontFamily: FONT_FAMILIES.heavy, fontSize: 24, lineHeight: 30 },
    figure: { fontFamily: FONT_FAMILIES.heavy, fontSize: 32, lineHeight: 38 },
} satisfies Record<string, TextStyle>;

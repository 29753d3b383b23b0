import type { RunCharacter } from "@/src/types/runs.types";
import type { VerdictTone } from "@/src/types/zones.types";

export type Color = `#${string}`;

type FillColors = { fill: Color; text: Color };

export type ColorPalette = {
    page: Color;
    card: Color;
    border: Color;
    text: Color;
    secondaryText: Color;
    accentFill: Color;
    accentText: Color;
    warningText: Color;
    destructiveText: Color;
    /** Text on `accentFill`. */
    inverseText: Color;
    mutedFill: Color;
};

export const LIGHT_COLORS: ColorPalette = {
    page: "#FFFFFF",
    card: "#F9FAFB",
    border: "#E5E7EB",
    text: "#111827",
    secondaryText: "#6B7280",
    accentFill: "#2563EB",
    accentText: "#2563EB",
    warningText: "#B45309",
    destructiveText: "#DC2626",
    inverseText: "#FFFFFF",
    mutedFill: "#CDD0D6",
};

export const DARK_COLORS: ColorPalette = {
    page: "#0A0A0B",
    card: "#121214",
    border: "#232327",
    text: "#F8FAFC",
    secondaryText: "#A1A1AA",
    accentFill: "#2563EB",
    accentText: "#60A5FA",
    warningText: "#FBBF24",
    destructiveText: "#F87171",
    inverseText: "#FFFFFF",
    mutedFill: "#3F3F46",
};

/** Indexed by `ZoneIndex`. */
export const ZONE_COLORS: readonly Color[] = [
    "#3B82F6",
    "#14B8A6",
    "#EAB308",
    "#F97316",
    "#E11D48",
];

export const EASY_COLOR: Color = "#14B8A6";

export const CHARACTER_COLORS: Record<RunCharacter, FillColors> = {
    easy: { fill: EASY_COLOR, text: "#111827" },
    mixed: { fill: "#C4B5FD", text: "#111827" },
    moderate: { fill: "#EAB308", text: "#111827" },
    hard: { fill: "#E11D48", text: "#FFFFFF" },
};

export function getToneColors(tone: VerdictTone, colors: ColorPalette): FillColors {
    if (tone === "neutral") return { fill: colors.border, text: colors.text };
    return { fill: tone === "success" ? "#047857" : "#B45309", text: colors.inverseText };
}

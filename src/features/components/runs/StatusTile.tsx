import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { AppText } from "@/src/features/components/AppText";
import { CHARACTER_COLORS } from "@/src/theme/colors";
import { useColors } from "@/src/theme/useColors";
import type { DayStatus } from "@/src/types/runs.types";
import { RUN_CHARACTERS } from "@/src/utils/runs/runCharacter";

// Diagonals 7 apart that cover the largest calendar cell.
const HATCH_PATH = Array.from({ length: 20 }, (_, index) => `M${index * 7} 0L0 ${index * 7}`).join(
    "",
);

type Props = { status: DayStatus; dayOfMonth?: number; isMuted?: boolean };

/** Draws a status by colour and by pattern: a calendar cell with `dayOfMonth`, else a swatch. */
export function StatusTile({ status, dayOfMonth, isMuted = false }: Props): ReactElement {
    const colors = useColors();
    const characterIndex = RUN_CHARACTERS.findIndex((character) => character === status);
    const { fill, text } =
        characterIndex >= 0
            ? CHARACTER_COLORS[RUN_CHARACTERS[characterIndex]]
            : { fill: undefined, text: isMuted ? colors.secondaryText : colors.text };

    return (
        <View
            style={[
                styles.tile,
                dayOfMonth ? styles.cell : styles.swatch,
                { backgroundColor: fill },
                status === "noZoneData" && { borderWidth: 1.5, borderColor: colors.secondaryText },
                status === "excluded" && { borderWidth: 1, borderColor: colors.mutedFill },
            ]}
        >
            {status === "excluded" && (
                <Svg testID="hatching" width="100%" height="100%" style={StyleSheet.absoluteFill}>
                    <Path d={HATCH_PATH} stroke={colors.mutedFill} strokeWidth={1.5} />
                </Svg>
            )}
            {dayOfMonth ? (
                <AppText variant="label" maxFontSizeMultiplier={1.4} style={{ color: text }}>
                    {dayOfMonth}
                </AppText>
            ) : null}
            <View style={styles.dots}>
                {Array.from({ length: characterIndex + 1 }, (_, index) => (
                    <View key={index} style={[styles.dot, { backgroundColor: text }]} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
    cell: { height: 44, gap: 3, paddingTop: 2, borderRadius: 9 },
    swatch: { width: 32, height: 22, borderRadius: 6 },
    dots: { height: 4, flexDirection: "row", gap: 2 },
    dot: { width: 4, borderRadius: 2 },
});

import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { TextField } from "@/src/features/components/TextField";
import { ZoneSwatch } from "@/src/features/components/zones/ZoneSwatch";
import { SPACING } from "@/src/theme/tokens";
import type { ZoneIndex } from "@/src/types/zones.types";

// In unscaled points.
const MIN_LABEL_WIDTH = 110;
const INPUT_WIDTH = 64;
const UNIT_WIDTH = 33;

export type FieldState = { value: string; error: string | undefined; onChange(text: string): void };

type Props = FieldState & {
    label: string;
    description?: string;
    placeholder?: string;
    unit?: "bpm" | "years";
    zoneIndex?: ZoneIndex;
};

export function NumberField({
    label,
    description,
    placeholder,
    unit = "bpm",
    zoneIndex,
    value,
    error,
    onChange,
}: Props): ReactElement {
    const { fontScale } = useWindowDimensions();
    return (
        <View style={styles.field}>
            <View style={[styles.row, styles.wrapping]}>
                {zoneIndex !== undefined && <ZoneSwatch zoneIndex={zoneIndex} />}
                <View style={[styles.texts, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
                    <AppText aria-hidden variant="label">
                        {label}
                    </AppText>
                    {description ? (
                        <AppText variant="caption" color="secondaryText">
                            {description}
                        </AppText>
                    ) : null}
                </View>
                <View style={styles.row}>
                    <TextField
                        aria-label={`${label}, in ${unit}`}
                        inputMode="numeric"
                        selectTextOnFocus
                        placeholder={placeholder}
                        value={value}
                        onChangeText={onChange}
                        hasError={error !== undefined}
                        style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
                    />
                    <AppText
                        aria-hidden
                        variant="caption"
                        color="secondaryText"
                        style={{ minWidth: UNIT_WIDTH * fontScale }}
                    >
                        {unit}
                    </AppText>
                </View>
            </View>
            {error !== undefined && (
                <AppText role="alert" variant="captionStrong" color="destructiveText">
                    {error}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 4 },
    row: { flexDirection: "row", alignItems: "center", gap: 8 },
    wrapping: { flexWrap: "wrap" },
    texts: { flexGrow: 1, flexShrink: 1, gap: SPACING.text },
    input: { textAlign: "center" },
});

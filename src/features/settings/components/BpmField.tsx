import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { TextField } from "@/src/features/components/TextField";
import { ZoneSwatch } from "@/src/features/components/zones/ZoneSwatch";
import type { ZoneIndex } from "@/src/types/zones.types";

const INPUT_WIDTH = 68;

type Props = {
    label: string;
    zoneIndex?: ZoneIndex;
    value: string;
    error: string | null;
    onChange(text: string): void;
};

export function BpmField({ label, zoneIndex, value, error, onChange }: Props): ReactElement {
    const { fontScale } = useWindowDimensions();
    return (
        <View style={styles.field}>
            <View style={styles.row}>
                {zoneIndex !== undefined && <ZoneSwatch zoneIndex={zoneIndex} />}
                <AppText aria-hidden variant="label" style={styles.label}>
                    {label}
                </AppText>
                <TextField
                    aria-label={label}
                    accessibilityHint="Beats per minute"
                    inputMode="numeric"
                    selectTextOnFocus
                    value={value}
                    onChangeText={onChange}
                    hasError={error !== null}
                    style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
                />
                <AppText aria-hidden variant="caption" color="secondaryText">
                    bpm
                </AppText>
            </View>
            {error !== null && (
                <AppText role="alert" variant="captionStrong" color="destructiveText">
                    {error}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 4 },
    row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
    label: { flexGrow: 1, maxWidth: "100%" },
    input: { textAlign: "center" },
});

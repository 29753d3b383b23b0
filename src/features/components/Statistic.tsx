import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { SPACING } from "@/src/theme/tokens";

/** A labelled value that shares a `CardFooter` with another. */
export function Statistic({ label, value }: { label: string; value: string }): ReactElement {
    return (
        <View accessible aria-label={`${label}: ${value}`} style={styles.statistic}>
            <AppText variant="caption" color="secondaryText">
                {label}
            </AppText>
            <AppText variant="label">{value}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    statistic: { flexGrow: 1, minWidth: "45%", maxWidth: "100%", gap: SPACING.text },
});

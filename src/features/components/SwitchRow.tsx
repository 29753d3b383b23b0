import type { ReactElement } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Touchable } from "@/src/features/components/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

type Props = { label: string; description: string; value: boolean; onChange(value: boolean): void };

/** The whole row is the control, for touch and for screen readers. */
export function SwitchRow({ label, description, value, onChange }: Props): ReactElement {
    const colors = useColors();
    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={value}
            accessibilityHint={description}
            onPress={() => onChange(!value)}
            style={styles.row}
        >
            <View style={styles.texts}>
                <AppText variant="label">{label}</AppText>
                <AppText variant="caption" color="secondaryText">
                    {description}
                </AppText>
            </View>
            <View aria-hidden style={styles.indicator}>
                <Switch
                    value={value}
                    thumbColor={colors.inverseText}
                    trackColor={{ true: colors.accentFill, false: colors.mutedFill }}
                />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: 16, minHeight: MIN_TOUCH_SIZE },
    texts: { flex: 1, gap: SPACING.text },
    indicator: { pointerEvents: "none" },
});

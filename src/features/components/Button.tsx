import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Touchable } from "@/src/features/components/Touchable";
import { MIN_TOUCH_SIZE, RADII } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

const VARIANT_COLORS = {
    primary: { fill: "accentFill", border: "accentFill", text: "inverseText" },
    secondary: { fill: "page", border: "border", text: "accentText" },
    destructive: { fill: "page", border: "border", text: "destructiveText" },
} as const;

type Props = {
    label: string;
    onPress(): void;
    variant?: keyof typeof VARIANT_COLORS;
    disabled?: boolean;
};

export function Button({
    label,
    onPress,
    variant = "primary",
    disabled = false,
}: Props): ReactElement {
    const colors = useColors();
    const { fill, border, text } = VARIANT_COLORS[variant];
    return (
        <Touchable
            onPress={() => onPress()}
            disabled={disabled}
            style={[
                styles.button,
                { backgroundColor: colors[fill], borderColor: colors[border] },
                disabled && styles.disabled,
            ]}
        >
            <AppText variant="label" color={text} align="center">
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: MIN_TOUCH_SIZE,
        justifyContent: "center",
        paddingHorizontal: 16,
        paddingVertical: 10,
        borderWidth: 1,
        borderRadius: RADII.control,
    },
    disabled: { opacity: 0.5 },
});

import { type ReactElement, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADII } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

type Props = TextInputProps & { "aria-label": string; hasError?: boolean };

export function TextField({ hasError = false, style, onBlur, ...inputProps }: Props): ReactElement {
    const colors = useColors();
    const [isFocused, setIsFocused] = useState(false);
    const validBorderColor = isFocused ? colors.accentText : colors.mutedFill;
    const borderColor = hasError ? colors.destructiveText : validBorderColor;
    return (
        <TextInput
            {...inputProps}
            placeholderTextColor={colors.secondaryText}
            onFocus={() => setIsFocused(true)}
            onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
            }}
            style={[
                styles.input,
                { color: colors.text, backgroundColor: colors.page, borderColor },
                style,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: 12,
        paddingVertical: 10,
        borderWidth: 1,
        borderRadius: RADII.control,
        fontFamily: FONT_FAMILIES.medium,
        fontSize: 17,
    },
});

import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorPalette } from "@/src/theme/colors";
import { TEXT_STYLES } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

type Props = TextProps & {
    variant?: keyof typeof TEXT_STYLES;
    color?: keyof ColorPalette;
    align?: "center" | "right";
};

export function AppText({
    variant = "body",
    color = "text",
    align,
    style,
    ...textProps
}: Props): ReactElement {
    const colors = useColors();
    return (
        <Text
            {...textProps}
            style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
        />
    );
}

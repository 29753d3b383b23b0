import type { ReactElement } from "react";
import {
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from "react-native";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A button that dims while pressed. Without `onPress` it is one static accessibility element. */
export function Touchable({ style, ...pressableProps }: Props): ReactElement {
    const isInteractive = Boolean(pressableProps.onPress);
    return (
        <Pressable
            role={isInteractive ? "button" : undefined}
            focusable={isInteractive}
            {...pressableProps}
            style={({ pressed }) => [style, pressed && isInteractive && styles.pressed]}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
});

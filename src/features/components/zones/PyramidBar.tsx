import { type ReactElement, useEffect, useState } from "react";
import { Animated, StyleSheet } from "react-native";

import { RADII } from "@/src/theme/tokens";

type Props = { width: number; color: string; animationMs: number };

export function PyramidBar({ width, color, animationMs }: Props): ReactElement {
    const [animatedWidth] = useState(() => new Animated.Value(width));

    useEffect(() => {
        // The native driver cannot animate layout properties.
        const animation = Animated.timing(animatedWidth, {
            toValue: width,
            duration: animationMs,
            useNativeDriver: false,
        });
        animation.start();
        return () => animation.stop();
    }, [animatedWidth, width, animationMs]);

    return <Animated.View style={[styles.bar, { width: animatedWidth, backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
    bar: { height: 34, borderRadius: RADII.bar },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

type Props = { valuePct: number; color?: string };

/** Decorative: the text next to it states the value. */
export function ProgressBar({ valuePct, color }: Props): ReactElement {
    const colors = useColors();
    const minWidth = valuePct > 0 ? 2 : 0;
    return (
        <View style={[styles.bar, { backgroundColor: colors.border }]}>
            <View
                style={[
                    styles.bar,
                    {
                        width: `${valuePct}%`,
                        minWidth,
                        backgroundColor: color ?? colors.accentText,
                    },
                ]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { height: 10, borderRadius: RADII.full, overflow: "hidden" },
});

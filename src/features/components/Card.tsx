import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { RADII, SPACING } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

type Props = {
    title?: string;
    /** A short value at the end of the title's line. */
    detail?: string;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
};

export function Card({ title, detail, style, children }: Props): ReactElement {
    const colors = useColors();
    return (
        <View
            style={[
                styles.card,
                { backgroundColor: colors.card, borderColor: colors.border },
                style,
            ]}
        >
            {title ? (
                <View style={styles.header}>
                    <AppText variant="heading" role="heading" style={styles.title}>
                        {title}
                    </AppText>
                    {detail ? (
                        <AppText
                            variant="caption"
                            color="secondaryText"
                            maxFontSizeMultiplier={1.1}
                        >
                            {detail}
                        </AppText>
                    ) : null}
                </View>
            ) : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.item, padding: SPACING.card, borderWidth: 1, borderRadius: RADII.card },
    header: { flexDirection: "row", alignItems: "center" },
    title: { flex: 1 },
});

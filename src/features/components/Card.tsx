import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { RADII, SPACING } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

type Props = { title?: string; style?: StyleProp<ViewStyle>; children: ReactNode };

export function Card({ title, style, children }: Props): ReactElement {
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
                <AppText variant="heading" role="heading">
                    {title}
                </AppText>
            ) : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.item, padding: SPACING.card, borderWidth: 1, borderRadius: RADII.card },
});

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Icon } from "@/src/features/components/Icon";
import { Touchable } from "@/src/features/components/Touchable";
import { RADII, SPACING } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

type Props = { title: string; subtitle: string; onPress(): void; children?: ReactNode };

/** A row that opens another screen. `children` trail the text, or wrap under it. */
export function ListRow({ title, subtitle, onPress, children }: Props): ReactElement {
    const colors = useColors();
    return (
        <Touchable
            onPress={onPress}
            style={[styles.row, { backgroundColor: colors.page, borderColor: colors.border }]}
        >
            <View style={styles.content}>
                <View style={styles.texts}>
                    <AppText variant="label">{title}</AppText>
                    <AppText variant="caption" color="secondaryText">
                        {subtitle}
                    </AppText>
                </View>
                {children}
            </View>
            <Icon name="chevron-right" color="secondaryText" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: 4,
        paddingVertical: 9,
        paddingLeft: 12,
        paddingRight: 6,
        borderWidth: 1,
        borderRadius: RADII.control,
    },
    content: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        gap: 4,
    },
    texts: { maxWidth: "100%", gap: SPACING.text },
});

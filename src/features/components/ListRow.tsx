import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Icon } from "@/src/features/components/Icon";
import { Touchable } from "@/src/features/components/Touchable";
import { SPACING } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

type Props = {
    title: string;
    subtitle: string;
    footnote?: string;
    onPress(): void;
    children?: ReactNode;
};

/** A row under a divider. `children` trail the text, or wrap under it. */
export function ListRow({ title, subtitle, footnote, onPress, children }: Props): ReactElement {
    return (
        <Touchable onPress={onPress} style={[styles.row, { borderColor: useColors().border }]}>
            <View style={styles.content}>
                <View style={styles.texts}>
                    <AppText variant="label">{title}</AppText>
                    <AppText variant="caption" color="secondaryText">
                        {subtitle}
                    </AppText>
                </View>
                {children}
                {footnote ? (
                    <AppText variant="caption" numberOfLines={1} style={styles.footnote}>
                        {footnote}
                    </AppText>
                ) : null}
            </View>
            <Icon name="chevron-right" color="secondaryText" />
        </Touchable>
    );
}

/** Holds the rows that end a card, without the card's gaps and bottom padding. */
export function CardRows({ children }: { children: ReactNode }): ReactElement {
    return <View style={styles.cardRows}>{children}</View>;
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: 4,
        paddingVertical: SPACING.item,
        borderTopWidth: 1,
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
    footnote: { width: "100%" },
    cardRows: { marginBottom: -SPACING.item },
});

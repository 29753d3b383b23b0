import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

/** A wrapping row under a divider. */
export function CardFooter({ children }: { children: ReactNode }): ReactElement {
    return <View style={[styles.footer, { borderColor: useColors().border }]}>{children}</View>;
}

const styles = StyleSheet.create({
    footer: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        gap: 6,
        paddingTop: SPACING.item,
        borderTopWidth: 1,
    },
});

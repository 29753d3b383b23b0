import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { SPACING } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

/** A screen without a header or a tab bar. */
export function CenteredScreen({ children }: { children: ReactNode }): ReactElement {
    return (
        <SafeAreaView style={[styles.screen, { backgroundColor: useColors().page }]}>
            <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: {
        flexGrow: 1,
        justifyContent: "center",
        gap: SPACING.screen,
        padding: SPACING.screen,
    },
});

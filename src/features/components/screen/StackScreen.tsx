import { useHeaderHeight } from "@react-navigation/elements";
import type { ReactElement, ReactNode, Ref } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from "react-native";

import { useContentStyle } from "@/src/features/components/screen/useContentStyle";
import { UnsavedChangesBanner } from "@/src/features/components/status/UnsavedChangesBanner";
import { SPACING } from "@/src/theme/tokens";

type Props = { scrollViewRef?: Ref<ScrollView>; children: ReactNode };

/**
 * Scrolling content under a navigation header, with the focused field kept above the keyboard.
 * iOS insets the scroll view itself. An edge-to-edge Android window is not resized, so it is padded.
 */
export function StackScreen({ scrollViewRef, children }: Props): ReactElement {
    return (
        <KeyboardAvoidingView
            enabled={Platform.OS === "android"}
            behavior="padding"
            keyboardVerticalOffset={useHeaderHeight()}
            style={styles.screen}
        >
            <UnsavedChangesBanner />
            <ScrollView
                ref={scrollViewRef}
                automaticallyAdjustKeyboardInsets
                keyboardDismissMode="interactive"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[useContentStyle(), styles.content]}
            >
                {children}
            </ScrollView>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { gap: SPACING.section },
});

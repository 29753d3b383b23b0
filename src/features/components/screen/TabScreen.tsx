import { type ReactElement, type ReactNode, useState } from "react";
import { ActivityIndicator, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/src/features/components/AppText";
import { UnsavedChangesBanner } from "@/src/features/components/status/UnsavedChangesBanner";
import type { ScrollAnchorProps } from "@/src/hooks/useBottomScrollAnchor";
import { useSyncStore } from "@/src/hooks/useStores";
import { SPACING } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

type Props = { title: string; scrollProps?: ScrollAnchorProps; children: ReactNode };

/** A titled, scrolling tab with pull-to-refresh and the sync spinner. */
export function TabScreen({ title, scrollProps, children }: Props): ReactElement {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const isSyncing = useSyncStore((state) => state.isSyncing);
    const refreshRuns = useSyncStore((state) => state.refreshRuns);
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function handleRefresh(): Promise<void> {
        setIsRefreshing(true);
        await refreshRuns();
        setIsRefreshing(false);
    }

    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            <ScrollView
                {...scrollProps}
                contentContainerStyle={styles.content}
                refreshControl={
                    <RefreshControl
                        refreshing={isRefreshing}
                        onRefresh={handleRefresh}
                        tintColor={colors.secondaryText}
                    />
                }
            >
                <View style={styles.header}>
                    <AppText variant="title" role="heading">
                        {title}
                    </AppText>
                    {isSyncing && !isRefreshing && (
                        <ActivityIndicator aria-label="Syncing" color={colors.secondaryText} />
                    )}
                </View>
                <UnsavedChangesBanner />
                {children}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { gap: SPACING.section, padding: SPACING.screen },
    header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});

import { type ReactElement, type ReactNode, useState } from "react";
import { ActivityIndicator, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/src/features/components/AppText";
import { UnsavedChangesBanner } from "@/src/features/components/status/UnsavedChangesBanner";
import type { ScrollAnchorProps } from "@/src/hooks/useBottomScrollAnchor";
import { useSyncStore } from "@/src/hooks/useStores";
import { SPACING } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

type Props = {
    title: string;
    headerControl?: ReactNode;
    scrollProps?: ScrollAnchorProps;
    children: ReactNode;
};

/** A titled, scrolling tab with pull-to-refresh and the sync spinner. */
export function TabScreen({ title, headerControl, scrollProps, children }: Props): ReactElement {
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
            <UnsavedChangesBanner />
            <ScrollView
                {...scrollProps}
                contentContainerStyle={styles.content}
                refreshControl={
                    <RefreshControl
                        refreshing={isRefreshing && isSyncing}
                        onRefresh={handleRefresh}
                        tintColor={colors.secondaryText}
                    />
                }
            >
                <View style={styles.header}>
                    <View style={styles.title}>
                        <AppText variant="title" role="heading">
                            {title}
                        </AppText>
                        <View style={styles.spinner}>
                            {isSyncing && !isRefreshing && (
                                <ActivityIndicator
                                    aria-label="Syncing"
                                    color={colors.secondaryText}
                                />
                            )}
                        </View>
                    </View>
                    <View style={styles.headerControl}>{headerControl}</View>
                </View>
                {children}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { gap: SPACING.section, padding: SPACING.screen, paddingTop: 8 },
    header: { flexDirection: "row", flexWrap: "wrap" },
    title: { flexDirection: "row", alignItems: "center", minHeight: 50 },
    spinner: { width: 28 },
    headerControl: { flexGrow: 1, maxWidth: "100%" },
});

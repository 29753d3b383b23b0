import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RunRow } from "@/src/features/components/runs/RunRow";
import { StatusBadge } from "@/src/features/components/runs/StatusBadge";
import { useContentStyle } from "@/src/features/components/screen/useContentStyle";
import { UnsavedChangesBanner } from "@/src/features/components/status/UnsavedChangesBanner";
import { PeriodOverviewSection } from "@/src/features/periodDetail/sections/PeriodOverviewSection";
import { usePeriodContext } from "@/src/hooks/usePeriodContext";
import { SPACING } from "@/src/theme/tokens";
import type { RootStackParams } from "@/src/types/navigation.types";
import type { RunEntry } from "@/src/types/runs.types";
import { GRANULARITY_LABELS } from "@/src/utils/format/labels";
import { getEntryStatus } from "@/src/utils/runs/dayStatus";
import { listEntries } from "@/src/utils/runs/runQueries";

function renderEntry({ item: entry }: { item: RunEntry }): ReactElement {
    return (
        <View style={styles.item}>
            <RunRow run={entry.run}>
                <StatusBadge status={getEntryStatus(entry)} />
            </RunRow>
        </View>
    );
}

type Props = NativeStackScreenProps<RootStackParams, "PeriodDetail">;

export function getPeriodDetailOptions({ route }: Pick<Props, "route">): { title: string } {
    return { title: GRANULARITY_LABELS[route.params.period.granularity] };
}

export function PeriodDetailScreen({ route }: Props): ReactElement {
    const { period } = route.params;
    const periodContext = usePeriodContext();
    return (
        <FlashList
            data={listEntries(periodContext.runLog, period).reverse()}
            keyExtractor={(entry) => entry.run.id}
            renderItem={renderEntry}
            contentContainerStyle={useContentStyle()}
            ListHeaderComponent={
                <View style={styles.header}>
                    <UnsavedChangesBanner />
                    <PeriodOverviewSection periodContext={periodContext} period={period} />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACING.section },
    item: { paddingTop: 8 },
});

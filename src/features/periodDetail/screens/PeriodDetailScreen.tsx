import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { FlatList } from "react-native";

import { EmptyState } from "@/src/features/components/EmptyState";
import { RunRow } from "@/src/features/components/runs/RunRow";
import { StatusChip } from "@/src/features/components/runs/StatusChip";
import { useContentStyle } from "@/src/features/components/screen/useContentStyle";
import { UnsavedChangesBanner } from "@/src/features/components/status/UnsavedChangesBanner";
import { PeriodOverviewSection } from "@/src/features/periodDetail/sections/PeriodOverviewSection";
import { usePeriodContext } from "@/src/hooks/usePeriodContext";
import type { RootStackParams } from "@/src/types/navigation.types";
import type { RunEntry } from "@/src/types/runs.types";
import { GRANULARITY_LABELS } from "@/src/utils/format/labels";
import { listEntries } from "@/src/utils/runs/runQueries";

function renderEntry({ item: entry }: { item: RunEntry }): ReactElement {
    return (
        <RunRow run={entry.run} note={entry.notes.at(0)?.note}>
            <StatusChip entry={entry} size="small" />
        </RunRow>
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
        <>
            <UnsavedChangesBanner />
            <FlatList
                data={listEntries(periodContext.runLog, period).reverse()}
                keyExtractor={(entry) => entry.run.id}
                renderItem={renderEntry}
                contentContainerStyle={useContentStyle()}
                ListHeaderComponent={
                    <PeriodOverviewSection periodContext={periodContext} period={period} />
                }
                ListEmptyComponent={
                    <EmptyState
                        icon="run"
                        title="Nothing recorded"
                        message="No runs with zone data in this period."
                    />
                }
            />
        </>
    );
}

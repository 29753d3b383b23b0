import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { Button } from "@/src/features/components/Button";
import { Card } from "@/src/features/components/Card";
import { EmptyState } from "@/src/features/components/EmptyState";
import { StackScreen } from "@/src/features/components/screen/StackScreen";
import { UnsavedChangesBanner } from "@/src/features/components/status/UnsavedChangesBanner";
import { SwitchRow } from "@/src/features/components/SwitchRow";
import { NoteSection } from "@/src/features/runDetail/sections/NoteSection";
import { NoZoneDataSection } from "@/src/features/runDetail/sections/NoZoneDataSection";
import { RunSummarySection } from "@/src/features/runDetail/sections/RunSummarySection";
import { RunZonesSection } from "@/src/features/runDetail/sections/RunZonesSection";
import { useRunLog } from "@/src/hooks/useRunLog";
import { useAnnotationsStore } from "@/src/hooks/useStores";
import type { RootStackParams } from "@/src/types/navigation.types";

type Props = NativeStackScreenProps<RootStackParams, "RunDetail">;

export function RunDetailScreen({ route, navigation }: Props): ReactElement {
    const entry = useRunLog().findLast(({ run }) => run.id === route.params.runId);
    const annotateRun = useAnnotationsStore((state) => state.annotateRun);

    if (!entry) {
        return (
            <StackScreen>
                <EmptyState
                    icon="run"
                    title="This run is no longer listed"
                    message="It was deleted from your health data, or another recording of it now counts."
                >
                    <Button label="Go back" onPress={navigation.goBack} />
                </EmptyState>
            </StackScreen>
        );
    }

    const { run } = entry;
    return (
        <StackScreen>
            <RunSummarySection entry={entry} />
            {run.hasZoneData ? <RunZonesSection run={run} /> : <NoZoneDataSection run={run} />}
            <Card>
                <SwitchRow
                    label="Exclude from analysis"
                    description="Leaves this run out of every total and shape."
                    value={entry.excluded}
                    onChange={(excluded) => annotateRun(run, { excluded })}
                />
            </Card>
            <UnsavedChangesBanner />
            <NoteSection
                key={run.id}
                savedNote={entry.note}
                onSave={(note) => annotateRun(run, { note })}
            />
        </StackScreen>
    );
}

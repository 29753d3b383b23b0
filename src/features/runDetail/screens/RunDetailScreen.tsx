import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { Banner } from "@/src/features/components/Banner";
import { Button } from "@/src/features/components/Button";
import { Card } from "@/src/features/components/Card";
import { EmptyState } from "@/src/features/components/EmptyState";
import { StackScreen } from "@/src/features/components/screen/StackScreen";
import { SwitchRow } from "@/src/features/components/SwitchRow";
import { NoteSection } from "@/src/features/runDetail/sections/NoteSection";
import { NoZoneDataSection } from "@/src/features/runDetail/sections/NoZoneDataSection";
import { RunSummarySection } from "@/src/features/runDetail/sections/RunSummarySection";
import { RunZonesSection } from "@/src/features/runDetail/sections/RunZonesSection";
import { TraceSection } from "@/src/features/runDetail/sections/TraceSection";
import { useRunLog } from "@/src/hooks/useRunLog";
import { useAnnotationsStore } from "@/src/hooks/useStores";
import type { RootStackParams } from "@/src/types/navigation.types";
import { hasEnoughHeartRate } from "@/src/utils/heartRate/heartRateTime";

type Props = NativeStackScreenProps<RootStackParams, "RunDetail">;

export function RunDetailScreen({ route, navigation }: Props): ReactElement {
    const { runId } = route.params;
    // A sync can replace the open run with a better duplicate.
    const entry = useRunLog().findLast(
        ({ run, duplicateIds }) => run.id === runId || duplicateIds.includes(runId),
    );
    const setNote = useAnnotationsStore((state) => state.setNote);
    const setExcluded = useAnnotationsStore((state) => state.setExcluded);

    if (!entry) {
        return (
            <StackScreen>
                <EmptyState
                    icon="run"
                    title="This run is no longer listed"
                    message="It was deleted from your health data."
                >
                    <Button label="Go back" onPress={navigation.goBack} />
                </EmptyState>
            </StackScreen>
        );
    }

    const { run } = entry;
    const notes = entry.notes.length > 0 ? entry.notes : [{ ...run, runId: run.id, note: "" }];
    return (
        <StackScreen>
            <RunSummarySection entry={entry} />
            {run.readStatus === "failed" && (
                <Banner
                    icon="sync-alert"
                    tone="warning"
                    title="Couldn’t read this run"
                    message="Each sync tries again. If it keeps failing, exclude it below."
                />
            )}
            {hasEnoughHeartRate(run.heartRate) && <TraceSection run={run} />}
            {run.hasZoneData && <RunZonesSection run={run} />}
            {!run.hasZoneData && run.readStatus !== "failed" && <NoZoneDataSection run={run} />}
            <Card>
                <SwitchRow
                    label="Exclude from analysis"
                    description="Leaves this run out of every total and shape."
                    value={entry.excluded}
                    onChange={(excluded) => setExcluded(run, excluded)}
                />
            </Card>
            {notes.map((annotation, index) => (
                <NoteSection
                    key={annotation.runId}
                    title={notes.length > 1 ? `Note ${index + 1}` : "Note"}
                    savedNote={annotation.note}
                    onSave={(note) => setNote(annotation, note)}
                />
            ))}
        </StackScreen>
    );
}

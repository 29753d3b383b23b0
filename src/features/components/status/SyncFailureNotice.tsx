import type { ReactElement } from "react";

import { Banner } from "@/src/features/components/Banner";
import { Button } from "@/src/features/components/Button";
import { ButtonRow } from "@/src/features/components/ButtonRow";
import { EmptyState } from "@/src/features/components/EmptyState";
import { AccessActions } from "@/src/features/components/status/AccessActions";
import { ACCESS_MESSAGES, FAILURE_MESSAGES } from "@/src/features/components/status/statusMessages";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useRunLog } from "@/src/hooks/useRunLog";
import { useSyncStore } from "@/src/hooks/useStores";
import { formatCount } from "@/src/utils/format/quantities";
import { listUnreadRuns } from "@/src/utils/sync/syncDecisions";

function RetryButton(): ReactElement {
    const isSyncing = useSyncStore((state) => state.isSyncing);
    const refreshRuns = useSyncStore((state) => state.refreshRuns);
    return (
        <Button
            label={isSyncing ? "Syncing…" : "Retry"}
            disabled={isSyncing}
            onPress={refreshRuns}
        />
    );
}

/** Explains a failed sync or missing access: as a banner above stored runs, or else in their place. */
export function SyncFailureNotice(): ReactElement | null {
    const navigation = useAppNavigation();
    const runLog = useRunLog();
    const record = useSyncStore((state) => state.record);
    const failure = useSyncStore((state) => state.failure);
    const hasRuns = runLog.length > 0;
    const Container = hasRuns ? Banner : EmptyState;

    if (failure && failure !== "runReadFailed") {
        return (
            <Container icon="sync-alert" tone="warning" {...FAILURE_MESSAGES[failure]}>
                <RetryButton />
            </Container>
        );
    }
    if (record.healthAccess !== "granted") {
        const { title, message } = ACCESS_MESSAGES[record.healthAccess];
        return (
            <Container
                icon="heart-off-outline"
                tone="warning"
                title={title}
                message={hasRuns ? `Your imported runs are kept. ${message}` : message}
            >
                <AccessActions />
            </Container>
        );
    }

    const unreadRuns = listUnreadRuns(runLog, record);
    const newestUnreadRun = unreadRuns.at(-1);
    if (!newestUnreadRun) return null;
    return (
        <Banner
            icon="sync-alert"
            tone="warning"
            title={`Couldn’t read ${formatCount(unreadRuns.length, "run")}`}
            message="Your totals may be incomplete. If a run keeps failing, you can exclude it."
        >
            <ButtonRow>
                <RetryButton />
                <Button
                    label={unreadRuns.length === 1 ? "Show the run" : "Show the latest"}
                    variant="secondary"
                    onPress={() => navigation.navigate("RunDetail", { runId: newestUnreadRun.id })}
                />
            </ButtonRow>
        </Banner>
    );
}

import type { ReactElement, ReactNode } from "react";

import { EmptyState } from "@/src/features/components/EmptyState";
import { ImportProgress } from "@/src/features/components/status/ImportProgress";
import { SyncFailureNotice } from "@/src/features/components/status/SyncFailureNotice";
import { useRunLog } from "@/src/hooks/useRunLog";
import { useSyncStore } from "@/src/hooks/useStores";

/** Shows the sync state above `children`, or instead of them while no run is stored. */
export function RunDataBoundary({ children }: { children: ReactNode }): ReactElement {
    const hasRuns = useRunLog().length > 0;
    const hasAccess = useSyncStore((state) => state.record.healthAccess) === "granted";
    const hasSynced = useSyncStore((state) => state.record.lastSyncAtMs) !== null;
    const hasFailed = useSyncStore((state) => state.failure !== null);

    if (!hasRuns && (hasFailed || !hasAccess)) return <SyncFailureNotice />;
    if (!hasRuns && !hasSynced) {
        return (
            <EmptyState
                icon="run"
                title="Importing your runs"
                message="The newest come first, so your pyramid appears in a moment."
            >
                <ImportProgress />
            </EmptyState>
        );
    }
    return (
        <>
            <SyncFailureNotice />
            <ImportProgress />
            {children}
        </>
    );
}

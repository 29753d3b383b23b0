import type { ReactElement } from "react";

import { AppText } from "@/src/features/components/AppText";
import { Button } from "@/src/features/components/Button";
import { Card } from "@/src/features/components/Card";
import { ImportProgress } from "@/src/features/components/status/ImportProgress";
import { SyncFailureNotice } from "@/src/features/components/status/SyncFailureNotice";
import { useSyncStore } from "@/src/hooks/useStores";
import { useDateFormatter } from "@/src/hooks/useSystem";

export function HealthDataSection(): ReactElement {
    const formatDate = useDateFormatter();
    const lastSyncAtMs = useSyncStore((state) => state.record.lastSyncAtMs);
    const hasAccess = useSyncStore((state) => state.record.healthAccess) === "granted";
    const isSyncing = useSyncStore((state) => state.isSyncing);
    const reimportRuns = useSyncStore((state) => state.reimportRuns);

    return (
        <Card title="Health data">
            <AppText>
                {lastSyncAtMs === null
                    ? "Not synced yet"
                    : `Last synced ${formatDate(lastSyncAtMs, "dayMonthYear")} at ${formatDate(lastSyncAtMs, "time")}`}
            </AppText>
            <SyncFailureNotice layout="banner" />
            <Button
                label="Re-import all runs"
                variant="secondary"
                disabled={isSyncing || !hasAccess}
                onPress={reimportRuns}
            />
            <ImportProgress />
            <AppText variant="caption" color="secondaryText">
                Reads every run again. Your notes and exclusions are kept.
            </AppText>
        </Card>
    );
}

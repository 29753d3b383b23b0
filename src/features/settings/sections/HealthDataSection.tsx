import type { ReactElement } from "react";

import { AppText } from "@/src/features/components/AppText";
import { Button } from "@/src/features/components/Button";
import { Card } from "@/src/features/components/Card";
import { HistoryLimitNotice } from "@/src/features/components/status/HistoryLimitNotice";
import { ImportProgress } from "@/src/features/components/status/ImportProgress";
import { SyncFailureNotice } from "@/src/features/components/status/SyncFailureNotice";
import { useSyncStore } from "@/src/hooks/useStores";
import { useDateFormatter } from "@/src/hooks/useSystem";
import { formatCount } from "@/src/utils/format/quantities";

export function HealthDataSection(): ReactElement {
    const formatDate = useDateFormatter();
    const { lastSyncAtMs, healthAccess, isReimportPending } = useSyncStore((state) => state.record);
    const isReimporting = useSyncStore((state) => state.isSyncing) && isReimportPending;
    const errorMessage = useSyncStore((state) => state.errorMessage);
    const reimportedRunCount = useSyncStore((state) => state.reimportedRunCount);
    const reimportRuns = useSyncStore((state) => state.reimportRuns);

    return (
        <>
            <Card title="Health data">
                <AppText>
                    {lastSyncAtMs === null
                        ? "Not synced yet"
                        : `Last synced ${formatDate(lastSyncAtMs, "dayMonthYear")} at ${formatDate(lastSyncAtMs, "time")}`}
                </AppText>
                {errorMessage !== null && (
                    <AppText selectable variant="caption" color="secondaryText">
                        Last error: {errorMessage}
                    </AppText>
                )}
                <Button
                    label={isReimporting ? "Re-importing…" : "Re-import all runs"}
                    variant="secondary"
                    disabled={isReimporting || healthAccess !== "granted"}
                    onPress={reimportRuns}
                />
                <ImportProgress />
                {reimportedRunCount !== null && (
                    <AppText aria-live="polite" variant="label">
                        Re-import finished: {formatCount(reimportedRunCount, "run")} read.
                    </AppText>
                )}
                <AppText variant="caption" color="secondaryText">
                    Reads every run again. Your notes and exclusions are kept.
                </AppText>
            </Card>
            <SyncFailureNotice />
            <HistoryLimitNotice />
        </>
    );
}

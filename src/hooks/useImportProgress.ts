import { useEffect } from "react";

import { useSyncStore } from "@/src/hooks/useStores";
import { useAppContext } from "@/src/providers/AppProvider";
import type { SyncProgress, SyncStatus } from "@/src/types/sync.types";

// A smaller import ends too soon to read, and its progress bar would only shift the screen.
const MIN_LONG_IMPORT_COUNT = 40;

function selectLongImportProgress({ progress }: SyncStatus): SyncProgress | null {
    return progress && progress.totalCount >= MIN_LONG_IMPORT_COUNT ? progress : null;
}

/** Returns `null` unless a long import is running. */
export function useImportProgress(): SyncProgress | null {
    return useSyncStore(selectLongImportProgress);
}

/** Keeps the screen on during a long import, because locking it cancels the sync. */
export function useImportWakeLock(): void {
    const { systemActions, reporter } = useAppContext();
    const isImporting = useSyncStore((state) => selectLongImportProgress(state) !== null);

    useEffect(() => {
        if (!isImporting) return;
        systemActions.setKeepAwake(true).catch(reporter.reportError);
        return () => void systemActions.setKeepAwake(false).catch(reporter.reportError);
    }, [isImporting, systemActions, reporter]);
}

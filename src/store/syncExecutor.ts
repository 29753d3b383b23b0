import { isSameDay } from "date-fns/isSameDay";

import { type SyncResult, syncRuns } from "@/src/services/sync/sync.service";
import type { SyncContext } from "@/src/services/sync/sync.types";
import { SyncError } from "@/src/services/sync/syncError";
import type { RunsStore } from "@/src/store/runs.store";
import type { WritesStore } from "@/src/store/writes.store";
import type { DiagnosticsReporter } from "@/src/types/diagnostics.types";
import type { HealthSource } from "@/src/types/health.types";
import type { RunLog } from "@/src/types/runs.types";
import type { SyncFailure, SyncRecord, SyncStatus } from "@/src/types/sync.types";
import { isReadable, listUnreadRuns } from "@/src/utils/sync/syncDecisions";

export type SyncEnvironment = {
    healthSource: HealthSource;
    reporter: DiagnosticsReporter;
    runsStore: RunsStore;
    writesStore: WritesStore;
    getRunLog(): RunLog;
    getStatus(): SyncStatus;
    setStatus(changes: Partial<SyncStatus>): void;
    updateRecord(changes: Partial<SyncRecord>): Promise<void>;
};

function createContext(environment: SyncEnvironment, signal: AbortSignal): SyncContext {
    const { setStatus, updateRecord } = environment;
    const { runs, saveRuns, removeRuns } = environment.runsStore.getState();
    const { record, pendingRefreshCount } = environment.getStatus();
    const startedAtMs = Date.now();

    async function writeUnlessCancelled(write: () => Promise<void>): Promise<void> {
        try {
            await environment.writesStore.getState().enqueueWrite(async () => {
                if (!signal.aborted) await write();
            });
        } catch (error) {
            throw new SyncError("storageFailed", error);
        }
    }

    return {
        healthSource: environment.healthSource,
        signal,
        record,
        startedAtMs,
        storedRuns: new Map(runs.map((run) => [run.id, run])),
        checksForLateData:
            pendingRefreshCount > 0 || !isSameDay(record.lastSyncAtMs ?? 0, startedAtMs),
        saveRuns: (changedRuns) => writeUnlessCancelled(() => saveRuns(changedRuns)),
        removeRuns: (runIds) => writeUnlessCancelled(() => removeRuns(runIds)),
        saveAccess({ status, canRequestAccess, readableSinceMs }) {
            setStatus({ canRequestAccess });
            const current = environment.getStatus().record;
            if (status === current.healthAccess && readableSinceMs === current.readableSinceMs)
                return;
            void updateRecord({ healthAccess: status, readableSinceMs });
        },
        saveListingTime: () => void updateRecord({ lastListingAtMs: startedAtMs }),
        setProgress: (progress) => setStatus({ progress }),
        reportError: environment.reporter.reportError,
    };
}

function recordSuccess(environment: SyncEnvironment, context: SyncContext): Promise<void> {
    const { record } = environment.getStatus();
    // A re-import that was requested during this sync stays pending for the next one.
    const isReimportPending = record.importGeneration !== context.record.importGeneration;
    if (record.isReimportPending && !isReimportPending) {
        const readEntries = environment.getRunLog().filter(({ run }) => isReadable(run, record));
        environment.setStatus({ reimportedRunCount: readEntries.length });
    }
    return environment.updateRecord({ lastSyncAtMs: context.startedAtMs, isReimportPending });
}

function getFailure(
    environment: SyncEnvironment,
    outcome: SyncResult["outcome"],
): SyncFailure | null {
    if (outcome === "noAccess" || outcome === "cancelled") return null;
    if (outcome !== "completed") return outcome;
    const unreadRuns = listUnreadRuns(environment.getRunLog(), environment.getStatus().record);
    return unreadRuns.length > 0 ? "runReadFailed" : null;
}

/** Runs one sync and records its result. After `signal` aborts, it changes no state. */
export async function executeSync(
    environment: SyncEnvironment,
    signal: AbortSignal,
): Promise<void> {
    // A cancelled sync can have a write in progress, whose runs this one must see.
    await environment.writesStore.getState().flushPendingWrites();
    if (signal.aborted) return;

    const handledRefreshCount = environment.getStatus().pendingRefreshCount;
    const timerStartMs = performance.now();
    const context = createContext(environment, signal);
    const { outcome, error } = await syncRuns(context);
    if (signal.aborted) return;

    const failure = getFailure(environment, outcome);
    environment.setStatus({
        failure,
        errorMessage: failure && (error?.message ?? null),
        pendingRefreshCount: environment.getStatus().pendingRefreshCount - handledRefreshCount,
    });
    environment.reporter.reportTiming("sync", Math.round(performance.now() - timerStartMs));
    if (outcome === "completed" && !failure) await recordSuccess(environment, context);
}

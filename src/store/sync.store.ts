import { createStore, type StoreApi } from "zustand/vanilla";

import { syncRuns } from "@/src/services/sync/sync.service";
import type { SyncContext } from "@/src/services/sync/sync.types";
import { SyncError } from "@/src/services/sync/syncError";
import type { RunsStore } from "@/src/store/runs.store";
import type { SettingsStore } from "@/src/store/settings.store";
import type { WritesStore } from "@/src/store/writes.store";
import type { AppDependencies } from "@/src/types/dependencies.types";
import type { DiagnosticsReporter } from "@/src/types/diagnostics.types";
import type { SyncFailure, SyncProgress, SyncRecord } from "@/src/types/sync.types";

type SyncState = {
    record: SyncRecord;
    isSyncing: boolean;
    progress: SyncProgress | null;
    failure: SyncFailure | null;
    canRequestAccess: boolean;
    /** Starts a sync, or joins the running one. */
    startSync(): Promise<void>;
    /** Shows the permission prompt, completes onboarding and syncs. */
    connectHealthData(): Promise<void>;
    reimportRuns(): Promise<void>;
    /** The cancelled sync makes no further write or state change. */
    cancelSync(): void;
};

export type SyncStore = StoreApi<SyncState>;

const IDLE_STATE = { isSyncing: false, progress: null, failure: null };

type Stores = {
    writesStore: WritesStore;
    settingsStore: SettingsStore;
    runsStore: RunsStore;
    reporter: DiagnosticsReporter;
};

export function createSyncStore(
    { healthSource, storage }: AppDependencies,
    { writesStore, settingsStore, runsStore, reporter }: Stores,
): SyncStore {
    const { enqueueWrite } = writesStore.getState();
    const { updateSettings } = settingsStore.getState();
    let activeSync: { completion: Promise<void>; controller: AbortController } | null = null;

    return createStore<SyncState>((set, get) => {
        function updateRecord(changes: Partial<SyncRecord>): Promise<void> {
            const record = { ...get().record, ...changes };
            set({ record });
            return writesStore
                .getState()
                .persistRecord("sync", () => storage.saveSyncRecord(record));
        }

        function createContext(signal: AbortSignal): SyncContext {
            const { runs, saveRuns, removeRuns } = runsStore.getState();

            async function writeUnlessCancelled(write: () => Promise<void>): Promise<void> {
                try {
                    await enqueueWrite(async () => {
                        if (!signal.aborted) await write();
                    });
                } catch (error) {
                    throw new SyncError("storageFailed", error);
                }
            }

            return {
                healthSource,
                signal,
                record: get().record,
                cachedRuns: new Map(runs.map((run) => [run.id, run])),
                saveRuns: (updates) => writeUnlessCancelled(() => saveRuns(updates)),
                removeRuns: (runIds) => writeUnlessCancelled(() => removeRuns(runIds)),
                onProgress: (progress) => set({ progress }),
                onAccess({ status, canRequestAccess }) {
                    if (signal.aborted) return;
                    set({ canRequestAccess });
                    if (status !== get().record.healthAccess) {
                        void updateRecord({ healthAccess: status });
                    }
                },
            };
        }

        function recordSuccess(startedAtMs: number, recordAtStart: SyncRecord): Promise<void> {
            // A re-import requested during this sync stays pending for the next one.
            return updateRecord({
                lastSyncAtMs: startedAtMs,
                isReimportPending: get().record.importGeneration !== recordAtStart.importGeneration,
            });
        }

        async function executeSync(signal: AbortSignal): Promise<void> {
            const startedAtMs = Date.now();
            const context = createContext(signal);
            set({ ...IDLE_STATE, isSyncing: true });

            const outcome = await syncRuns(context);
            if (signal.aborted) return;
            if (outcome === "success") await recordSuccess(startedAtMs, context.record);
            if (signal.aborted) return;

            activeSync = null;
            const hasFailed = outcome !== "success" && outcome !== "noAccess";
            set({ ...IDLE_STATE, failure: hasFailed ? outcome : null });
            reporter.reportTiming("sync", Date.now() - startedAtMs);
        }

        /** Applies `changes`, then starts a sync that sees them, after any running one. */
        async function syncWithRecord(changes: Partial<SyncRecord>): Promise<void> {
            void updateRecord(changes);
            if (activeSync) await activeSync.completion;
            await get().startSync();
        }

        return {
            ...IDLE_STATE,
            canRequestAccess: false,
            record: {
                healthAccess: "unknown",
                readableSinceMs: null,
                lastSyncAtMs: null,
                lastListingAtMs: null,
                importGeneration: 1,
                isReimportPending: false,
            },
            async startSync() {
                if (!settingsStore.getState().settings.onboardingDone) return;
                if (!activeSync) {
                    const controller = new AbortController();
                    activeSync = { controller, completion: executeSync(controller.signal) };
                }
                await activeSync.completion;
            },
            async connectHealthData() {
                // After a failed prompt, the sync reads the actual status and reports any failure.
                const healthAccess = await healthSource
                    .requestAccess()
                    .catch(() => get().record.healthAccess);
                void updateSettings({ onboardingDone: true });
                await syncWithRecord({ healthAccess });
            },
            reimportRuns() {
                return syncWithRecord({
                    isReimportPending: true,
                    importGeneration: get().record.importGeneration + 1,
                });
            },
            cancelSync() {
                activeSync?.controller.abort();
                activeSync = null;
                set(IDLE_STATE);
            },
        };
    });
}

import { createStore, type StoreApi } from "zustand/vanilla";

import { createSyncScheduler } from "@/src/services/sync/syncScheduler";
import type { SettingsStore } from "@/src/store/settings.store";
import { executeSync, type SyncEnvironment } from "@/src/store/syncExecutor";
import type { AppDependencies } from "@/src/types/dependencies.types";
import type { SyncRecord, SyncStatus } from "@/src/types/sync.types";

type SyncState = SyncStatus & {
    /** Starts a sync, or one more after the running one. Does nothing in the background. */
    startSync(): Promise<void>;
    /** The sync that the runner asks for. It also checks incomplete runs for late data. */
    refreshRuns(): Promise<void>;
    reimportRuns(): Promise<void>;
    /** Shows the permission prompt, completes onboarding and syncs. */
    connectHealthData(): Promise<void>;
    /** Health Connect reads empty in the background, so `false` cancels the sync. `true` starts one. */
    setAppActive(isActive: boolean): Promise<void>;
    /** Cancels the sync and restores the initial state, without writing it. */
    resetSync(): void;
};

export type SyncStore = StoreApi<SyncState>;

type Stores = Pick<SyncEnvironment, "reporter" | "runsStore" | "writesStore" | "getRunLog"> & {
    settingsStore: SettingsStore;
};

const INITIAL_STATUS: SyncStatus = {
    record: {
        healthAccess: "unknown",
        readableSinceMs: null,
        lastSyncAtMs: null,
        lastListingAtMs: null,
        importGeneration: 1,
        isReimportPending: false,
    },
    isSyncing: false,
    progress: null,
    failure: null,
    errorMessage: null,
    canRequestAccess: false,
    pendingRefreshCount: 0,
    reimportedRunCount: null,
};

export function createSyncStore(
    { healthSource, storage }: AppDependencies,
    stores: Stores,
): SyncStore {
    const { settingsStore, writesStore, reporter } = stores;
    let isAppActive = true;

    return createStore<SyncState>((set, get) => {
        function updateRecord(changes: Partial<SyncRecord>): Promise<void> {
            const record = { ...get().record, ...changes };
            set({ record });
            return writesStore
                .getState()
                .persistRecord("sync", () => storage.saveSyncRecord(record));
        }

        const environment = {
            ...stores,
            healthSource,
            updateRecord,
            getStatus: get,
            setStatus: set,
        };
        const scheduler = createSyncScheduler(
            (signal) => executeSync(environment, signal),
            (isSyncing) => set({ isSyncing, progress: null }),
        );

        return {
            ...INITIAL_STATUS,
            async startSync() {
                const { onboardingDone } = settingsStore.getState().settings;
                if (isAppActive && onboardingDone) await scheduler.requestSync();
            },
            refreshRuns() {
                set({ pendingRefreshCount: get().pendingRefreshCount + 1 });
                return get().startSync();
            },
            reimportRuns() {
                set({ reimportedRunCount: null });
                void updateRecord({
                    importGeneration: get().record.importGeneration + 1,
                    isReimportPending: true,
                });
                return get().startSync();
            },
            async connectHealthData() {
                try {
                    void updateRecord({ healthAccess: await healthSource.requestAccess() });
                } catch (error) {
                    // The sync then reads the actual status.
                    reporter.reportError(error);
                }
                await settingsStore.getState().updateSettings({ onboardingDone: true });
                await get().refreshRuns();
            },
            async setAppActive(isActive) {
                isAppActive = isActive;
                if (isActive) await get().startSync();
                else scheduler.cancelSync();
            },
            resetSync() {
                scheduler.cancelSync();
                set(INITIAL_STATUS);
            },
        };
    });
}

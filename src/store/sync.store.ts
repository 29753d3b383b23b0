import { createStore, type StoreApi } from "zustand/vanilla";

import { syncRuns } from "@/src/services/sync/sync.service";
import type { SyncContext } from "@/src/services/sync/sync.types";
import { SyncError } from "@/src/services/sync/syncError";
import type { DataStores } from "@/src/store/dataStores";
import type { DiagnosticsReporter } from "@/src/types/diagnostics.types";
import type { HealthSource } from "@/src/types/health.types";
import type { Settings } from "@/src/types/settings.types";
import type { SyncFailure, SyncProgress } from "@/src/types/sync.types";

type SyncState = {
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

export function createSyncStore(
    healthSource: HealthSource,
    reporter: DiagnosticsReporter,
    { writesStore, settingsStore, runsStore, getSettings, reconcileFallbackZones }: DataStores,
): SyncStore {
    const { enqueueWrite } = writesStore.getState();
    const { updateSettings } = settingsStore.getState();
    let activeSync: { completion: Promise<void>; controller: AbortController } | null = null;

    return createStore<SyncState>((set, get) => {
        function createContext(signal: AbortSignal): SyncContext {
            const { runs, saveRuns, removeRuns } = runsStore.getState();

            async function writeUnlessCancelled(write: () => Promise<void>): Promise<void> {
                try {
                    await enqueueWrite(async () => {
                        if (!signal.aborted) await write();
                    });
                } catch (error) {
                    throw new SyncError("storage", error);
                }
            }

            return {
                healthSource,
                signal,
                settings: getSettings(),
                cachedRuns: new Map(runs.map((run) => [run.id, run])),
                saveRuns: (updates) => writeUnlessCancelled(() => saveRuns(updates)),
                removeRuns: (runIds) => writeUnlessCancelled(() => removeRuns(runIds)),
                onProgress: (progress) => set({ progress }),
                onAccess({ status, canRequestAccess }) {
                    if (signal.aborted) return;
                    set({ canRequestAccess });
                    if (status !== getSettings().healthAccess) {
                        void updateSettings({ healthAccess: status });
                    }
                },
            };
        }

        function recordSuccess(startedAtMs: number, settingsAtStart: Settings): Promise<void> {
            // A re-import requested during this sync stays pending for the next one.
            const { reimportRequestedAtMs } = getSettings();
            const isReimportDone = reimportRequestedAtMs === settingsAtStart.reimportRequestedAtMs;
            return updateSettings({
                lastSyncAtMs: startedAtMs,
                reimportRequestedAtMs: isReimportDone ? null : reimportRequestedAtMs,
            });
        }

        async function executeSync(signal: AbortSignal): Promise<void> {
            const startedAtMs = Date.now();
            const context = createContext(signal);
            set({ ...IDLE_STATE, isSyncing: true });

            const outcome = await syncRuns(context);
            if (signal.aborted) return;
            if (outcome === "success") await recordSuccess(startedAtMs, context.settings);
            await reconcileFallbackZones();
            if (signal.aborted) return;

            activeSync = null;
            const hasFailed = outcome !== "success" && outcome !== "noAccess";
            set({ ...IDLE_STATE, failure: hasFailed ? outcome : null });
            reporter.reportTiming("sync", Date.now() - startedAtMs);
        }

        /** Applies `changes`, then starts a sync that sees them, after any running one. */
        async function syncWithSettings(changes: Partial<Settings>): Promise<void> {
            void updateSettings(changes);
            if (activeSync) await activeSync.completion;
            await get().startSync();
        }

        return {
            ...IDLE_STATE,
            canRequestAccess: false,
            async startSync() {
                if (!getSettings().onboardingDone) return;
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
                    .catch(() => getSettings().healthAccess);
                await syncWithSettings({ healthAccess, onboardingDone: true });
            },
            reimportRuns() {
                return syncWithSettings({ reimportRequestedAtMs: Date.now() });
            },
            cancelSync() {
                activeSync?.controller.abort();
                activeSync = null;
                set(IDLE_STATE);
            },
        };
    });
}

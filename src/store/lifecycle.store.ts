import { createStore, type StoreApi } from "zustand/vanilla";

import { NewerFormatError } from "@/src/services/storage/storage.service";
import type { DataStores } from "@/src/store/dataStores";
import type { SelectionStore } from "@/src/store/selection.store";
import type { SyncStore } from "@/src/store/sync.store";
import type { AppDependencies } from "@/src/types/dependencies.types";
import type { LaunchFailure, StoredData } from "@/src/types/storage.types";
import { compareByStart } from "@/src/utils/periods/intervals";

type LifecycleState = {
    launchStatus: "loading" | "ready" | LaunchFailure;
    loadData(): Promise<void>;
    /** Rejects, and keeps the state, if the widget snapshot or storage cannot be cleared. */
    deleteAllData(): Promise<void>;
};

export type LifecycleStore = StoreApi<LifecycleState>;

export function createLifecycleStore(
    { storage, widgetBridge }: AppDependencies,
    stores: DataStores & { selectionStore: SelectionStore; syncStore: SyncStore },
): LifecycleStore {
    const defaultSettings = stores.settingsStore.getInitialState().settings;

    function replaceData({ settings, runs, annotations }: StoredData): void {
        stores.settingsStore.setState({ settings });
        stores.runsStore.setState({ runs: runs.sort(compareByStart) });
        stores.annotationsStore.setState({
            annotations: new Map(annotations.map((annotation) => [annotation.runId, annotation])),
        });
    }

    return createStore<LifecycleState>((set) => ({
        launchStatus: "loading",
        async loadData() {
            set({ launchStatus: "loading" });
            try {
                replaceData(await storage.loadData(defaultSettings));
            } catch (error) {
                const isNewer = error instanceof NewerFormatError;
                set({ launchStatus: isNewer ? "newerFormat" : "unreadableStorage" });
                return;
            }
            await stores.reconcileFallbackZones();
            set({ launchStatus: "ready" });
        },
        deleteAllData() {
            const { enqueueWrite, discardPendingWrites } = stores.writesStore.getState();
            // Writes queued behind this one find their sync cancelled or their record discarded.
            return enqueueWrite(async () => {
                await widgetBridge.clearSnapshot();
                await storage.clearData();
                discardPendingWrites();
                stores.syncStore.getState().cancelSync();
                replaceData({ settings: defaultSettings, runs: [], annotations: [] });
                stores.selectionStore.getState().selectCurrentWeek();
            });
        },
    }));
}

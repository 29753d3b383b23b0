import { createStore, type StoreApi } from "zustand/vanilla";

import { NewerFormatError } from "@/src/services/storage/storage.service";
import type { AnnotationsStore } from "@/src/store/annotations.store";
import type { RunsStore } from "@/src/store/runs.store";
import type { SelectionStore } from "@/src/store/selection.store";
import type { SettingsStore } from "@/src/store/settings.store";
import type { SyncStore } from "@/src/store/sync.store";
import type { WritesStore } from "@/src/store/writes.store";
import type { AppDependencies } from "@/src/types/dependencies.types";
import type { DiagnosticsReporter } from "@/src/types/diagnostics.types";
import type { LaunchFailure, StoredData } from "@/src/types/storage.types";
import { compareByStart } from "@/src/utils/periods/intervals";

type LifecycleState = {
    launchStatus: "loading" | "ready" | LaunchFailure;
    loadData(): Promise<void>;
    /** Resolves false, and keeps the state, if storage cannot be cleared. */
    deleteAllData(): Promise<boolean>;
};

export type LifecycleStore = StoreApi<LifecycleState>;

type Stores = {
    writesStore: WritesStore;
    settingsStore: SettingsStore;
    runsStore: RunsStore;
    annotationsStore: AnnotationsStore;
    selectionStore: SelectionStore;
    syncStore: SyncStore;
    reporter: DiagnosticsReporter;
};

export function createLifecycleStore(
    { storage, widgetBridge }: AppDependencies,
    stores: Stores,
): LifecycleStore {
    const { reportError } = stores.reporter;
    const defaultData: StoredData = {
        settings: stores.settingsStore.getInitialState().settings,
        syncRecord: stores.syncStore.getInitialState().record,
        runs: [],
        annotations: [],
    };

    function replaceData({ settings, syncRecord, runs, annotations }: StoredData): void {
        stores.settingsStore.setState({ settings });
        stores.syncStore.setState({ record: syncRecord });
        stores.runsStore.setState({ runs: runs.sort(compareByStart) });
        stores.annotationsStore.setState({
            annotations: new Map(annotations.map((annotation) => [annotation.runId, annotation])),
        });
    }

    /** Writes that are queued behind this one find their sync cancelled or their record discarded. */
    async function clearData(): Promise<void> {
        await storage.clearData();
        stores.writesStore.getState().discardPendingWrites();
        stores.syncStore.getState().resetSync();
        replaceData(defaultData);
        stores.selectionStore.getState().selectCurrentWeek();
        await widgetBridge.clearSnapshot().catch(reportError);
    }

    return createStore<LifecycleState>((set) => ({
        launchStatus: "loading",
        async loadData() {
            set({ launchStatus: "loading" });
            try {
                const { data, errors } = await storage.loadData(defaultData);
                replaceData(data);
                errors.forEach(reportError);
                set({ launchStatus: "ready" });
            } catch (error) {
                reportError(error);
                const isNewer = error instanceof NewerFormatError;
                set({ launchStatus: isNewer ? "newerFormat" : "unreadableStorage" });
            }
        },
        async deleteAllData() {
            try {
                await stores.writesStore.getState().enqueueWrite(clearData);
                return true;
            } catch (error) {
                reportError(error);
                return false;
            }
        },
    }));
}

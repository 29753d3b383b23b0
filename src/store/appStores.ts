import { createDiagnosticsReporter } from "@/src/services/diagnostics/diagnosticsReporter.service";
import { createDataStores, type DataStores } from "@/src/store/dataStores";
import { createLifecycleStore, type LifecycleStore } from "@/src/store/lifecycle.store";
import { createSelectionStore, type SelectionStore } from "@/src/store/selection.store";
import { createSyncStore, type SyncStore } from "@/src/store/sync.store";
import { startWidgetPublisher } from "@/src/store/widgetPublisher";
import type { AppDependencies } from "@/src/types/dependencies.types";
import type { DiagnosticsReporter } from "@/src/types/diagnostics.types";

export type AppStores = DataStores & {
    selectionStore: SelectionStore;
    syncStore: SyncStore;
    lifecycleStore: LifecycleStore;
    reporter: DiagnosticsReporter;
};

export function createAppStores(dependencies: AppDependencies): AppStores {
    const dataStores = createDataStores(dependencies);
    const reporter = createDiagnosticsReporter(
        dependencies.diagnostics,
        () => dataStores.getSettings().diagnosticsEnabled,
    );
    const selectionStore = createSelectionStore(dataStores);
    const syncStore = createSyncStore(dependencies.healthSource, reporter, dataStores);
    const lifecycleStore = createLifecycleStore(dependencies, {
        ...dataStores,
        selectionStore,
        syncStore,
    });

    const stores = { ...dataStores, selectionStore, syncStore, lifecycleStore, reporter };
    startWidgetPublisher(dependencies.widgetBridge, stores);
    return stores;
}

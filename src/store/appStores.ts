import { createDiagnosticsReporter } from "@/src/services/diagnostics/diagnosticsReporter.service";
import { type AnnotationsStore, createAnnotationsStore } from "@/src/store/annotations.store";
import { createLifecycleStore, type LifecycleStore } from "@/src/store/lifecycle.store";
import { createRunLogSelector, type RunLogSelector } from "@/src/store/runLogSelector";
import { createRunsStore, type RunsStore } from "@/src/store/runs.store";
import { createSelectionStore, type SelectionStore } from "@/src/store/selection.store";
import { createSettingsStore, type SettingsStore } from "@/src/store/settings.store";
import { createSyncStore, type SyncStore } from "@/src/store/sync.store";
import { startWidgetPublisher } from "@/src/store/widgetPublisher";
import { createWritesStore, type WritesStore } from "@/src/store/writes.store";
import type { AppDependencies } from "@/src/types/dependencies.types";
import type { DiagnosticsReporter } from "@/src/types/diagnostics.types";
import type { Settings } from "@/src/types/settings.types";

export type AppStores = RunLogSelector & {
    writesStore: WritesStore;
    settingsStore: SettingsStore;
    runsStore: RunsStore;
    annotationsStore: AnnotationsStore;
    selectionStore: SelectionStore;
    syncStore: SyncStore;
    lifecycleStore: LifecycleStore;
    reporter: DiagnosticsReporter;
    getSettings(): Settings;
};

export function createAppStores(dependencies: AppDependencies): AppStores {
    const { storage, region, diagnostics, widgetBridge } = dependencies;
    const getSettings = (): Settings => settingsStore.getState().settings;
    const reporter = createDiagnosticsReporter(diagnostics, () => getSettings().diagnosticsEnabled);

    const writesStore = createWritesStore(reporter);
    const settingsStore = createSettingsStore(storage, region, writesStore);
    const runLogInputs = {
        settingsStore,
        runsStore: createRunsStore(storage),
        annotationsStore: createAnnotationsStore(storage, writesStore),
        selectionStore: createSelectionStore(settingsStore),
    };
    const dataStores = {
        ...runLogInputs,
        ...createRunLogSelector(runLogInputs),
        writesStore,
        reporter,
        getSettings,
    };
    const syncStore = createSyncStore(dependencies, dataStores);
    const lifecycleStore = createLifecycleStore(dependencies, { ...dataStores, syncStore });

    const stores = { ...dataStores, syncStore, lifecycleStore };
    startWidgetPublisher(widgetBridge, stores);
    return stores;
}

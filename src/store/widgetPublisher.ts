import type { StoreApi } from "zustand/vanilla";

import type { AppStores } from "@/src/store/appStores";
import type { WidgetBridge } from "@/src/types/widgets.types";
import { buildWidgetSnapshot } from "@/src/utils/widgets/widgetSnapshot";

/** Rewrites the widget snapshot after every sync and whenever one of its inputs changes. */
export function startWidgetPublisher(widgetBridge: WidgetBridge, stores: AppStores): void {
    function publishSnapshot(): void {
        if (stores.lifecycleStore.getState().launchStatus !== "ready") return;
        const { enqueueWrite } = stores.writesStore.getState();
        enqueueWrite(async () => {
            const settings = stores.getSettings();
            if (!settings.onboardingDone) return;
            const snapshot = buildWidgetSnapshot(stores.getRunLog(), settings, Date.now());
            await widgetBridge.publishSnapshot(snapshot);
        }).catch(() => {
            // The previous snapshot stays until it expires or the next change replaces it.
        });
    }

    function publishOnChange<State>(
        store: StoreApi<State>,
        select: (state: State) => unknown,
    ): void {
        store.subscribe((state, previous) => {
            if (select(state) !== select(previous)) publishSnapshot();
        });
    }

    publishOnChange(stores.runsStore, (state) => state.runs);
    publishOnChange(stores.annotationsStore, (state) => state.annotations);
    publishOnChange(stores.settingsStore, (state) => state.settings.targetModel);
    publishOnChange(stores.settingsStore, (state) => state.settings.weekStart);
    publishOnChange(stores.selectionStore, (state) => state.todayMs);
    stores.syncStore.subscribe((state, previous) => {
        if (previous.isSyncing && !state.isSyncing) publishSnapshot();
    });
}

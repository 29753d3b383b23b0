import { shallow } from "zustand/vanilla/shallow";

import type { LifecycleStore } from "@/src/store/lifecycle.store";
import type { RunLogSelector } from "@/src/store/runLogSelector";
import type { SyncStore } from "@/src/store/sync.store";
import type { WritesStore } from "@/src/store/writes.store";
import type { DiagnosticsReporter } from "@/src/types/diagnostics.types";
import type { Settings } from "@/src/types/settings.types";
import type { WidgetBridge } from "@/src/types/widgets.types";
import { buildWidgetSnapshot } from "@/src/utils/widgets/widgetSnapshot";

type Stores = RunLogSelector & {
    lifecycleStore: LifecycleStore;
    syncStore: SyncStore;
    writesStore: WritesStore;
    reporter: DiagnosticsReporter;
    getSettings(): Settings;
};

/** Rewrites the widget snapshot whenever one of its inputs changes. */
export function startWidgetPublisher(widgetBridge: WidgetBridge, stores: Stores): void {
    const { enqueueWrite } = stores.writesStore.getState();
    let publishedInputs: unknown[] = [];

    async function publishSnapshot(): Promise<void> {
        const settings = stores.getSettings();
        if (!settings.onboardingDone) return;
        await widgetBridge.publishSnapshot(
            buildWidgetSnapshot(
                stores.getRunLog(),
                settings,
                stores.syncStore.getState().record,
                Date.now(),
            ),
        );
    }

    function publishOnChange(): void {
        if (stores.lifecycleStore.getState().launchStatus !== "ready") return;
        const inputs = [
            stores.getRunLog(),
            stores.getSettings(),
            stores.syncStore.getState().record,
        ];
        if (shallow(inputs, publishedInputs)) return;
        publishedInputs = inputs;
        // After a failure, the previous snapshot stays until it expires or an input changes.
        enqueueWrite(publishSnapshot).catch(stores.reporter.reportError);
    }

    stores.subscribeToRunLog(publishOnChange);
    stores.syncStore.subscribe(publishOnChange);
}

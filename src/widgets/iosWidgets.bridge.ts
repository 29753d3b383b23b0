import { requireNativeModule } from "expo";
import { createWidget } from "expo-widgets";

import type { WidgetBridge, WidgetSnapshot } from "@/src/types/widgets.types";
import { IosWidgetLayout } from "@/src/widgets/IosWidgetLayout";
import { getExpiryMs, getWidgetContent, WIDGET_NAMES } from "@/src/widgets/widgetContent";

/** Implemented by modules/mostly-easy/ios/WidgetBackupModule.swift. */
type WidgetBackup = { excludePreferencesFromBackup(): Promise<void> };

export function createIosWidgetBridge(): WidgetBridge {
    const widgetBackup = requireNativeModule<WidgetBackup>("WidgetBackup");
    const widgets = WIDGET_NAMES.map((name) => ({
        name,
        widget: createWidget(name, IosWidgetLayout),
    }));

    // WidgetKit switches to the second entry by itself, so the snapshot expires without the app.
    function updateTimelines(snapshot: WidgetSnapshot | null): void {
        for (const { name, widget } of widgets) {
            const nowMs = Date.now();
            const expiryMs = snapshot ? getExpiryMs(name, snapshot) : 0;
            const timesMs = expiryMs > nowMs ? [nowMs, expiryMs] : [nowMs];
            widget.updateTimeline(
                timesMs.map((timeMs) => ({
                    date: new Date(timeMs),
                    props: getWidgetContent(name, snapshot, timeMs),
                })),
            );
        }
    }

    return {
        async publishSnapshot(snapshot) {
            await widgetBackup.excludePreferencesFromBackup();
            updateTimelines(snapshot);
        },
        async clearSnapshot() {
            updateTimelines(null);
        },
    };
}

import {
    registerWidgetTaskHandler,
    requestWidgetUpdate,
    type WidgetRepresentation,
} from "react-native-android-widget";

import type { AppStorage } from "@/src/types/storage.types";
import type { WidgetBridge, WidgetSnapshot } from "@/src/types/widgets.types";
import { AndroidWidgetLayout } from "@/src/widgets/AndroidWidgetLayout";
import { getWidgetContent, WIDGET_NAMES, type WidgetName } from "@/src/widgets/widgetContent";

function renderLayouts(name: WidgetName, snapshot: WidgetSnapshot | null): WidgetRepresentation {
    const { light, dark } = getWidgetContent(name, snapshot, Date.now());
    return {
        light: <AndroidWidgetLayout view={light} />,
        dark: <AndroidWidgetLayout view={dark} />,
    };
}

async function updateWidgets(snapshot: WidgetSnapshot | null): Promise<void> {
    for (const widgetName of WIDGET_NAMES) {
        await requestWidgetUpdate({
            widgetName,
            renderWidget: () => renderLayouts(widgetName, snapshot),
        });
    }
}

/** Call while the entry module loads: Android runs the task handler without mounting the app. */
export function createAndroidWidgetBridge(storage: AppStorage): WidgetBridge {
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
        // This task runs without the stores, and so without the reporter.
        const snapshot = (await storage.loadWidgetSnapshot().catch(console.warn)) ?? null;
        renderWidget(renderLayouts(widgetInfo.widgetName as WidgetName, snapshot));
    });

    return {
        async publishSnapshot(snapshot) {
            await storage.saveWidgetSnapshot(snapshot);
            await updateWidgets(snapshot);
        },
        // `storage.clearData` removes the stored snapshot with the app's other keys.
        clearSnapshot: () => updateWidgets(null),
    };
}

import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";

import type { Run, RunAnnotation, RunUpdate } from "@/src/types/runs.types";
import type { Settings } from "@/src/types/settings.types";
import type { WidgetSnapshot } from "@/src/types/widgets.types";
import type { HeartRateHistogram } from "@/src/types/zones.types";

export type KeyValueStore = Pick<
    AsyncStorageStatic,
    "getAllKeys" | "multiGet" | "multiSet" | "multiRemove"
>;

export type StoredData = { settings: Settings; runs: Run[]; annotations: RunAnnotation[] };

export type AppStorage = {
    /** Never writes. A missing or invalid settings field takes its value from `defaultSettings`. */
    loadData(defaultSettings: Settings): Promise<StoredData>;
    saveSettings(settings: Settings): Promise<void>;
    saveAnnotation(annotation: RunAnnotation): Promise<void>;
    /** `updates` must not be empty. */
    saveRuns(updates: RunUpdate[]): Promise<void>;
    removeRuns(runIds: string[]): Promise<void>;
    /** Returns one element per id: `null` where the histogram is missing or invalid. */
    loadHistograms(runIds: string[]): Promise<(HeartRateHistogram | null)[]>;
    saveWidgetSnapshot(snapshot: WidgetSnapshot): Promise<void>;
    loadWidgetSnapshot(): Promise<WidgetSnapshot | null>;
    /** Removes the keys of this app and no others. */
    clearData(): Promise<void>;
};

export type LaunchFailure = "unreadableStorage" | "newerFormat";

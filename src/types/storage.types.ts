import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";

import type { RunAnnotation, StoredRun } from "@/src/types/runs.types";
import type { Settings } from "@/src/types/settings.types";
import type { SyncRecord } from "@/src/types/sync.types";
import type { WidgetSnapshot } from "@/src/types/widgets.types";

export type KeyValueStore = Pick<
    AsyncStorageStatic,
    "getAllKeys" | "multiGet" | "multiSet" | "multiRemove"
>;

export type StoredData = {
    settings: Settings;
    syncRecord: SyncRecord;
    runs: StoredRun[];
    annotations: RunAnnotation[];
};

export type AppStorage = {
    /**
     * Never writes. A missing or invalid field of the settings or the sync record takes its value
     * from `defaults`. `errors` describes the records that were skipped as invalid.
     */
    loadData(defaults: StoredData): Promise<{ data: StoredData; errors: unknown[] }>;
    saveSettings(settings: Settings): Promise<void>;
    saveSyncRecord(syncRecord: SyncRecord): Promise<void>;
    saveAnnotation(annotation: RunAnnotation): Promise<void>;
    saveRuns(runs: StoredRun[]): Promise<void>;
    removeRuns(runIds: string[]): Promise<void>;
    saveWidgetSnapshot(snapshot: WidgetSnapshot): Promise<void>;
    loadWidgetSnapshot(): Promise<WidgetSnapshot | null>;
    /** Removes the keys of this app and no others. */
    clearData(): Promise<void>;
};

export type LaunchFailure = "unreadableStorage" | "newerFormat";

import { migrateFormat1, type Migration } from "@/src/services/storage/format1Migration";
import { createRecordStore, type StoredRecord } from "@/src/services/storage/recordStore";
import {
    ANNOTATION_PREFIX,
    RUN_PREFIX,
    SETTINGS_KEY,
    SYNC_KEY,
    VERSION_KEY,
    WIDGET_SNAPSHOT_KEY,
} from "@/src/services/storage/storageKeys";
import {
    annotationSchema,
    parseRecords,
    parseSettings,
    parseSyncRecord,
    runSchema,
    widgetSnapshotSchema,
} from "@/src/services/storage/storageSchemas";
import type { AppStorage, KeyValueStore } from "@/src/types/storage.types";

const FORMAT_VERSION = 2;
const VERSION_RECORD: StoredRecord = [VERSION_KEY, FORMAT_VERSION];

export class NewerFormatError extends Error {}

function planMigration(records: ReadonlyMap<string, unknown>): Migration | null {
    const version = Number(records.get(VERSION_KEY));
    if (version > FORMAT_VERSION) {
        throw new NewerFormatError(`Stored format version ${version} exceeds ${FORMAT_VERSION}`);
    }
    return version === FORMAT_VERSION ? null : migrateFormat1(records);
}

export function createAppStorage(store: KeyValueStore, keyPrefix = "mostly-easy:"): AppStorage {
    const recordStore = createRecordStore(store, keyPrefix);

    // A migration is applied in memory at launch and written before the next change, so the data
    // also opens on a full disk. On empty storage it writes only the version.
    let pendingMigration: Migration | null = null;

    async function writePendingMigration(): Promise<void> {
        if (!pendingMigration) return;
        const { changedRecords, obsoleteKeys } = pendingMigration;
        await recordStore.writeRecords(changedRecords);
        await recordStore.removeRecords(obsoleteKeys);
        await recordStore.writeRecords([VERSION_RECORD]);
        pendingMigration = null;
    }

    async function saveRecords(records: StoredRecord[]): Promise<void> {
        await writePendingMigration();
        await recordStore.writeRecords(records);
    }

    return {
        async loadData(defaults) {
            const { records, errors } = await recordStore.readRecords(await recordStore.listKeys());
            pendingMigration = planMigration(records);
            pendingMigration?.changedRecords.forEach(([key, value]) => records.set(key, value));
            pendingMigration?.obsoleteKeys.forEach((key) => records.delete(key));

            const runs = parseRecords(records, RUN_PREFIX, runSchema);
            const annotations = parseRecords(records, ANNOTATION_PREFIX, annotationSchema);
            return {
                data: {
                    settings: parseSettings(records.get(SETTINGS_KEY), defaults.settings),
                    syncRecord: parseSyncRecord(records.get(SYNC_KEY), defaults.syncRecord),
                    runs: runs.values,
                    annotations: annotations.values,
                },
                errors: [...errors, ...runs.errors, ...annotations.errors],
            };
        },
        saveSettings: (settings) => saveRecords([[SETTINGS_KEY, settings]]),
        saveSyncRecord: (syncRecord) => saveRecords([[SYNC_KEY, syncRecord]]),
        saveAnnotation: (annotation) =>
            saveRecords([[ANNOTATION_PREFIX + annotation.runId, annotation]]),
        saveRuns: (runs) => saveRecords(runs.map((run) => [RUN_PREFIX + run.id, run])),
        async removeRuns(runIds) {
            await writePendingMigration();
            await recordStore.removeRecords(runIds.map((id) => RUN_PREFIX + id));
        },
        saveWidgetSnapshot: (snapshot) => saveRecords([[WIDGET_SNAPSHOT_KEY, snapshot]]),
        async loadWidgetSnapshot() {
            const { records } = await recordStore.readRecords([WIDGET_SNAPSHOT_KEY]);
            return widgetSnapshotSchema.safeParse(records.get(WIDGET_SNAPSHOT_KEY)).data ?? null;
        },
        async clearData() {
            await recordStore.removeRecords(await recordStore.listKeys());
            // On iOS, a failed removal drops the keys in memory only, and a second one finds nothing to
            // write. Adding and removing a key forces that write.
            await recordStore.writeRecords([VERSION_RECORD]);
            await recordStore.removeRecords([VERSION_KEY]);
            pendingMigration = planMigration(new Map());
        },
    };
}

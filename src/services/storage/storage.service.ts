import type { ZodType } from "zod";

import {
    annotationSchema,
    createSettingsSchema,
    histogramSchema,
    runSchema,
    widgetSnapshotSchema,
} from "@/src/services/storage/storageSchemas";
import type { AppStorage, KeyValueStore } from "@/src/types/storage.types";
import { splitIntoChunks } from "@/src/utils/collections/arrays";

const FORMAT_VERSION = 1;

// AsyncStorage.multiGet deduplicates keys with indexOf, so its cost is quadratic in the key count.
const MAX_KEYS_PER_READ = 200;

export class NewerFormatError extends Error {}

function parseRecord<Value>(json: string | null, schema: ZodType<Value>): Value | null {
    if (!json) return null;
    try {
        return schema.parse(JSON.parse(json));
    } catch {
        return null;
    }
}

export function createAppStorage(store: KeyValueStore, keyPrefix = "mostly-easy:"): AppStorage {
    const versionKey = `${keyPrefix}version`;
    const settingsKey = `${keyPrefix}settings`;
    const widgetSnapshotKey = `${keyPrefix}widget-snapshot`;
    const runPrefix = `${keyPrefix}run:`;
    const histogramPrefix = `${keyPrefix}histogram:`;
    const annotationPrefix = `${keyPrefix}annotation:`;

    async function readRecords<Value>(
        keys: string[],
        schema: ZodType<Value>,
    ): Promise<(Value | null)[]> {
        const records: (Value | null)[] = [];
        for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_READ)) {
            const pairs = await store.multiGet(chunk);
            records.push(...pairs.map(([, json]) => parseRecord(json, schema)));
        }
        return records;
    }

    function writeRecords(records: [key: string, value: unknown][]): Promise<void> {
        return store.multiSet(records.map(([key, value]) => [key, JSON.stringify(value)]));
    }

    async function checkFormatVersion(): Promise<void> {
        const [[, version]] = await store.multiGet([versionKey]);
        if (Number(version) > FORMAT_VERSION) {
            throw new NewerFormatError(
                `Stored format version ${version} exceeds ${FORMAT_VERSION}`,
            );
        }
    }

    return {
        async loadData(defaultSettings) {
            await checkFormatVersion();
            const keys = await store.getAllKeys();
            const runKeys = keys.filter((key) => key.startsWith(runPrefix));
            const annotationKeys = keys.filter((key) => key.startsWith(annotationPrefix));

            const [settings] = await readRecords(
                [settingsKey],
                createSettingsSchema(defaultSettings),
            );
            const runs = await readRecords(runKeys, runSchema);
            const annotations = await readRecords(annotationKeys, annotationSchema);
            return {
                settings: settings ?? defaultSettings,
                runs: runs.filter((run) => run !== null),
                annotations: annotations.filter((annotation) => annotation !== null),
            };
        },
        saveSettings(settings) {
            return writeRecords([
                [versionKey, FORMAT_VERSION],
                [settingsKey, settings],
            ]);
        },
        saveAnnotation(annotation) {
            return writeRecords([[annotationPrefix + annotation.runId, annotation]]);
        },
        saveRuns(updates) {
            const records: [string, unknown][] = [];
            for (const { run, histogram } of updates) {
                if (histogram) records.push([histogramPrefix + run.id, histogram]);
                records.push([runPrefix + run.id, run]);
            }
            return writeRecords(records);
        },
        removeRuns(runIds) {
            return store.multiRemove(
                runIds.flatMap((id) => [runPrefix + id, histogramPrefix + id]),
            );
        },
        loadHistograms(runIds) {
            const keys = runIds.map((id) => histogramPrefix + id);
            return readRecords(keys, histogramSchema);
        },
        saveWidgetSnapshot(snapshot) {
            return writeRecords([[widgetSnapshotKey, snapshot]]);
        },
        async loadWidgetSnapshot() {
            const [snapshot] = await readRecords([widgetSnapshotKey], widgetSnapshotSchema);
            return snapshot;
        },
        async clearData() {
            const keys = await store.getAllKeys();
            await store.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
        },
    };
}

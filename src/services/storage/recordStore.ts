import type { KeyValueStore } from "@/src/types/storage.types";
import { splitIntoChunks } from "@/src/utils/collections/arrays";

// AsyncStorage.multiGet deduplicates keys with indexOf, so its cost is quadratic in the key count.
const MAX_KEYS_PER_READ = 200;

export type StoredRecord = [key: string, value: unknown];

/** JSON values under one key prefix. Its methods take and return keys without the prefix. */
type RecordStore = {
    listKeys(): Promise<string[]>;
    /** A value that is not JSON is left out of `records`, and its error is in `errors`. */
    readRecords(keys: string[]): Promise<{ records: Map<string, unknown>; errors: unknown[] }>;
    writeRecords(records: StoredRecord[]): Promise<void>;
    removeRecords(keys: string[]): Promise<void>;
};

export function createRecordStore(store: KeyValueStore, keyPrefix: string): RecordStore {
    const addPrefix = (key: string): string => keyPrefix + key;
    const removePrefix = (key: string): string => key.slice(keyPrefix.length);

    return {
        async listKeys() {
            const keys = await store.getAllKeys();
            return keys.filter((key) => key.startsWith(keyPrefix)).map(removePrefix);
        },
        async readRecords(keys) {
            const records = new Map<string, unknown>();
            const errors: unknown[] = [];
            for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_READ)) {
                for (const [key, json] of await store.multiGet(chunk.map(addPrefix))) {
                    try {
                        if (json !== null) records.set(removePrefix(key), JSON.parse(json));
                    } catch (error) {
                        errors.push(error);
                    }
                }
            }
            return { records, errors };
        },
        async writeRecords(records) {
            // AsyncStorage.multiSet rejects an empty array.
            if (records.length === 0) return;
            await store.multiSet(
                records.map(([key, value]) => [addPrefix(key), JSON.stringify(value)]),
            );
        },
        removeRecords(keys) {
            return store.multiRemove(keys.map(addPrefix));
        },
    };
}

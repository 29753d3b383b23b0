import type { KeyValueStore } from "@/src/types/storage.types";

/** The storage that outlives a launch. Writes fail after `remainingWriteCount` more keys. */
type FakeDisk = { values: Map<string, string>; remainingWriteCount: number };

export function createFakeDisk(values: Record<string, string> = {}): FakeDisk {
    return { values: new Map(Object.entries(values)), remainingWriteCount: Infinity };
}

/**
 * Behaves as AsyncStorage does on iOS: it loads `disk` once, changes its copy in memory first, and
 * writes nothing for a key that the copy lacks. Each write first awaits `delayWrite`.
 */
export function createMemoryKeyValueStore(
    disk: FakeDisk,
    delayWrite: (keyCount: number) => Promise<void>,
): KeyValueStore {
    const values = new Map(disk.values);
    const unwrittenKeys = new Set<string>();

    function writeToDisk(): void {
        for (const key of unwrittenKeys) {
            if (disk.remainingWriteCount-- <= 0) throw new Error("Failed to write manifest file.");
            const value = values.get(key);
            if (value === undefined) disk.values.delete(key);
            else disk.values.set(key, value);
            unwrittenKeys.delete(key);
        }
    }

    return {
        async getAllKeys() {
            return [...values.keys()];
        },
        async multiGet(keys) {
            return keys.map((key) => [key, values.get(key) ?? null]);
        },
        async multiSet(pairs) {
            if (pairs.length === 0) throw new Error("AsyncStorage.multiSet rejects empty `pairs`");
            await delayWrite(pairs.length);
            for (const [key, value] of pairs) {
                values.set(key, value);
                unwrittenKeys.add(key);
            }
            writeToDisk();
        },
        async multiRemove(keys) {
            await delayWrite(keys.length);
            const existingKeys = keys.filter((key) => values.has(key));
            for (const key of existingKeys) {
                values.delete(key);
                unwrittenKeys.add(key);
            }
            if (existingKeys.length > 0) writeToDisk();
        },
    };
}

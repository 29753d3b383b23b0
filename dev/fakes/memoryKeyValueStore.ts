import type { KeyValueStore } from "@/src/types/storage.types";

/** The storage that outlives a launch. Writes fail after `remainingWriteCount` more keys. */
export type FakeDisk = { values: Map<string, string>; remainingWriteCount: number };

export function createFakeDisk(values: Record<string, string> = {}): FakeDisk {
    return { values: new Map(Object.entries(values)), remainingWriteCount: Infinity };
}

export function createMemoryKeyValueStore(disk: FakeDisk): KeyValueStore {
    const { values } = disk;

    function requireSpace(): void {
        if (disk.remainingWriteCount-- <= 0) throw new Error("Failed to write manifest file.");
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
            for (const [key, value] of pairs) {
                requireSpace();
                values.set(key, value);
            }
        },
        async multiRemove(keys) {
            for (const key of keys) {
                requireSpace();
                values.delete(key);
            }
        },
    };
}

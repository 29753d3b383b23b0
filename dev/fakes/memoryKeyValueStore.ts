import type { KeyValueStore } from "@/src/types/storage.types";

export function createMemoryKeyValueStore(values: Map<string, string>): KeyValueStore {
    return {
        async getAllKeys() {
            return [...values.keys()];
        },
        async multiGet(keys) {
            return keys.map((key) => [key, values.get(key) ?? null]);
        },
        async multiSet(pairs) {
            if (pairs.length === 0) throw new Error("AsyncStorage.multiSet rejects empty `pairs`");
            for (const [key, value] of pairs) values.set(key, value);
        },
        async multiRemove(keys) {
            for (const key of keys) values.delete(key);
        },
    };
}

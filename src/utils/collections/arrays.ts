export function sumValues(values: readonly number[]): number {
    let total = 0;
    for (let index = 0; index < values.length; index++) total += values[index];
    return total;
}

/** Returns the upper median, or 0 for no values. */
export function getMedian(values: readonly number[]): number {
    return Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? 0;
}

/** Binary search for the first item that fails `predicate`. Those that pass it must come first. */
export function findPartitionIndex<Item>(
    items: readonly Item[],
    predicate: (item: Item) => boolean,
): number {
    let lowIndex = 0;
    let highIndex = items.length;
    while (lowIndex < highIndex) {
        const middleIndex = (lowIndex + highIndex) >>> 1;
        if (predicate(items[middleIndex])) lowIndex = middleIndex + 1;
        else highIndex = middleIndex;
    }
    return lowIndex;
}

/** Returns the list at `key`, which it adds to `listsByKey` if it is missing. */
export function getOrCreateList<Key, Item>(listsByKey: Map<Key, Item[]>, key: Key): Item[] {
    let list = listsByKey.get(key);
    if (!list) {
        list = [];
        listsByKey.set(key, list);
    }
    return list;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
    return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
        items.slice(index * chunkSize, (index + 1) * chunkSize),
    );
}

export function sumValues(values: readonly number[]): number {
    let total = 0;
    for (let index = 0; index < values.length; index++) total += values[index];
    return total;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
    return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
        items.slice(index * chunkSize, (index + 1) * chunkSize),
    );
}

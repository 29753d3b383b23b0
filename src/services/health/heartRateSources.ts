/** Returns the entries of the source that has the most, so a sparse writer cannot displace a watch. */
export function selectDensestSource<Entry>(
    groups: { sourceId: string; entries: Entry[] }[],
): Entry[] {
    const entryCounts = new Map<string, number>();
    for (const { sourceId, entries } of groups) {
        entryCounts.set(sourceId, (entryCounts.get(sourceId) ?? 0) + entries.length);
    }
    const maxCount = Math.max(...entryCounts.values());
    const densestId = [...entryCounts.keys()].sort().find((id) => entryCounts.get(id) === maxCount);
    return groups.filter((group) => group.sourceId === densestId).flatMap((group) => group.entries);
}

import type { StoredRun } from "@/src/types/runs.types";

// The first batch is small so that Balance appears early. Later batches are timed, because the
// cost of a write and of the render that follows it grows with the size of the cache.
const FIRST_BATCH_SIZE = 20;
const FLUSH_INTERVAL_MS = 1000;

type RunBatch = {
    addUpdate(update: StoredRun): void;
    isFlushDue(): boolean;
    flushUpdates(): Promise<void>;
};

export function createRunBatch(saveRuns: (updates: StoredRun[]) => Promise<void>): RunBatch {
    const updates: StoredRun[] = [];
    let maxSize = FIRST_BATCH_SIZE;
    let flushedAtMs = Date.now();

    return {
        addUpdate(update) {
            updates.push(update);
        },
        isFlushDue() {
            return updates.length >= maxSize || Date.now() - flushedAtMs >= FLUSH_INTERVAL_MS;
        },
        async flushUpdates() {
            if (updates.length === 0) return;
            await saveRuns(updates.splice(0));
            maxSize = Infinity;
            flushedAtMs = Date.now();
        },
    };
}

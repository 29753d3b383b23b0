import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { DiagnosticsReporter } from "@/src/types/diagnostics.types";

type Write = () => Promise<void>;

type WritesState = {
    hasFailedWrite: boolean;
    /** Runs `write` after every earlier one has settled. All storage writes go through it. */
    enqueueWrite(write: Write): Promise<void>;
    /** Keeps `write` until it succeeds or a later write replaces `recordKey`. Never rejects. */
    persistRecord(recordKey: string, write: Write): Promise<void>;
    flushPendingWrites(): Promise<void>;
    discardPendingWrites(): void;
};

export type WritesStore = StoreApi<WritesState>;

export function createWritesStore(reporter: DiagnosticsReporter): WritesStore {
    const enqueueWrite = pLimit(1);
    const pendingWrites = new Map<string, Write>();

    return createStore<WritesState>((set, get) => ({
        hasFailedWrite: false,
        enqueueWrite,
        persistRecord(recordKey, write) {
            pendingWrites.set(recordKey, write);
            return get().flushPendingWrites();
        },
        flushPendingWrites() {
            return enqueueWrite(async () => {
                let hasFailedWrite = false;
                for (const [recordKey, write] of pendingWrites) {
                    try {
                        await write();
                        if (pendingWrites.get(recordKey) === write) pendingWrites.delete(recordKey);
                    } catch (error) {
                        reporter.reportError(error);
                        hasFailedWrite = true;
                    }
                }
                set({ hasFailedWrite });
            });
        },
        discardPendingWrites() {
            pendingWrites.clear();
            set({ hasFailedWrite: false });
        },
    }));
}

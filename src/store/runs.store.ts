import { createStore, type StoreApi } from "zustand/vanilla";

import type { StoredRun } from "@/src/types/runs.types";
import type { AppStorage } from "@/src/types/storage.types";
import { compareByStart } from "@/src/utils/periods/intervals";

/** Each action changes `runs` only after storage, and must be called inside the write queue. */
type RunsState = {
    /** Ascending by start time, duplicates included. */
    runs: readonly StoredRun[];
    saveRuns(runs: StoredRun[]): Promise<void>;
    removeRuns(runIds: string[]): Promise<void>;
};

export type RunsStore = StoreApi<RunsState>;

export function createRunsStore(storage: AppStorage): RunsStore {
    return createStore<RunsState>((set, get) => {
        function omitRuns(runIds: string[]): StoredRun[] {
            const omittedIds = new Set(runIds);
            return get().runs.filter((run) => !omittedIds.has(run.id));
        }

        return {
            runs: [],
            async saveRuns(runs) {
                await storage.saveRuns(runs);
                const otherRuns = omitRuns(runs.map((run) => run.id));
                set({ runs: runs.concat(otherRuns).sort(compareByStart) });
            },
            async removeRuns(runIds) {
                await storage.removeRuns(runIds);
                set({ runs: omitRuns(runIds) });
            },
        };
    });
}

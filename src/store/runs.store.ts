import { createStore, type StoreApi } from "zustand/vanilla";

import type { Run, RunUpdate } from "@/src/types/runs.types";
import type { AppStorage } from "@/src/types/storage.types";
import type { ZoneThresholds } from "@/src/types/zones.types";
import { compareByStart } from "@/src/utils/periods/intervals";
import { computeRunZones, hasStaleFallbackZones } from "@/src/utils/runs/runZones";

/** Each action changes `runs` only after storage, and must be called inside the write queue. */
type RunsState = {
    /** Ascending by start time, duplicates included. */
    runs: readonly Run[];
    saveRuns(updates: RunUpdate[]): Promise<void>;
    removeRuns(runIds: string[]): Promise<void>;
    /** Recomputes, from stored histograms, each run whose fallback zones differ from `thresholds`. */
    applyFallbackZones(thresholds: ZoneThresholds | null): Promise<void>;
};

export type RunsStore = StoreApi<RunsState>;

export function createRunsStore(storage: AppStorage): RunsStore {
    return createStore<RunsState>((set, get) => {
        function omitRuns(runIds: string[]): Run[] {
            const omittedIds = new Set(runIds);
            return get().runs.filter((run) => !omittedIds.has(run.id));
        }

        return {
            runs: [],
            async saveRuns(updates) {
                await storage.saveRuns(updates);
                const savedRuns = updates.map((update) => update.run);
                const otherRuns = omitRuns(savedRuns.map((run) => run.id));
                set({ runs: savedRuns.concat(otherRuns).sort(compareByStart) });
            },
            async removeRuns(runIds) {
                await storage.removeRuns(runIds);
                set({ runs: omitRuns(runIds) });
            },
            async applyFallbackZones(thresholds) {
                const staleRuns = get().runs.filter((run) =>
                    hasStaleFallbackZones(run, thresholds),
                );
                if (staleRuns.length === 0) return;

                const histograms = await storage.loadHistograms(staleRuns.map((run) => run.id));
                const updates = histograms.map((histogram, index): RunUpdate => {
                    // The next sync restores a lost histogram from the health store.
                    const changes = histogram
                        ? computeRunZones(histogram, null, thresholds)
                        : { hasReadError: true };
                    return { run: { ...staleRuns[index], ...changes }, histogram: null };
                });
                await get().saveRuns(updates);
            },
        };
    });
}

import { createStore, type StoreApi } from "zustand/vanilla";

import type { WritesStore } from "@/src/store/writes.store";
import type { AnnotationValues, Run, RunAnnotation } from "@/src/types/runs.types";
import type { AppStorage } from "@/src/types/storage.types";
import { buildRunLog } from "@/src/utils/runs/runLog";

type AnnotationsState = {
    /** Keyed by run id. */
    annotations: ReadonlyMap<string, RunAnnotation>;
    /** Applies `changes` at once to the run's own or inherited values, and then persists them. */
    annotateRun(run: Run, changes: Partial<AnnotationValues>): Promise<void>;
};

export type AnnotationsStore = StoreApi<AnnotationsState>;

export function createAnnotationsStore(
    storage: AppStorage,
    writesStore: WritesStore,
): AnnotationsStore {
    const { persistRecord } = writesStore.getState();

    return createStore<AnnotationsState>((set, get) => ({
        annotations: new Map(),
        annotateRun(run, changes) {
            const [{ note, excluded }] = buildRunLog([run], get().annotations);
            const annotation: RunAnnotation = {
                runId: run.id,
                startMs: run.startMs,
                endMs: run.endMs,
                note,
                excluded,
                ...changes,
                updatedAtMs: Date.now(),
            };
            set({ annotations: new Map(get().annotations).set(run.id, annotation) });
            return persistRecord(`annotation:${run.id}`, () => storage.saveAnnotation(annotation));
        },
    }));
}

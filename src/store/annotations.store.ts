import { createStore, type StoreApi } from "zustand/vanilla";

import type { WritesStore } from "@/src/store/writes.store";
import type { Run, RunAnnotation } from "@/src/types/runs.types";
import type { AppStorage } from "@/src/types/storage.types";
import { excludesRun } from "@/src/utils/runs/annotations";

type AnnotationTarget = Pick<RunAnnotation, "runId" | "startMs" | "endMs">;

/** Each action applies at once and then persists. */
type AnnotationsState = {
    /** Keyed by run id. */
    annotations: ReadonlyMap<string, RunAnnotation>;
    setNote(target: AnnotationTarget, note: string): Promise<void>;
    /** Including a run clears every exclusion that applies to it. */
    setExcluded(run: Run, excluded: boolean): Promise<void>;
};

export type AnnotationsStore = StoreApi<AnnotationsState>;

export function createAnnotationsStore(
    storage: AppStorage,
    writesStore: WritesStore,
): AnnotationsStore {
    const { persistRecord } = writesStore.getState();

    return createStore<AnnotationsState>((set, get) => {
        function updateAnnotation(
            { runId, startMs, endMs }: AnnotationTarget,
            changes: Partial<RunAnnotation>,
        ): Promise<void> {
            const current = get().annotations.get(runId) ?? { note: "", excluded: false };
            const annotation = { ...current, runId, startMs, endMs, ...changes };
            set({ annotations: new Map(get().annotations).set(runId, annotation) });
            return persistRecord(`annotation:${runId}`, () => storage.saveAnnotation(annotation));
        }

        return {
            annotations: new Map(),
            setNote: (target, note) => updateAnnotation(target, { note }),
            async setExcluded(run, excluded) {
                const targets = excluded
                    ? [{ ...run, runId: run.id }]
                    : [...get().annotations.values()].filter((annotation) =>
                          excludesRun(annotation, run),
                      );
                await Promise.all(targets.map((target) => updateAnnotation(target, { excluded })));
            },
        };
    });
}

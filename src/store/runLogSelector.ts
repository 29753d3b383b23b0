import { endOfDay } from "date-fns/endOfDay";
import memoizeOne from "memoize-one";

import type { AnnotationsStore } from "@/src/store/annotations.store";
import type { RunsStore } from "@/src/store/runs.store";
import type { SelectionStore } from "@/src/store/selection.store";
import type { SettingsStore } from "@/src/store/settings.store";
import type { Run, RunLog, StoredRun } from "@/src/types/runs.types";
import type { MyZones } from "@/src/types/zones.types";
import { buildRunLog } from "@/src/utils/runs/runLog";
import { deriveRun } from "@/src/utils/runs/runZones";
import { findValidDateRange } from "@/src/utils/runs/workoutLimits";

export type RunLogSelector = {
    /** Returns the same array until one of its inputs changes. */
    getRunLog(): RunLog;
    /** Calls `listener` after each change of an input store. Returns the function that removes it. */
    subscribeToRunLog(listener: () => void): () => void;
};

type InputStores = {
    runsStore: RunsStore;
    annotationsStore: AnnotationsStore;
    settingsStore: SettingsStore;
    selectionStore: SelectionStore;
};

type RunDeriver = (storedRun: StoredRun) => Run;

/** Caches by stored run, so that an import batch derives only its own runs. */
function createRunDeriver(myZones: MyZones | null, todayEndMs: number): RunDeriver {
    const cache = new WeakMap<StoredRun, Run>();
    return (storedRun) => {
        let run = cache.get(storedRun);
        if (!run) {
            run = deriveRun(storedRun, myZones, todayEndMs);
            cache.set(storedRun, run);
        }
        return run;
    };
}

export function createRunLogSelector(stores: InputStores): RunLogSelector {
    const getRunDeriver = memoizeOne(createRunDeriver);
    const deriveRuns = memoizeOne(
        (
            storedRuns: readonly StoredRun[],
            runDeriver: RunDeriver,
            startIndex: number,
            endIndex: number,
        ) => storedRuns.slice(startIndex, endIndex).map(runDeriver),
    );
    const buildMemoizedRunLog = memoizeOne(buildRunLog);

    return {
        getRunLog() {
            const { runs } = stores.runsStore.getState();
            const { annotations } = stores.annotationsStore.getState();
            const { myZones } = stores.settingsStore.getState().settings;
            const nowMs = Date.now();
            // The end of the day also changes with the time zone, on which derived runs depend.
            const runDeriver = getRunDeriver(myZones, endOfDay(nowMs).getTime());
            const derivedRuns = deriveRuns(runs, runDeriver, ...findValidDateRange(runs, nowMs));
            return buildMemoizedRunLog(derivedRuns, annotations);
        },
        subscribeToRunLog(listener) {
            const subscriptions = Object.values(stores).map((store) => store.subscribe(listener));
            return () => subscriptions.forEach((unsubscribe) => unsubscribe());
        },
    };
}

import memoizeOne from "memoize-one";

import { type AnnotationsStore, createAnnotationsStore } from "@/src/store/annotations.store";
import { createRunsStore, type RunsStore } from "@/src/store/runs.store";
import { createSettingsStore, type SettingsStore } from "@/src/store/settings.store";
import { createWritesStore, type WritesStore } from "@/src/store/writes.store";
import type { AppDependencies } from "@/src/types/dependencies.types";
import type { RunLog } from "@/src/types/runs.types";
import type { Settings } from "@/src/types/settings.types";
import type { ZoneThresholds } from "@/src/types/zones.types";
import { buildRunLog } from "@/src/utils/runs/runLog";

/** The stores of persisted data, and the operations that span them. */
export type DataStores = {
    writesStore: WritesStore;
    settingsStore: SettingsStore;
    runsStore: RunsStore;
    annotationsStore: AnnotationsStore;
    getSettings(): Settings;
    /** Returns the same array until a run or an annotation changes. */
    getRunLog(): RunLog;
    /** Brings every run in line with the current fallback zone setting. Never rejects. */
    reconcileFallbackZones(): Promise<void>;
    setFallbackZones(thresholds: ZoneThresholds | null): Promise<void>;
};

export function createDataStores({ storage, region }: AppDependencies): DataStores {
    const writesStore = createWritesStore();
    const settingsStore = createSettingsStore(storage, region, writesStore);
    const runsStore = createRunsStore(storage);
    const annotationsStore = createAnnotationsStore(storage, writesStore);
    const buildMemoizedRunLog = memoizeOne(buildRunLog);

    function getSettings(): Settings {
        return settingsStore.getState().settings;
    }

    function reconcileFallbackZones(): Promise<void> {
        const { persistRecord } = writesStore.getState();
        return persistRecord("fallbackZones", () =>
            runsStore.getState().applyFallbackZones(getSettings().fallbackZoneThresholdsBpm),
        );
    }

    return {
        writesStore,
        settingsStore,
        runsStore,
        annotationsStore,
        getSettings,
        reconcileFallbackZones,
        getRunLog() {
            return buildMemoizedRunLog(
                runsStore.getState().runs,
                annotationsStore.getState().annotations,
            );
        },
        async setFallbackZones(fallbackZoneThresholdsBpm) {
            await settingsStore.getState().updateSettings({ fallbackZoneThresholdsBpm });
            await reconcileFallbackZones();
        },
    };
}

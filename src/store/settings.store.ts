import { createStore, type StoreApi } from "zustand/vanilla";

import type { WritesStore } from "@/src/store/writes.store";
import type { Region, Settings } from "@/src/types/settings.types";
import type { AppStorage } from "@/src/types/storage.types";

type SettingsState = {
    settings: Settings;
    /** Applies `changes` at once and then persists them. */
    updateSettings(changes: Partial<Settings>): Promise<void>;
};

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
    storage: AppStorage,
    region: Region,
    writesStore: WritesStore,
): SettingsStore {
    return createStore<SettingsState>((set, get) => ({
        settings: {
            targetModel: "pyramidal",
            weekStart: region.weekStart,
            myZones: null,
            zoneCheckDismissed: false,
            diagnosticsEnabled: false,
            onboardingDone: false,
        },
        updateSettings(changes) {
            const settings = { ...get().settings, ...changes };
            set({ settings });
            return writesStore
                .getState()
                .persistRecord("settings", () => storage.saveSettings(settings));
        },
    }));
}

import { startOfDay } from "date-fns/startOfDay";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { SettingsStore } from "@/src/store/settings.store";
import type { Granularity, Period } from "@/src/types/time.types";
import type { ZoneIndex } from "@/src/types/zones.types";
import { getAnchorMs } from "@/src/utils/periods/periodContext";
import { getPeriod } from "@/src/utils/periods/periods";

/** The selection that Balance and Volume share. */
type SelectionState = {
    /** Start of the current day. */
    todayMs: number;
    /** A time inside the selected period. `null` follows today. */
    anchorMs: number | null;
    granularity: Granularity;
    highlightedZone: ZoneIndex | null;
    /** Each increment makes Volume scroll back to the selected period. */
    scrollRequestCount: number;
    selectPeriod(period: Period): void;
    selectCurrentWeek(): void;
    setGranularity(granularity: Granularity): void;
    setHighlightedZone(zoneIndex: ZoneIndex | null): void;
    requestScroll(): void;
    /** Reads the clock. */
    refreshToday(): void;
};

export type SelectionStore = StoreApi<SelectionState>;

function readTodayMs(): number {
    return startOfDay(Date.now()).getTime();
}

export function createSelectionStore(settingsStore: SettingsStore): SelectionStore {
    return createStore<SelectionState>((set, get) => ({
        todayMs: readTodayMs(),
        anchorMs: null,
        granularity: "week",
        highlightedZone: null,
        scrollRequestCount: 0,
        selectPeriod(period) {
            set({ anchorMs: getAnchorMs(period, get().todayMs) });
        },
        selectCurrentWeek() {
            set({
                todayMs: readTodayMs(),
                anchorMs: null,
                granularity: "week",
                highlightedZone: null,
            });
        },
        setGranularity(granularity) {
            set({ granularity });
            // An anchor on the first or last day of a week would leave it when the week start changes.
            const { anchorMs, selectPeriod } = get();
            const { weekStart } = settingsStore.getState().settings;
            if (granularity === "week" && anchorMs !== null)
                selectPeriod(getPeriod(anchorMs, "week", weekStart));
        },
        setHighlightedZone(highlightedZone) {
            set({ highlightedZone });
        },
        requestScroll() {
            set({ scrollRequestCount: get().scrollRequestCount + 1 });
        },
        refreshToday() {
            set({ todayMs: readTodayMs() });
        },
    }));
}

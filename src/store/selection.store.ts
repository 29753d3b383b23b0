import { startOfDay } from "date-fns/startOfDay";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { SettingsStore } from "@/src/store/settings.store";
import type { Granularity, Period } from "@/src/types/time.types";
import type { ZoneIndex } from "@/src/types/zones.types";
import { containsTime, getPeriod } from "@/src/utils/periods/periods";

/** The selection that Balance and Volume share. */
type SelectionState = {
    /** Start of the current day. */
    todayMs: number;
    /** A time inside the selected period. */
    anchorMs: number;
    granularity: Granularity;
    highlightedZone: ZoneIndex | null;
    selectPeriod(period: Period): void;
    selectCurrentWeek(): void;
    setGranularity(granularity: Granularity): void;
    setHighlightedZone(zoneIndex: ZoneIndex | null): void;
    /** Reads the clock. A selection on the current period moves to the new day. */
    refreshToday(): void;
};

export type SelectionStore = StoreApi<SelectionState>;

function readTodayMs(): number {
    return startOfDay(Date.now()).getTime();
}

export function createSelectionStore(settingsStore: SettingsStore): SelectionStore {
    return createStore<SelectionState>((set, get) => ({
        todayMs: readTodayMs(),
        anchorMs: readTodayMs(),
        granularity: "week",
        highlightedZone: null,
        selectPeriod(period) {
            const { todayMs } = get();
            set({ anchorMs: containsTime(period, todayMs) ? todayMs : period.startMs });
        },
        selectCurrentWeek() {
            const todayMs = readTodayMs();
            set({ todayMs, anchorMs: todayMs, granularity: "week", highlightedZone: null });
        },
        setGranularity(granularity) {
            set({ granularity });
        },
        setHighlightedZone(highlightedZone) {
            set({ highlightedZone });
        },
        refreshToday() {
            const { todayMs: previousTodayMs, anchorMs, granularity } = get();
            const todayMs = readTodayMs();
            if (todayMs === previousTodayMs) return;

            const selectedPeriod = getPeriod(
                anchorMs,
                granularity,
                settingsStore.getState().settings.weekStart,
            );
            const followsToday = containsTime(selectedPeriod, previousTodayMs);
            set({ todayMs, anchorMs: followsToday ? todayMs : anchorMs });
        },
    }));
}

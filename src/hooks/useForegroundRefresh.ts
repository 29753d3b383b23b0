import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useSelectionStore, useSyncStore } from "@/src/hooks/useStores";

/** Tells the sync whether the app is in the foreground. Refreshes today on each return and at midnight. */
export function useForegroundRefresh(): void {
    const setAppActive = useSyncStore((state) => state.setAppActive);
    const refreshToday = useSelectionStore((state) => state.refreshToday);

    useEffect(() => {
        let midnightTimer: ReturnType<typeof setTimeout> | undefined;

        function refreshAndSchedule(): void {
            refreshToday();
            clearTimeout(midnightTimer);
            midnightTimer = setTimeout(
                refreshAndSchedule,
                startOfTomorrow().getTime() - Date.now(),
            );
        }

        function enterForeground(): void {
            refreshAndSchedule();
            void setAppActive(true);
        }

        if (AppState.currentState === "background") void setAppActive(false);
        else enterForeground();

        // Reads still work in the "inactive" state, which is a system sheet or the app switcher.
        const subscription = AppState.addEventListener("change", (state) => {
            if (state === "active") enterForeground();
            if (state === "background") void setAppActive(false);
        });
        return () => {
            subscription.remove();
            clearTimeout(midnightTimer);
        };
    }, [refreshToday, setAppActive]);
}

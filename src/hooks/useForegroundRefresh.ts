import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useSelectionStore, useSyncStore } from "@/src/hooks/useStores";

/** Syncs at launch and on each return to the app. Refreshes today then, and also at midnight. */
export function useForegroundRefresh(): void {
    const startSync = useSyncStore((state) => state.startSync);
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

        function handleForeground(): void {
            refreshAndSchedule();
            void startSync();
        }

        handleForeground();
        const subscription = AppState.addEventListener("change", (state) => {
            if (state === "active") handleForeground();
        });
        return () => {
            subscription.remove();
            clearTimeout(midnightTimer);
        };
    }, [refreshToday, startSync]);
}

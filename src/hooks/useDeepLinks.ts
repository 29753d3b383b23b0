import type { NavigationContainerRef } from "@react-navigation/native";
import { addEventListener, getInitialURL } from "expo-linking";
import { useEffect, useEffectEvent } from "react";

import { useSelectionStore } from "@/src/hooks/useStores";
import type { RootStackParams } from "@/src/types/navigation.types";
import { BALANCE_URL, PRIVACY_URL } from "@/src/utils/links/deepLinks";

/** Opens the URL that launched the app and each later one. Call it above the mounted navigator. */
export function useDeepLinks(navigation: NavigationContainerRef<RootStackParams>): void {
    const selectCurrentWeek = useSelectionStore((state) => state.selectCurrentWeek);

    const openUrl = useEffectEvent((url: string | null) => {
        if (url?.startsWith(PRIVACY_URL)) navigation.navigate("Privacy");
        if (url?.startsWith(BALANCE_URL)) {
            selectCurrentWeek();
            navigation.navigate("Tabs", { screen: "Balance" }, { pop: true });
        }
    });

    useEffect(() => {
        void getInitialURL().then((url) => openUrl(url));
        const subscription = addEventListener("url", ({ url }) => openUrl(url));
        return () => subscription.remove();
    }, []);
}

import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { ErrorScreen } from "@/src/features/launch/screens/ErrorScreen";
import { useLifecycleStore } from "@/src/hooks/useStores";
import { FONT_SOURCES } from "@/src/theme/fonts";

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until fonts and storage have loaded, then renders `children`. */
export function LaunchBoundary({ children }: { children: ReactNode }): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    const launchStatus = useLifecycleStore((state) => state.launchStatus);
    const loadData = useLifecycleStore((state) => state.loadData);
    const isLoading = launchStatus === "loading" || (!areFontsLoaded && !fontError);

    useEffect(() => {
        void loadData();
    }, [loadData]);

    useEffect(() => {
        if (!isLoading) SplashScreen.hide();
    }, [isLoading]);

    if (isLoading) return null;
    return launchStatus === "ready" ? (
        children
    ) : (
        <ErrorScreen cause={launchStatus} onRetry={loadData} />
    );
}

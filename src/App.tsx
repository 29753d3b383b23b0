import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { CrashBoundary } from "@/src/features/launch/components/CrashBoundary";
import { LaunchBoundary } from "@/src/features/launch/components/LaunchBoundary";
import { RootNavigator } from "@/src/navigation/RootNavigator";
import { AppProvider } from "@/src/providers/AppProvider";
import type { AppDependencies } from "@/src/types/dependencies.types";

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
    return (
        <SafeAreaProvider>
            <StatusBar style="auto" />
            <AppProvider dependencies={dependencies}>
                <LaunchBoundary>
                    <CrashBoundary>
                        <RootNavigator />
                    </CrashBoundary>
                </LaunchBoundary>
            </AppProvider>
        </SafeAreaProvider>
    );
}

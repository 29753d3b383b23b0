import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { GuideScreen } from "@/src/features/guide/screens/GuideScreen";
import { MyZonesScreen } from "@/src/features/myZones/screens/MyZonesScreen";
import { OnboardingScreen } from "@/src/features/onboarding/screens/OnboardingScreen";
import {
    getPeriodDetailOptions,
    PeriodDetailScreen,
} from "@/src/features/periodDetail/screens/PeriodDetailScreen";
import { RunDetailScreen } from "@/src/features/runDetail/screens/RunDetailScreen";
import { PrivacyScreen } from "@/src/features/settings/screens/PrivacyScreen";
import { useDeepLinks } from "@/src/hooks/useDeepLinks";
import { useForegroundRefresh } from "@/src/hooks/useForegroundRefresh";
import { useImportWakeLock } from "@/src/hooks/useImportProgress";
import { useSetting } from "@/src/hooks/useStores";
import { TabNavigator } from "@/src/navigation/TabNavigator";
import { useNavigationTheme } from "@/src/theme/useNavigationTheme";
import type { RootStackParams } from "@/src/types/navigation.types";

const Stack = createNativeStackNavigator<RootStackParams>();

/** One route holds both, so that the end of onboarding does not close a screen above it. */
function HomeScreen(): ReactElement {
    return useSetting("onboardingDone") ? <TabNavigator /> : <OnboardingScreen />;
}

/** A separate component, so that its state changes do not render the navigator. */
function LifecycleEffects(): null {
    useForegroundRefresh();
    useImportWakeLock();
    return null;
}

export function RootNavigator(): ReactElement {
    const navigation = useNavigationContainerRef<RootStackParams>();
    useDeepLinks(navigation);

    return (
        <NavigationContainer ref={navigation} theme={useNavigationTheme()}>
            <LifecycleEffects />
            <Stack.Navigator
                screenOptions={{
                    headerBackButtonDisplayMode: "minimal",
                    headerTitleAlign: "center",
                }}
            >
                <Stack.Screen
                    name="Tabs"
                    component={HomeScreen}
                    options={{ headerShown: false, title: "Mostly Easy" }}
                />
                <Stack.Screen
                    name="PeriodDetail"
                    component={PeriodDetailScreen}
                    options={getPeriodDetailOptions}
                />
                <Stack.Screen
                    name="RunDetail"
                    component={RunDetailScreen}
                    options={{ title: "Run" }}
                />
                <Stack.Screen
                    name="MyZones"
                    component={MyZonesScreen}
                    options={{ title: "My zones" }}
                />
                <Stack.Screen
                    name="Guide"
                    component={GuideScreen}
                    options={{ title: "Zones and verdicts" }}
                />
                <Stack.Screen
                    name="Privacy"
                    component={PrivacyScreen}
                    options={{ title: "Privacy note" }}
                />
            </Stack.Navigator>
        </NavigationContainer>
    );
}

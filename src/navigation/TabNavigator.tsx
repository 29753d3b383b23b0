import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BalanceScreen } from "@/src/features/balance/screens/BalanceScreen";
import { CalendarScreen } from "@/src/features/calendar/screens/CalendarScreen";
import { Icon, type IconName } from "@/src/features/components/Icon";
import { SettingsScreen } from "@/src/features/settings/screens/SettingsScreen";
import { VolumeScreen } from "@/src/features/volume/screens/VolumeScreen";
import { TEXT_STYLES } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";
import type { TabParams } from "@/src/types/navigation.types";

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof TabParams, IconName> = {
    Balance: "triangle-outline",
    Volume: "chart-bar",
    Calendar: "calendar-month-outline",
    Settings: "cog-outline",
};

export function TabNavigator(): ReactElement {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    return (
        <Tab.Navigator
            screenOptions={({ route }) => ({
                headerShown: false,
                tabBarAccessibilityLabel: route.name,
                tabBarAllowFontScaling: false,
                tabBarInactiveTintColor: colors.secondaryText,
                tabBarLabelStyle: TEXT_STYLES.captionStrong,
                tabBarStyle: {
                    height: TAB_BAR_HEIGHT + insets.bottom,
                    backgroundColor: colors.card,
                },
                tabBarIcon: ({ focused }) => (
                    <Icon
                        name={TAB_ICONS[route.name]}
                        color={focused ? "accentText" : "secondaryText"}
                        size={24}
                    />
                ),
            })}
        >
            <Tab.Screen name="Balance" component={BalanceScreen} />
            <Tab.Screen name="Volume" component={VolumeScreen} />
            <Tab.Screen name="Calendar" component={CalendarScreen} />
            <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Navigator>
    );
}

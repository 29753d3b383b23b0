import type { NavigatorScreenParams } from "@react-navigation/native";

import type { Period } from "@/src/types/time.types";

export type TabParams = {
    Balance: undefined;
    Volume: undefined;
    Calendar: undefined;
    Settings: undefined;
};

export type RootStackParams = {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabParams>;
    PeriodDetail: { period: Period };
    RunDetail: { runId: string };
    MyZones: undefined;
    Privacy: undefined;
};

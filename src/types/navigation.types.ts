import type { NavigatorScreenParams } from "@react-navigation/native";

import type { Period } from "@/src/types/time.types";
import type { ZoneInput } from "@/src/types/zones.types";

export type TabParams = {
    Balance: undefined;
    Volume: undefined;
    Calendar: undefined;
    Settings: undefined;
};

export type RootStackParams = {
    Tabs: NavigatorScreenParams<TabParams>;
    PeriodDetail: { period: Period };
    RunDetail: { runId: string };
    /** The parameters replace initial values of the form. */
    MyZones: { method?: ZoneInput["method"]; overridesRecordedBounds?: boolean } | undefined;
    Guide: undefined;
    Privacy: undefined;
};

import type { ReactElement } from "react";

import { TabScreen } from "@/src/features/components/screen/TabScreen";
import { DeleteDataSection } from "@/src/features/settings/sections/DeleteDataSection";
import { HealthDataSection } from "@/src/features/settings/sections/HealthDataSection";
import { PrivacySection } from "@/src/features/settings/sections/PrivacySection";
import { TrainingSection } from "@/src/features/settings/sections/TrainingSection";
import { WidgetHelpSection } from "@/src/features/settings/sections/WidgetHelpSection";

export function SettingsScreen(): ReactElement {
    return (
        <TabScreen title="Settings">
            <TrainingSection />
            <HealthDataSection />
            <WidgetHelpSection />
            <PrivacySection />
            <DeleteDataSection />
        </TabScreen>
    );
}

import type { ReactElement } from "react";

import { Card } from "@/src/features/components/Card";
import { CardRows, ListRow } from "@/src/features/components/ListRow";
import { SwitchRow } from "@/src/features/components/SwitchRow";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useSetting, useUpdateSettings } from "@/src/hooks/useStores";

export function PrivacySection(): ReactElement {
    const navigation = useAppNavigation();
    const updateSettings = useUpdateSettings();
    const diagnosticsEnabled = useSetting("diagnosticsEnabled");
    return (
        <Card title="Privacy">
            <SwitchRow
                label="Share diagnostics"
                description="Anonymous crash and speed reports. Never health data, notes or dates."
                value={diagnosticsEnabled}
                onChange={(value) => updateSettings({ diagnosticsEnabled: value })}
            />
            <CardRows>
                <ListRow
                    title="Privacy note"
                    subtitle="Your data stays on this phone"
                    onPress={() => navigation.navigate("Privacy")}
                />
            </CardRows>
        </Card>
    );
}

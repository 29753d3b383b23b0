import type { ReactElement } from "react";
import { Platform } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";

export function WidgetHelpSection(): ReactElement {
    const menuPath = Platform.OS === "ios" ? "Edit, then Add Widget" : "Widgets";
    return (
        <Card title="Widgets">
            <AppText>
                Touch and hold your home screen, tap {menuPath}, and choose Mostly Easy. The small
                widget counts days run this month. The medium one shows this week’s pyramid.
            </AppText>
            <AppText variant="caption" color="secondaryText">
                Open the app every two days to keep them current.
            </AppText>
        </Card>
    );
}

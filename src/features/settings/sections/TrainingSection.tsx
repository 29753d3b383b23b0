import type { ReactElement } from "react";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { ListRow } from "@/src/features/components/ListRow";
import { SegmentedControl } from "@/src/features/components/SegmentedControl";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useSetting, useUpdateSettings } from "@/src/hooks/useStores";
import { IDEAL_ZONE_PCT } from "@/src/utils/zones/idealShapes";

export function TrainingSection(): ReactElement {
    const navigation = useAppNavigation();
    const updateSettings = useUpdateSettings();
    const targetModel = useSetting("targetModel");
    const weekStart = useSetting("weekStart");
    const thresholds = useSetting("myZones")?.thresholdsBpm;

    return (
        <Card title="Training">
            <AppText variant="label">Target model</AppText>
            <SegmentedControl
                name="Target model"
                options={["pyramidal", "polarized"]}
                labels={{ pyramidal: "Pyramidal", polarized: "Polarized 80/20" }}
                value={targetModel}
                onChange={(value) => updateSettings({ targetModel: value })}
            />
            <AppText variant="caption" color="secondaryText">
                Ideal time in Zones 1 to 5: {IDEAL_ZONE_PCT[targetModel].join(" / ")}%
            </AppText>
            <AppText variant="label">Week starts on</AppText>
            <SegmentedControl
                name="Week starts on"
                options={["mon", "sun"]}
                labels={{ mon: "Monday", sun: "Sunday" }}
                value={weekStart}
                onChange={(value) => updateSettings({ weekStart: value })}
            />
            <ListRow
                title="My zones"
                subtitle={
                    thresholds
                        ? `Z2 to Z5 start at ${thresholds.join(" / ")} bpm`
                        : "Not set. For runs recorded without zones."
                }
                onPress={() => navigation.navigate("MyZones")}
            />
        </Card>
    );
}

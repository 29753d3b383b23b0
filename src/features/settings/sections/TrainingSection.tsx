import type { ReactElement } from "react";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { CardRows, ListRow } from "@/src/features/components/ListRow";
import { SegmentedControl } from "@/src/features/components/SegmentedControl";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useSetting, useUpdateSettings } from "@/src/hooks/useStores";
import { IDEAL_ZONE_PCT } from "@/src/utils/zones/idealShapes";

export function TrainingSection(): ReactElement {
    const navigation = useAppNavigation();
    const updateSettings = useUpdateSettings();
    const targetModel = useSetting("targetModel");
    const weekStart = useSetting("weekStart");
    const myZones = useSetting("myZones");

    return (
        <Card title="Training">
            <AppText variant="label">Week starts on</AppText>
            <SegmentedControl
                name="Week starts on"
                options={["mon", "sun"]}
                labels={{ mon: "Monday", sun: "Sunday" }}
                value={weekStart}
                onChange={(value) => updateSettings({ weekStart: value })}
            />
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
            <CardRows>
                <ListRow
                    title="What the models mean"
                    subtitle="Zones, verdicts and why 80%"
                    onPress={() => navigation.navigate("Guide")}
                />
                <ListRow
                    title="My zones"
                    subtitle={
                        myZones
                            ? `Z2 to Z5 start at ${myZones.thresholdsBpm.join(" / ")} bpm`
                            : "Not set. Your age is enough to start."
                    }
                    onPress={() => navigation.navigate("MyZones")}
                />
            </CardRows>
        </Card>
    );
}

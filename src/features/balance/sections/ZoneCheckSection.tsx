import type { ReactElement } from "react";

import { AppText } from "@/src/features/components/AppText";
import { Button } from "@/src/features/components/Button";
import { ButtonRow } from "@/src/features/components/ButtonRow";
import { Card } from "@/src/features/components/Card";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useUpdateSettings } from "@/src/hooks/useStores";
import type { ZoneCheck } from "@/src/utils/balance/zoneAdvice";

export function ZoneCheckSection({ zone3StartBpm, peakBpm, pctOfPeak }: ZoneCheck): ReactElement {
    const navigation = useAppNavigation();
    const updateSettings = useUpdateSettings();
    return (
        <Card title="Your zones may be set too low">
            <AppText>
                Zone 3 starts at {zone3StartBpm} bpm, only {Math.round(pctOfPeak)}% of the {peakBpm}{" "}
                bpm in your runs. If you can talk in full sentences at {zone3StartBpm}, that is
                still easy.
            </AppText>
            <ButtonRow>
                <Button
                    label="Check my zones"
                    onPress={() =>
                        navigation.navigate("MyZones", {
                            method: "estimate",
                            overridesRecordedBounds: true,
                        })
                    }
                />
                <Button
                    label="Keep them"
                    variant="secondary"
                    onPress={() => updateSettings({ zoneCheckDismissed: true })}
                />
            </ButtonRow>
        </Card>
    );
}

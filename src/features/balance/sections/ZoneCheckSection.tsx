import { type ReactElement, useMemo } from "react";

import { AppText } from "@/src/features/components/AppText";
import { Button } from "@/src/features/components/Button";
import { ButtonRow } from "@/src/features/components/ButtonRow";
import { Card } from "@/src/features/components/Card";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useUpdateSettings } from "@/src/hooks/useStores";
import { checkZones } from "@/src/utils/balance/zoneChecks";
import type { PeriodContext } from "@/src/utils/periods/periodContext";

type Props = { periodContext: PeriodContext };

export function ZoneCheckSection({
    periodContext: { runLog, todayMs },
}: Props): ReactElement | null {
    const navigation = useAppNavigation();
    const updateSettings = useUpdateSettings();
    const zoneCheck = useMemo(() => checkZones(runLog, todayMs), [runLog, todayMs]);
    if (!zoneCheck) return null;

    const { zone3StartBpm, peakBpm, pctOfPeak } = zoneCheck;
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

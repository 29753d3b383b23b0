import { type ReactElement, useMemo } from "react";

import { AppText } from "@/src/features/components/AppText";
import { Button } from "@/src/features/components/Button";
import { ButtonRow } from "@/src/features/components/ButtonRow";
import { Card } from "@/src/features/components/Card";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useUpdateSettings } from "@/src/hooks/useStores";
import type { RunLog } from "@/src/types/runs.types";
import type { ZoneThresholds } from "@/src/types/zones.types";
import { findMissingZones } from "@/src/utils/balance/zoneChecks";
import { formatCount } from "@/src/utils/format/quantities";

export function MissingZonesSection({ runLog }: { runLog: RunLog }): ReactElement | null {
    const navigation = useAppNavigation();
    const updateSettings = useUpdateSettings();
    const missingZones = useMemo(() => findMissingZones(runLog), [runLog]);
    if (!missingZones) return null;
    const { runCount, watchThresholdsBpm } = missingZones;

    function saveCustomZones(thresholdsBpm: ZoneThresholds): void {
        void updateSettings({
            myZones: { input: { method: "custom" }, thresholdsBpm, overridesRecordedBounds: false },
        });
    }

    return (
        <Card
            title={`${formatCount(runCount, "run")} ${runCount === 1 ? "needs" : "need"} your zones`}
        >
            <AppText>
                {watchThresholdsBpm
                    ? "Older runs recorded without zones can use those of your latest run."
                    : "Runs recorded without zones count once you set your own. Your age is enough to start."}
            </AppText>
            <ButtonRow>
                {watchThresholdsBpm && (
                    <Button
                        label="Use my watch’s zones"
                        onPress={() => saveCustomZones(watchThresholdsBpm)}
                    />
                )}
                <Button
                    label="Set my zones"
                    variant={watchThresholdsBpm ? "secondary" : "primary"}
                    onPress={() => navigation.navigate("MyZones")}
                />
            </ButtonRow>
        </Card>
    );
}

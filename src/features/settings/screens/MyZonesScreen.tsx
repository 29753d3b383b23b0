import type { ReactElement } from "react";

import { AppText } from "@/src/features/components/AppText";
import { Button } from "@/src/features/components/Button";
import { Card } from "@/src/features/components/Card";
import { StackScreen } from "@/src/features/components/screen/StackScreen";
import { BpmField } from "@/src/features/settings/components/BpmField";
import { useDiscardConfirmation } from "@/src/hooks/useDiscardConfirmation";
import { useSetting, useUpdateSettings } from "@/src/hooks/useStores";
import { useZonesForm } from "@/src/hooks/useZonesForm";
import type { ZoneThresholds } from "@/src/types/zones.types";
import { formatZoneName } from "@/src/utils/format/labels";
import { ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

export function MyZonesScreen(): ReactElement {
    const savedThresholds = useSetting("myZones")?.thresholdsBpm ?? null;
    const updateSettings = useUpdateSettings();
    const form = useZonesForm(savedThresholds);
    const closeScreen = useDiscardConfirmation(form.isDirty);

    function applyThresholds(thresholds: ZoneThresholds | null): void {
        void updateSettings({
            myZones: thresholds && {
                input: { method: "custom" },
                thresholdsBpm: thresholds,
                overridesRecordedBounds: false,
            },
        });
        closeScreen();
    }

    function saveForm(): void {
        const thresholds = form.submitForm();
        if (thresholds) applyThresholds(thresholds);
    }

    return (
        <StackScreen>
            <AppText color="secondaryText">
                These zones apply to runs that have heart rate but were recorded without zones.
                Other runs keep their own.
            </AppText>
            <Card>
                <BpmField label="Maximum heart rate" {...form.maxHeartRateField} />
                <AppText variant="caption" color="secondaryText">
                    Fills in the zones below at 60, 70, 80 and 90% of it. Your watch’s zone settings
                    usually show it.
                </AppText>
            </Card>
            <Card>
                {ZONE_INDEXES.slice(1).map((zoneIndex, fieldIndex) => (
                    <BpmField
                        key={zoneIndex}
                        label={`${formatZoneName(zoneIndex)} starts at`}
                        zoneIndex={zoneIndex}
                        {...form.thresholdFields[fieldIndex]}
                    />
                ))}
                <AppText variant="caption" color="secondaryText">
                    {form.isPrefilledFromRun &&
                        !form.isDirty &&
                        "Filled in from your latest run with zones. "}
                    Everything below Zone 2 is Zone 1.
                </AppText>
            </Card>
            <Button label="Save zones" onPress={saveForm} />
            {savedThresholds && (
                <Button
                    label="Clear my zones"
                    variant="destructive"
                    onPress={() => applyThresholds(null)}
                />
            )}
        </StackScreen>
    );
}

import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import isEqual from "fast-deep-equal";
import { type ReactElement, useMemo, useRef, useState } from "react";
import type { ScrollView } from "react-native";

import { Button } from "@/src/features/components/Button";
import { Card } from "@/src/features/components/Card";
import { StackScreen } from "@/src/features/components/screen/StackScreen";
import { SegmentedControl } from "@/src/features/components/SegmentedControl";
import { SwitchRow } from "@/src/features/components/SwitchRow";
import { ClearZonesSection } from "@/src/features/myZones/sections/ClearZonesSection";
import { MethodFieldsSection } from "@/src/features/myZones/sections/MethodFieldsSection";
import { PreviewSection } from "@/src/features/myZones/sections/PreviewSection";
import { useDiscardConfirmation } from "@/src/hooks/useDiscardConfirmation";
import { usePeriodContext } from "@/src/hooks/usePeriodContext";
import { useSetting, useUpdateSettings } from "@/src/hooks/useStores";
import type { RootStackParams } from "@/src/types/navigation.types";
import type { Settings } from "@/src/types/settings.types";
import { findCurrentThresholds } from "@/src/utils/runs/runQueries";
import { findPeakBpm } from "@/src/utils/zones/peakHeartRate";
import {
    buildZoneFormValues,
    parseZoneForm,
    type ZoneFormValues,
} from "@/src/utils/zones/zoneForm";
import { buildZonePreview } from "@/src/utils/zones/zonePreview";

type Props = NativeStackScreenProps<RootStackParams, "MyZones">;

export function MyZonesScreen({ route }: Props): ReactElement {
    const { runLog, todayMs } = usePeriodContext();
    const savedZones = useSetting("myZones");
    const updateSettings = useUpdateSettings();
    const peakBpm = useMemo(() => findPeakBpm(runLog, todayMs), [runLog, todayMs]);
    const preview = useMemo(() => buildZonePreview(runLog), [runLog]);
    const hasRecordedBounds = runLog.some(({ run }) => run.zoneBoundsBpm);
    const currentThresholdsBpm = findCurrentThresholds(runLog, savedZones);

    const [initialValues] = useState<ZoneFormValues>({
        ...buildZoneFormValues(savedZones, savedZones?.thresholdsBpm ?? currentThresholdsBpm),
        ...route.params,
    });
    const [values, setValues] = useState(initialValues);
    const [submittedMethod, setSubmittedMethod] = useState<ZoneFormValues["method"] | null>(null);
    const { zones, errors } = parseZoneForm(values, peakBpm);
    // Selecting another method without typing leaves nothing to discard.
    const closeScreen = useDiscardConfirmation(
        !isEqual(values, { ...initialValues, method: values.method }),
    );
    const scrollViewRef = useRef<ScrollView>(null);

    function changeValues(changes: Partial<ZoneFormValues>): void {
        setValues((current) => ({ ...current, ...changes }));
    }

    function saveAndClose(changes: Partial<Settings>): void {
        void updateSettings(changes);
        closeScreen();
    }

    function submitForm(): void {
        if (zones) {
            const overridesRecordedBounds = hasRecordedBounds && values.overridesRecordedBounds;
            saveAndClose({
                myZones: { ...zones, overridesRecordedBounds },
                zoneCheckDismissed: true,
            });
        } else {
            setSubmittedMethod(values.method);
            scrollViewRef.current?.scrollTo({ y: 0 });
        }
    }

    return (
        <StackScreen scrollViewRef={scrollViewRef}>
            <SegmentedControl
                name="Method"
                options={["estimate", "threshold", "custom"]}
                labels={{ estimate: "Estimate", threshold: "Threshold", custom: "Custom" }}
                value={values.method}
                onChange={(method) => changeValues({ method })}
            />
            <MethodFieldsSection
                values={values}
                errors={submittedMethod === values.method ? errors : {}}
                peakBpm={peakBpm}
                onChange={changeValues}
            />
            <PreviewSection
                preview={preview}
                currentThresholdsBpm={currentThresholdsBpm}
                newThresholdsBpm={zones?.thresholdsBpm ?? null}
            />
            {hasRecordedBounds && (
                <Card>
                    <SwitchRow
                        label="Use instead of my watch’s zones"
                        description="Off: only for runs recorded without zones."
                        value={values.overridesRecordedBounds}
                        onChange={(overridesRecordedBounds) =>
                            changeValues({ overridesRecordedBounds })
                        }
                    />
                </Card>
            )}
            <Button label="Save zones" onPress={submitForm} />
            {savedZones && (
                <ClearZonesSection
                    runLog={runLog}
                    onClear={() => saveAndClose({ myZones: null })}
                />
            )}
        </StackScreen>
    );
}

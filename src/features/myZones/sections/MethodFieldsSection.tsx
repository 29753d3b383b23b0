import type { ReactElement } from "react";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { type FieldState, NumberField } from "@/src/features/myZones/components/NumberField";
import { formatZoneName } from "@/src/utils/format/labels";
import { DEFAULT_RESTING_BPM } from "@/src/utils/zones/zoneEstimates";
import {
    getDefaultMaxBpm,
    ZONE_START_FIELDS,
    type ZoneField,
    type ZoneFormErrors,
    type ZoneFormValues,
} from "@/src/utils/zones/zoneForm";
import { ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

const FOOTNOTES: Record<ZoneFormValues["method"], string> = {
    estimate: "An estimate does not apply if medication or a heart condition affects your pulse.",
    threshold: "Zones 2 to 5 start at 85, 90, 95 and 100% of it.",
    custom: "Everything below Zone 2 is Zone 1.",
};

type Props = {
    values: ZoneFormValues;
    errors: ZoneFormErrors;
    peakBpm: number | null;
    onChange(changes: Partial<ZoneFormValues>): void;
};

export function MethodFieldsSection({ values, errors, peakBpm, onChange }: Props): ReactElement {
    function getFieldState(field: ZoneField): FieldState {
        return {
            value: values[field],
            error: errors[field],
            onChange: (text) => onChange({ [field]: text }),
        };
    }

    return (
        <Card>
            {values.method === "estimate" && (
                <>
                    <NumberField label="Age" unit="years" {...getFieldState("ageYears")} />
                    <NumberField
                        label="Maximum heart rate"
                        description={
                            peakBpm === null ? "Optional" : `Optional. Your runs reach ${peakBpm}.`
                        }
                        placeholder={getDefaultMaxBpm(values, peakBpm)?.toString()}
                        {...getFieldState("maxBpm")}
                    />
                    <NumberField
                        label="Resting heart rate"
                        description="Optional"
                        placeholder={String(DEFAULT_RESTING_BPM)}
                        {...getFieldState("restingBpm")}
                    />
                </>
            )}
            {values.method === "threshold" && (
                <NumberField
                    label="Threshold heart rate"
                    description="What you could hold for about an hour’s race"
                    {...getFieldState("thresholdBpm")}
                />
            )}
            {values.method === "custom" &&
                ZONE_INDEXES.slice(1).map((zoneIndex, fieldIndex) => (
                    <NumberField
                        key={zoneIndex}
                        label={`${formatZoneName(zoneIndex)} starts at`}
                        zoneIndex={zoneIndex}
                        {...getFieldState(ZONE_START_FIELDS[fieldIndex])}
                    />
                ))}
            <AppText variant="caption" color="secondaryText">
                {FOOTNOTES[values.method]}
            </AppText>
        </Card>
    );
}

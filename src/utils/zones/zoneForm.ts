import type { MyZones, ZoneInput, ZoneThresholds } from "@/src/types/zones.types";
import { formatZoneName } from "@/src/utils/format/labels";
import { parseTypedInteger } from "@/src/utils/input/numberInput";
import {
    DEFAULT_RESTING_BPM,
    estimateFromLactateThreshold,
    estimateMaxBpm,
    estimateReserveThresholds,
} from "@/src/utils/zones/zoneEstimates";

const ZONE_START_RANGE = { min: 60, max: 230 };

const FIELD_RANGES = {
    ageYears: { min: 10, max: 100 },
    maxBpm: { min: 100, max: 230 },
    restingBpm: { min: 25, max: 120 },
    thresholdBpm: { min: 90, max: 220 },
    zone2Bpm: ZONE_START_RANGE,
    zone3Bpm: ZONE_START_RANGE,
    zone4Bpm: ZONE_START_RANGE,
    zone5Bpm: ZONE_START_RANGE,
};

// A smaller heart rate reserve gives zones under 2 bpm wide.
const MIN_RESERVE_BPM = 20;

export const ZONE_START_FIELDS = ["zone2Bpm", "zone3Bpm", "zone4Bpm", "zone5Bpm"] as const;

export type ZoneField = keyof typeof FIELD_RANGES;

export type ZoneFormValues = Record<ZoneField, string> & {
    method: ZoneInput["method"];
    overridesRecordedBounds: boolean;
};

export type ZoneFormErrors = Partial<Record<ZoneField, string>>;

/** `zones` is `null` while a field has an error. */
type ParsedForm = {
    zones: Pick<MyZones, "input" | "thresholdsBpm"> | null;
    errors: ZoneFormErrors;
};

/** `value` is `null` for a blank or invalid field. */
type ParsedField = { value: number | null; error?: string };

function formatRangeError(field: ZoneField): string {
    return `Enter a number from ${FIELD_RANGES[field].min} to ${FIELD_RANGES[field].max}.`;
}

function parseOptionalField(values: ZoneFormValues, field: ZoneField): ParsedField {
    const value = parseTypedInteger(values[field]);
    const { min, max } = FIELD_RANGES[field];
    const isValid = value === null || (value >= min && value <= max);
    return isValid ? { value } : { value: null, error: formatRangeError(field) };
}

function parseRequiredField(values: ZoneFormValues, field: ZoneField): ParsedField {
    const { value } = parseOptionalField(values, field);
    return value === null ? { value, error: formatRangeError(field) } : { value };
}

/** Returns the maximum that applies while its field is blank, or `null` without a valid age. */
export function getDefaultMaxBpm(values: ZoneFormValues, peakBpm: number | null): number | null {
    const ageYears = parseOptionalField(values, "ageYears").value;
    return ageYears === null ? null : estimateMaxBpm(ageYears, peakBpm);
}

function parseEstimate(values: ZoneFormValues, peakBpm: number | null): ParsedForm {
    const age = parseOptionalField(values, "ageYears");
    const max = parseOptionalField(values, "maxBpm");
    const resting = parseOptionalField(values, "restingBpm");
    if (age.error || max.error || resting.error) {
        return {
            zones: null,
            errors: { ageYears: age.error, maxBpm: max.error, restingBpm: resting.error },
        };
    }

    const maxBpm = max.value ?? getDefaultMaxBpm(values, peakBpm);
    if (maxBpm === null) {
        return { zones: null, errors: { ageYears: "Enter your age or your maximum heart rate." } };
    }
    const restingBpm = resting.value ?? DEFAULT_RESTING_BPM;
    if (maxBpm - restingBpm < MIN_RESERVE_BPM) {
        const error = `This must be at least ${MIN_RESERVE_BPM} bpm below your maximum of ${maxBpm}.`;
        return { zones: null, errors: { restingBpm: error } };
    }
    return {
        zones: {
            input: {
                method: "estimate",
                ageYears: age.value,
                maxBpm: max.value,
                restingBpm: resting.value,
            },
            thresholdsBpm: estimateReserveThresholds(maxBpm, restingBpm),
        },
        errors: {},
    };
}

function parseThreshold(values: ZoneFormValues): ParsedForm {
    const { value, error } = parseRequiredField(values, "thresholdBpm");
    if (value === null) return { zones: null, errors: { thresholdBpm: error } };
    return {
        zones: {
            input: { method: "threshold", thresholdBpm: value },
            thresholdsBpm: estimateFromLactateThreshold(value),
        },
        errors: {},
    };
}

function parseCustom(values: ZoneFormValues): ParsedForm {
    const fields = ZONE_START_FIELDS.map((field) => parseRequiredField(values, field));
    const errorEntries = fields.map(({ value, error }, index) => {
        const previousBpm = index === 0 ? null : fields[index - 1].value;
        const isAscending = value === null || previousBpm === null || value > previousBpm;
        const orderError = `${formatZoneName(index + 1)} must start above ${formatZoneName(index)} (${previousBpm} bpm).`;
        return [ZONE_START_FIELDS[index], isAscending ? error : orderError];
    });
    if (errorEntries.some(([, error]) => error)) {
        return { zones: null, errors: Object.fromEntries(errorEntries) };
    }
    const thresholdsBpm = fields.map(({ value }) => value) as ZoneThresholds;
    return { zones: { input: { method: "custom" }, thresholdsBpm }, errors: {} };
}

/** Reads only the fields of the selected method. */
export function parseZoneForm(values: ZoneFormValues, peakBpm: number | null): ParsedForm {
    if (values.method === "estimate") return parseEstimate(values, peakBpm);
    return values.method === "threshold" ? parseThreshold(values) : parseCustom(values);
}

function formatField(value: number | null | undefined): string {
    return String(value ?? "");
}

/** `customThresholdsBpm` prefills the Custom method. */
export function buildZoneFormValues(
    myZones: MyZones | null,
    customThresholdsBpm: ZoneThresholds | null,
): ZoneFormValues {
    const estimateInput = myZones?.input.method === "estimate" ? myZones.input : null;
    const thresholdInput = myZones?.input.method === "threshold" ? myZones.input : null;
    return {
        method: myZones?.input.method ?? "estimate",
        overridesRecordedBounds: myZones?.overridesRecordedBounds ?? false,
        ageYears: formatField(estimateInput?.ageYears),
        maxBpm: formatField(estimateInput?.maxBpm),
        restingBpm: formatField(estimateInput?.restingBpm),
        thresholdBpm: formatField(thresholdInput?.thresholdBpm),
        zone2Bpm: formatField(customThresholdsBpm?.[0]),
        zone3Bpm: formatField(customThresholdsBpm?.[1]),
        zone4Bpm: formatField(customThresholdsBpm?.[2]),
        zone5Bpm: formatField(customThresholdsBpm?.[3]),
    };
}

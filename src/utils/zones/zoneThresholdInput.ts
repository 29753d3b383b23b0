import type { ZoneThresholds } from "@/src/types/zones.types";
import { formatZoneName } from "@/src/utils/format/labels";

const MIN_THRESHOLD_BPM = 60;
// The lowest maximum whose 60% is a valid threshold.
const MIN_MAX_HEART_RATE_BPM = 100;
const MAX_INPUT_BPM = 230;
const THRESHOLD_PCT_OF_MAX = [60, 70, 80, 90];

// Code points of 0 on Arabic, Persian, Devanagari and Bengali number pads.
const NATIVE_ZERO_CODES = [0x660, 0x6f0, 0x966, 0x9e6];

type FieldResult = { bpm: number; error: null } | { bpm: null; error: string };

function convertNativeDigit(character: string): string {
    const code = character.charCodeAt(0);
    const zeroCode = NATIVE_ZERO_CODES.find((zero) => code >= zero && code <= zero + 9);
    return zeroCode === undefined ? character : String(code - zeroCode);
}

/** Accepts surrounding spaces, a zero fraction, a "bpm" suffix, and full-width or native digits. */
function parseBpmField(text: string, fieldName: string, minBpm: number): FieldResult {
    const normalized = text.normalize("NFKC").replace(/\D/g, convertNativeDigit).trim();
    const match = /^(\d+)(?:[.,]0*)?\s*(?:bpm)?$/i.exec(normalized);
    if (!match) return { bpm: null, error: `${fieldName} needs a whole number.` };

    const bpm = Number(match[1]);
    if (bpm < minBpm || bpm > MAX_INPUT_BPM) {
        return {
            bpm: null,
            error: `${fieldName} must be between ${minBpm} and ${MAX_INPUT_BPM} bpm.`,
        };
    }
    return { bpm, error: null };
}

export function parseMaxHeartRate(text: string): FieldResult {
    return parseBpmField(text, "Maximum heart rate", MIN_MAX_HEART_RATE_BPM);
}

export function deriveThresholds(maxHeartRateBpm: number): number[] {
    return THRESHOLD_PCT_OF_MAX.map((pct) => Math.ceil((maxHeartRateBpm * pct) / 100));
}

/** `texts` and `errors` have one element for each of Zones 2 to 5. */
export function parseThresholds(texts: string[]): {
    thresholds: ZoneThresholds | null;
    errors: (string | null)[];
} {
    const fields = texts.map((text, index) =>
        parseBpmField(text, formatZoneName(index + 1), MIN_THRESHOLD_BPM),
    );
    const errors = fields.map(({ bpm, error }, index) => {
        const previousBpm = index === 0 ? null : fields[index - 1].bpm;
        if (bpm === null || previousBpm === null || bpm > previousBpm) return error;
        return `${formatZoneName(index + 1)} must start above ${formatZoneName(index)} (${previousBpm} bpm).`;
    });
    const isValid = errors.every((error) => error === null);
    return {
        thresholds: isValid ? (fields.map(({ bpm }) => bpm) as ZoneThresholds) : null,
        errors,
    };
}

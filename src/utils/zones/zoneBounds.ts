import type { ZoneBounds, ZoneThresholds } from "@/src/types/zones.types";

// A unit conversion in HealthKit can turn 125 into 125.00000000000001.
const CONVERSION_ERROR_BPM = 1e-4;

export function isStrictlyAscending(values: readonly number[]): boolean {
    return values.every((value, index) => index === 0 || value > values[index - 1]);
}

export function getZoneThresholds(boundsBpm: ZoneBounds): ZoneThresholds {
    return [boundsBpm[1], boundsBpm[2], boundsBpm[3], boundsBpm[4]];
}

/** Easy running stays under this heart rate. */
export function getZone3StartBpm(thresholdsBpm: ZoneThresholds): number {
    return thresholdsBpm[1];
}

export function getOpenBounds(thresholdsBpm: ZoneThresholds): ZoneBounds {
    return [null, ...thresholdsBpm, null];
}

/**
 * Rounds recorded bounds up to whole bpm, which keeps every whole-bpm sample in its zone.
 * An outer bound of 0 is an open end. Returns `null` unless they describe five ascending zones.
 */
export function normalizeZoneBounds(boundsBpm: readonly (number | null)[]): ZoneBounds | null {
    const rounded = boundsBpm.map((bpm) =>
        bpm && Number.isFinite(bpm) ? Math.ceil(bpm - CONVERSION_ERROR_BPM) : null,
    );
    const [minimum, zone2, zone3, zone4, zone5, maximum] = rounded;
    if (rounded.length !== 6 || !zone2 || !zone3 || !zone4 || !zone5) return null;
    if (!isStrictlyAscending(rounded.filter((bpm) => bpm !== null))) return null;
    return [minimum, zone2, zone3, zone4, zone5, maximum];
}

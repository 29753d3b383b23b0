import type { Run, RunZones, ZoneBoundsSource } from "@/src/types/runs.types";
import type { HeartRateHistogram, ZoneBounds, ZoneThresholds } from "@/src/types/zones.types";
import { getRunCharacter } from "@/src/utils/runs/runCharacter";
import { getHistogramSec } from "@/src/utils/zones/heartRateHistogram";
import { computeZoneSec } from "@/src/utils/zones/zoneTime";

const MIN_HEART_RATE_SEC = 60;

const NO_ZONES: RunZones = {
    zoneSec: [0, 0, 0, 0, 0],
    zoneBoundsBpm: null,
    zoneBoundsSource: null,
    hasZoneData: false,
    character: null,
};

function classifyHistogram(
    histogram: HeartRateHistogram,
    zoneBoundsBpm: ZoneBounds,
    zoneBoundsSource: ZoneBoundsSource,
): RunZones {
    const zoneSec = computeZoneSec(histogram, zoneBoundsBpm);
    const character = getRunCharacter(zoneSec);
    return { zoneSec, zoneBoundsBpm, zoneBoundsSource, hasZoneData: true, character };
}

/** `recordedBounds` take precedence over `fallbackThresholds`. */
export function computeRunZones(
    histogram: HeartRateHistogram,
    recordedBounds: ZoneBounds | null,
    fallbackThresholds: ZoneThresholds | null,
): RunZones {
    if (getHistogramSec(histogram) < MIN_HEART_RATE_SEC) return NO_ZONES;
    if (recordedBounds) return classifyHistogram(histogram, recordedBounds, "workout");
    if (!fallbackThresholds) return NO_ZONES;
    return classifyHistogram(histogram, [null, ...fallbackThresholds, null], "settings");
}

/** Whether `run` lacks zone data only because it has no bounds. */
export function needsFallbackZones(run: Run): boolean {
    return !run.hasZoneData && run.heartRateSec >= MIN_HEART_RATE_SEC;
}

/** Whether `run` has no recorded bounds and was computed with other values than `thresholds`. */
export function hasStaleFallbackZones(run: Run, thresholds: ZoneThresholds | null): boolean {
    if (run.zoneBoundsSource !== "settings") return thresholds !== null && needsFallbackZones(run);
    return !thresholds?.every((bpm, index) => bpm === run.zoneBoundsBpm?.[index + 1]);
}

import type { HeartRateHistogram, ZoneBounds, ZoneValues } from "@/src/types/zones.types";
import { mapZones } from "@/src/utils/zones/zoneValues";

/**
 * Returns whole seconds per zone. Lower bounds are inclusive; time below Zone 1 counts as Zone 1,
 * and time above Zone 5 as Zone 5. Rounding is cumulative, so the sum equals the rounded total.
 */
export function computeZoneSec(
    { minBpm, durationsMs }: HeartRateHistogram,
    zoneBoundsBpm: ZoneBounds,
): ZoneValues {
    const [, zone2Bpm, zone3Bpm, zone4Bpm, zone5Bpm] = zoneBoundsBpm;
    const upperBoundsBpm = [zone2Bpm, zone3Bpm, zone4Bpm, zone5Bpm, Infinity];

    const cumulativeSec = [0];
    let cumulativeMs = 0;
    let index = 0;
    for (const upperBoundBpm of upperBoundsBpm) {
        const endIndex = Math.min(upperBoundBpm - minBpm, durationsMs.length);
        for (; index < endIndex; index++) cumulativeMs += durationsMs[index];
        cumulativeSec.push(Math.round(cumulativeMs / 1000));
    }
    return mapZones((zoneIndex) => cumulativeSec[zoneIndex + 1] - cumulativeSec[zoneIndex]);
}

import type { HeartRateHistogram, ZoneBounds, ZoneValues } from "@/src/types/zones.types";

/** Returns the seconds from `startBpm` up to, and without, `endBpm`. */
function sumBpmRange(
    { minBpm, durationsSec }: HeartRateHistogram,
    startBpm: number,
    endBpm: number,
): number {
    const endIndex = Math.min(endBpm - minBpm, durationsSec.length);
    let totalSec = 0;
    for (let index = Math.max(startBpm - minBpm, 0); index < endIndex; index++) {
        totalSec += durationsSec[index];
    }
    return totalSec;
}

/**
 * Returns the seconds per zone. Bounds are whole bpm, and lower bounds are inclusive.
 * Time below Zone 1 counts as Zone 1, and time above Zone 5 as Zone 5.
 */
export function computeZoneSec(
    histogram: HeartRateHistogram,
    zoneBoundsBpm: ZoneBounds,
): ZoneValues {
    return [
        sumBpmRange(histogram, 0, zoneBoundsBpm[1]),
        sumBpmRange(histogram, zoneBoundsBpm[1], zoneBoundsBpm[2]),
        sumBpmRange(histogram, zoneBoundsBpm[2], zoneBoundsBpm[3]),
        sumBpmRange(histogram, zoneBoundsBpm[3], zoneBoundsBpm[4]),
        sumBpmRange(histogram, zoneBoundsBpm[4], Infinity),
    ];
}

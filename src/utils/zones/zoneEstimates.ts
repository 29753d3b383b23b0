import type { ZoneThresholds } from "@/src/types/zones.types";

export const DEFAULT_RESTING_BPM = 60;

// The starts of Zones 2 to 5. docs/rules.md describes each method.
const RESERVE_PCT: ZoneThresholds = [60, 70, 80, 90];
const LACTATE_THRESHOLD_PCT: ZoneThresholds = [85, 90, 95, 100];

function scalePercentages(
    percentages: ZoneThresholds,
    baseBpm: number,
    rangeBpm: number,
): ZoneThresholds {
    const [zone2, zone3, zone4, zone5] = percentages.map((pct) =>
        Math.round(baseBpm + (rangeBpm * pct) / 100),
    );
    return [zone2, zone3, zone4, zone5];
}

export function estimateReserveThresholds(maxBpm: number, restingBpm: number): ZoneThresholds {
    return scalePercentages(RESERVE_PCT, restingBpm, maxBpm - restingBpm);
}

export function estimateFromLactateThreshold(thresholdBpm: number): ZoneThresholds {
    return scalePercentages(LACTATE_THRESHOLD_PCT, 0, thresholdBpm);
}

/** `peakBpm` is only a lower bound of the maximum, so it can raise the estimate but not lower it. */
export function estimateMaxBpm(ageYears: number, peakBpm: number | null): number {
    return Math.max(Math.round(208 - 0.7 * ageYears), peakBpm ?? 0);
}

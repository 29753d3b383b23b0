import type { TargetModel, ZoneValues } from "@/src/types/zones.types";

export const IDEAL_ZONE_PCT: Record<TargetModel, ZoneValues> = {
    pyramidal: [50, 30, 12, 5, 3],
    polarized: [70, 10, 5, 10, 5],
};

/** Minimum share of Zone 1 + Zone 2 in both target models. */
export const EASY_TARGET_PCT = 80;

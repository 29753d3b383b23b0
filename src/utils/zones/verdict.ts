import type { TargetModel, Verdict, VerdictTone, ZoneValues } from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { getIntensityShares } from "@/src/utils/zones/zoneValues";

export const MIN_VERDICT_MINUTES = 30;
export const MAX_HARD_PCT = 25;
export const MAX_ZONE_3_PCT = 20;
export const MIN_POLARIZED_EASY_PCT = 75;

/** Returns the lowest zone that has more time than the zone below it, or -1. */
export function findInvertedZone(zoneSec: ZoneValues): number {
    return zoneSec.findIndex((seconds, index) => index > 0 && seconds > zoneSec[index - 1]);
}

export function hasTooLittleData(zoneSec: ZoneValues): boolean {
    return sumValues(zoneSec) < MIN_VERDICT_MINUTES * 60;
}

export function exceedsZone3Limit(zoneSec: ZoneValues): boolean {
    return getIntensityShares(zoneSec).zone3Pct > MAX_ZONE_3_PCT;
}

export function getVerdict(zoneSec: ZoneValues): Verdict {
    const { easyPct, zone3Pct, hardPct } = getIntensityShares(zoneSec);
    if (hasTooLittleData(zoneSec)) return "tooLittleData";
    if (hardPct > MAX_HARD_PCT) return "topHeavy";
    if (exceedsZone3Limit(zoneSec)) return "middleHeavy";
    if (easyPct >= MIN_POLARIZED_EASY_PCT && hardPct > zone3Pct) return "polarized";
    return findInvertedZone(zoneSec) === -1 ? "pyramidal" : "unbalanced";
}

export function getVerdictTone(verdict: Verdict, targetModel: TargetModel): VerdictTone {
    if (verdict === targetModel) return "success";
    return verdict === "middleHeavy" || verdict === "topHeavy" ? "warning" : "neutral";
}

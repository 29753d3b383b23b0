import type {
    TargetModel,
    Verdict,
    VerdictTone,
    ZoneIndex,
    ZoneValues,
} from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { getIntensityShares, ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

export const MIN_VERDICT_MINUTES = 30;
export const MAX_HIGH_PCT = 25;
export const MAX_MIDDLE_PCT = 20;
const MIN_POLARIZED_LOW_PCT = 75;

/** Returns the lowest zone that has more time than the zone below it. */
export function findInvertedZone(zoneSec: ZoneValues): ZoneIndex | null {
    return ZONE_INDEXES.find((index) => index > 0 && zoneSec[index] > zoneSec[index - 1]) ?? null;
}

export function exceedsMiddleLimit(zoneSec: ZoneValues): boolean {
    return getIntensityShares(zoneSec).middlePct > MAX_MIDDLE_PCT;
}

export function getVerdict(zoneSec: ZoneValues): Verdict {
    const { lowPct, middlePct, highPct } = getIntensityShares(zoneSec);
    if (sumValues(zoneSec) < MIN_VERDICT_MINUTES * 60) return "tooLittleData";
    if (highPct > MAX_HIGH_PCT) return "topHeavy";
    if (exceedsMiddleLimit(zoneSec)) return "middleHeavy";
    if (lowPct >= MIN_POLARIZED_LOW_PCT && highPct > middlePct) return "polarized";
    return findInvertedZone(zoneSec) === null ? "pyramidal" : "unbalanced";
}

export function getVerdictTone(verdict: Verdict, targetModel: TargetModel): VerdictTone {
    if (verdict === targetModel) return "success";
    return verdict === "middleHeavy" || verdict === "topHeavy" ? "warning" : "neutral";
}

import type { RunCharacter } from "@/src/types/runs.types";
import type { ZoneValues } from "@/src/types/zones.types";
import { getIntensityShares } from "@/src/utils/zones/zoneValues";

/** Ascending by intensity. */
export const RUN_CHARACTERS: readonly RunCharacter[] = ["easy", "mixed", "moderate", "hard"];

export const MIN_HARD_HIGH_PCT = 15;
export const MIN_MODERATE_MIDDLE_PCT = 25;
export const MIN_EASY_LOW_PCT = 90;

export function getRunCharacter(zoneSec: ZoneValues): RunCharacter {
    const { lowPct, middlePct, highPct } = getIntensityShares(zoneSec);
    if (highPct >= MIN_HARD_HIGH_PCT) return "hard";
    if (middlePct >= MIN_MODERATE_MIDDLE_PCT) return "moderate";
    return lowPct >= MIN_EASY_LOW_PCT ? "easy" : "mixed";
}

import type { RunCharacter } from "@/src/types/runs.types";
import type { ZoneValues } from "@/src/types/zones.types";
import { getIntensityShares } from "@/src/utils/zones/zoneValues";

/** Ascending by intensity. */
export const RUN_CHARACTERS: readonly RunCharacter[] = ["easy", "mixed", "moderate", "hard"];

export const HARD_RUN_MIN_PCT = 15;
export const MODERATE_RUN_MIN_PCT = 25;
export const EASY_RUN_MIN_PCT = 90;

export function getRunCharacter(zoneSec: ZoneValues): RunCharacter {
    const { easyPct, zone3Pct, hardPct } = getIntensityShares(zoneSec);
    if (hardPct >= HARD_RUN_MIN_PCT) return "hard";
    if (zone3Pct >= MODERATE_RUN_MIN_PCT) return "moderate";
    return easyPct >= EASY_RUN_MIN_PCT ? "easy" : "mixed";
}

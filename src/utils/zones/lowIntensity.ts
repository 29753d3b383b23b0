import type { ZoneValues } from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { EASY_TARGET_PCT } from "@/src/utils/zones/idealShapes";
import { sumEasyZones, getSharePct } from "@/src/utils/zones/zoneValues";

/** Rounded down to one decimal, so that a share under the target never reads as 80.0%. */
export function getDisplayedLowPct(zoneSec: ZoneValues): number {
    return Math.floor(getSharePct(10 * sumEasyZones(zoneSec), zoneSec)) / 10;
}

/** Returns the minutes that would have had to move into Zones 1 and 2 to reach the target. */
export function getLowGapMinutes(zoneSec: ZoneValues): number {
    const gapSec = (EASY_TARGET_PCT * sumValues(zoneSec)) / 100 - sumEasyZones(zoneSec);
    return Math.max(0, Math.ceil(gapSec / 60));
}

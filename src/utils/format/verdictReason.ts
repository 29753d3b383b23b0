import type { Granularity } from "@/src/types/time.types";
import type { ZoneValues } from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { formatZoneName } from "@/src/utils/format/labels";
import { EASY_TARGET_PCT } from "@/src/utils/zones/idealShapes";
import { getDisplayedLowPct } from "@/src/utils/zones/lowIntensity";
import {
    findInvertedZone,
    getVerdict,
    MAX_HARD_PCT,
    MAX_ZONE_3_PCT,
    MIN_VERDICT_MINUTES,
} from "@/src/utils/zones/verdict";
import { getIntensityShares } from "@/src/utils/zones/zoneValues";

/** Uses a whole number where that still exceeds `limitPct`, and otherwise one decimal that does. */
function formatExcessPct(sharePct: number, limitPct: number): string {
    if (Math.round(sharePct) > limitPct) return `${Math.round(sharePct)}%`;
    return `${Math.max(sharePct, limitPct + 0.1).toFixed(1)}%`;
}

export function formatVerdictReason(zoneSec: ZoneValues, granularity: Granularity): string {
    const verdict = getVerdict(zoneSec);
    const { zone3Pct, hardPct } = getIntensityShares(zoneSec);
    const easyPct = getDisplayedLowPct(zoneSec);
    const invertedZone = findInvertedZone(zoneSec);

    if (verdict === "tooLittleData") {
        const minutes = Math.floor(sumValues(zoneSec) / 60);
        return `${minutes} of the ${MIN_VERDICT_MINUTES} minutes needed to judge a shape.`;
    }
    if (verdict === "topHeavy") {
        const share = formatExcessPct(hardPct, MAX_HARD_PCT);
        return `Zones 4 and 5 took ${share} of your time. A balanced ${granularity} keeps them to ${MAX_HARD_PCT}% or less.`;
    }
    if (verdict === "middleHeavy") {
        const share = formatExcessPct(zone3Pct, MAX_ZONE_3_PCT);
        return `Zone 3 took ${share} of your time. A balanced ${granularity} keeps it to ${MAX_ZONE_3_PCT}% or less.`;
    }
    if (verdict === "unbalanced" && invertedZone !== null) {
        const cause = `${formatZoneName(invertedZone)} is wider than ${formatZoneName(invertedZone - 1)}, so the shape is not a pyramid.`;
        return invertedZone === 1 && easyPct >= EASY_TARGET_PCT
            ? `Your easy share is on target. ${cause}`
            : cause;
    }
    if (easyPct < EASY_TARGET_PCT)
        return `The shape fits, but only ${easyPct}% of your time was easy.`;
    return verdict === "pyramidal"
        ? "Each zone is at least as wide as the one above it."
        : "Mostly easy, with more time in Zones 4 and 5 than in Zone 3.";
}

import type { Granularity } from "@/src/types/time.types";
import type { TargetModel, ZoneValues } from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { formatZoneName, VERDICT_LABELS } from "@/src/utils/format/labels";
import { formatWholeMinutes } from "@/src/utils/format/quantities";
import { formatEasyShare, formatShare } from "@/src/utils/format/shares";
import { EASY_TARGET_PCT } from "@/src/utils/zones/idealShapes";
import {
    findInvertedZone,
    getVerdict,
    MAX_HARD_PCT,
    MAX_ZONE_3_PCT,
    MIN_VERDICT_MINUTES,
} from "@/src/utils/zones/verdict";
import { getIntensityShares } from "@/src/utils/zones/zoneValues";

const SHAPE_DESCRIPTIONS: Record<TargetModel, string> = {
    pyramidal: "Each zone is at least as wide as the one above it.",
    polarized: "Mostly easy, with more time in Zones 4 and 5 than in Zone 3.",
};

export function formatVerdictReason(
    zoneSec: ZoneValues,
    granularity: Granularity,
    targetModel: TargetModel,
): string {
    const verdict = getVerdict(zoneSec);
    const { easyPct, zone3Pct, hardPct } = getIntensityShares(zoneSec);
    const isOnTarget = easyPct >= EASY_TARGET_PCT;

    switch (verdict) {
        case "tooLittleData":
            return `${formatWholeMinutes(sumValues(zoneSec))} of the ${MIN_VERDICT_MINUTES} minutes of heart rate needed to judge a shape.`;
        case "topHeavy":
            return `Zones 4 and 5 took ${formatShare(hardPct, "hard", 0)} of your time. A balanced ${granularity} keeps them to ${MAX_HARD_PCT}% or less.`;
        case "middleHeavy":
            return `Zone 3 took ${formatShare(zone3Pct, "zone3", 0)} of your time. A balanced ${granularity} keeps it to ${MAX_ZONE_3_PCT}% or less.`;
        case "unbalanced": {
            const zoneIndex = findInvertedZone(zoneSec);
            const cause = `${formatZoneName(zoneIndex)} is wider than ${formatZoneName(zoneIndex - 1)}, so the shape is not a pyramid.`;
            return isOnTarget ? `Your easy share is on target. ${cause}` : cause;
        }
        default:
            if (verdict !== targetModel) {
                return `${SHAPE_DESCRIPTIONS[verdict]} That is ${VERDICT_LABELS[verdict]}, not the ${VERDICT_LABELS[targetModel]} shape you chose.`;
            }
            return isOnTarget
                ? SHAPE_DESCRIPTIONS[verdict]
                : `The shape fits, but only ${formatEasyShare(zoneSec, 1)} of your time was easy.`;
    }
}

import type { ZoneIndex, ZoneThresholds, ZoneValues } from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { formatZoneName } from "@/src/utils/format/labels";
import { formatSpokenMinutes } from "@/src/utils/format/quantities";
import { formatZoneShare } from "@/src/utils/format/shares";
import { getZone3StartBpm } from "@/src/utils/zones/zoneBounds";
import { getZonePct, ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

/** "50 minutes, 40 minutes in Zone 1, 10 minutes in Zone 3" */
export function formatSpokenZoneTotals(zoneSec: ZoneValues): string {
    const zones = ZONE_INDEXES.filter((zoneIndex) => zoneSec[zoneIndex] > 0).map(
        (zoneIndex) => `${formatSpokenMinutes(zoneSec[zoneIndex])} in ${formatZoneName(zoneIndex)}`,
    );
    return [formatSpokenMinutes(sumValues(zoneSec)), ...zones].join(", ");
}

/** "Zone 3, 119 minutes, 44 percent, ideal 12 percent" */
export function formatSpokenZone(
    zoneIndex: ZoneIndex,
    zoneSec: ZoneValues,
    idealPct: ZoneValues,
): string {
    return [
        formatZoneName(zoneIndex),
        formatSpokenMinutes(zoneSec[zoneIndex]),
        formatZoneShare(getZonePct(zoneSec), zoneIndex, 0)
            .replace("<", "under ")
            .replace("%", " percent"),
        `ideal ${idealPct[zoneIndex]} percent`,
    ].join(", ");
}

export function formatEasyLimit(thresholdsBpm: ZoneThresholds): string {
    return `Easy is under ${getZone3StartBpm(thresholdsBpm)} bpm`;
}

/** "120–139 bpm", "under 120 bpm", "180 bpm and up" */
export function formatZoneRange(zoneIndex: ZoneIndex, thresholdsBpm: ZoneThresholds): string {
    if (zoneIndex === 0) return `under ${thresholdsBpm[0]} bpm`;
    if (zoneIndex === 4) return `${thresholdsBpm[3]} bpm and up`;
    return `${thresholdsBpm[zoneIndex - 1]}–${thresholdsBpm[zoneIndex] - 1} bpm`;
}

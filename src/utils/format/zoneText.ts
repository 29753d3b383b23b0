import type { ZoneBounds, ZoneIndex, ZoneValues } from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { formatZoneName } from "@/src/utils/format/labels";
import { formatSpokenMinutes } from "@/src/utils/format/quantities";
import { getSharePct, ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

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
        `${Math.round(getSharePct(zoneSec[zoneIndex], zoneSec))} percent`,
        `ideal ${idealPct[zoneIndex]} percent`,
    ].join(", ");
}

/** "120–139 bpm", "under 120 bpm", "180 bpm and up" */
export function formatZoneRange(zoneIndex: ZoneIndex, boundsBpm: ZoneBounds): string {
    const lowerBpm = boundsBpm[zoneIndex];
    const nextBpm = boundsBpm[zoneIndex + 1];
    if (nextBpm === null) return `${lowerBpm} bpm and up`;
    if (lowerBpm === null) return `under ${nextBpm} bpm`;
    return `${lowerBpm}–${zoneIndex === 4 ? nextBpm : nextBpm - 1} bpm`;
}

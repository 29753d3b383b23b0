import type { ZoneIndex, ZoneValues } from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";

export const ZONE_INDEXES: readonly ZoneIndex[] = [0, 1, 2, 3, 4];

/** The display order of a pyramid, from top to bottom. */
export const DESCENDING_ZONE_INDEXES: readonly ZoneIndex[] = [4, 3, 2, 1, 0];

export function mapZones(getValue: (zoneIndex: ZoneIndex) => number): ZoneValues {
    return [getValue(0), getValue(1), getValue(2), getValue(3), getValue(4)];
}

export function sumZoneValues(addends: ZoneValues[]): ZoneValues {
    return mapZones((zoneIndex) => sumValues(addends.map((values) => values[zoneIndex])));
}

/** Zone 1 + Zone 2. */
export function sumEasyZones(values: ZoneValues): number {
    return values[0] + values[1];
}

export function getZone3Value(values: ZoneValues): number {
    return values[2];
}

/** Zone 4 + Zone 5. */
function sumHardZones(values: ZoneValues): number {
    return values[3] + values[4];
}

/**
 * Returns `partSec` as a percentage of the total zone time, or 0 when there is none.
 * It is one division of integers, so a share exactly on a whole threshold compares as equal.
 */
export function getSharePct(partSec: number, zoneSec: ZoneValues): number {
    const totalSec = sumValues(zoneSec);
    return totalSec === 0 ? 0 : (100 * partSec) / totalSec;
}

export function getZonePct(zoneSec: ZoneValues): ZoneValues {
    return mapZones((zoneIndex) => getSharePct(zoneSec[zoneIndex], zoneSec));
}

type IntensityShares = { easyPct: number; zone3Pct: number; hardPct: number };

export function getIntensityShares(zoneSec: ZoneValues): IntensityShares {
    return {
        easyPct: getSharePct(sumEasyZones(zoneSec), zoneSec),
        zone3Pct: getSharePct(getZone3Value(zoneSec), zoneSec),
        hardPct: getSharePct(sumHardZones(zoneSec), zoneSec),
    };
}

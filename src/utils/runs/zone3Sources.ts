import type { ZonedRun } from "@/src/types/runs.types";
import type { ZoneValues } from "@/src/types/zones.types";
import { exceedsZone3Limit } from "@/src/utils/zones/verdict";
import { getIntensityShares, getZone3Value } from "@/src/utils/zones/zoneValues";

const MAX_SOURCE_COUNT = 3;

/** A run with notable Zone 3 time but almost no hard work was probably meant to be easy. */
function hasDrifted(run: ZonedRun): boolean {
    const { zone3Pct, hardPct } = getIntensityShares(run.zoneSec);
    return zone3Pct > 10 && hardPct < 5;
}

/** Returns the runs with the most Zone 3 time, or none when the period shows no drift. */
export function selectZone3Sources(countedRuns: ZonedRun[], periodZoneSec: ZoneValues): ZonedRun[] {
    const driftedCount = countedRuns.filter(hasDrifted).length;
    const isDriftCommon = driftedCount >= 2 && 2 * driftedCount >= countedRuns.length;
    if (!isDriftCommon && !exceedsZone3Limit(periodZoneSec)) return [];

    return countedRuns
        .filter((run) => getZone3Value(run.zoneSec) > 0)
        .sort((first, second) => getZone3Value(second.zoneSec) - getZone3Value(first.zoneSec))
        .slice(0, MAX_SOURCE_COUNT);
}

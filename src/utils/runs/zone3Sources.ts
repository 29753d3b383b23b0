import type { Run } from "@/src/types/runs.types";
import type { ZoneValues } from "@/src/types/zones.types";
import { exceedsMiddleLimit } from "@/src/utils/zones/verdict";
import { getIntensityShares, getMiddleIntensity } from "@/src/utils/zones/zoneValues";

const MAX_SOURCE_COUNT = 3;

/** A run with notable Zone 3 time but almost no hard work was probably meant to be easy. */
function hasDrifted(run: Run): boolean {
    const { middlePct, highPct } = getIntensityShares(run.zoneSec);
    return middlePct > 10 && highPct < 5;
}

/** Returns the runs with the most Zone 3 time, or none when the period shows no drift. */
export function selectZone3Sources(countedRuns: Run[], periodZoneSec: ZoneValues): Run[] {
    const driftedCount = countedRuns.filter(hasDrifted).length;
    const isDriftCommon = driftedCount >= 2 && 2 * driftedCount >= countedRuns.length;
    if (!isDriftCommon && !exceedsMiddleLimit(periodZoneSec)) return [];

    return countedRuns
        .filter((run) => getMiddleIntensity(run.zoneSec) > 0)
        .sort(
            (first, second) =>
                getMiddleIntensity(second.zoneSec) - getMiddleIntensity(first.zoneSec),
        )
        .slice(0, MAX_SOURCE_COUNT);
}

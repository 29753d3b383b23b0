import type { ZonedRun } from "@/src/types/runs.types";
import type { ZoneValues } from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { exceedsZone3Limit } from "@/src/utils/zones/verdict";
import { getIntensityShares, getZone3Value } from "@/src/utils/zones/zoneValues";

const MAX_SOURCE_COUNT = 3;
export const MIN_SOURCE_SEC = 60;

export type Zone3Sources = {
    /** The runs with the most Zone 3 time, without hard runs, in which Zone 3 is not drift. */
    runs: ZonedRun[];
    hardRunsSec: number;
    otherRunsSec: number;
};

/** Zone 3 above 10% with Zones 4 and 5 under 5%. */
function hasDrifted(run: ZonedRun): boolean {
    const { zone3Pct, hardPct } = getIntensityShares(run.zoneSec);
    return zone3Pct > 10 && hardPct < 5;
}

function sumZone3Sec(runs: ZonedRun[]): number {
    return sumValues(runs.map((run) => getZone3Value(run.zoneSec)));
}

/** Returns `null` when the period shows no drift. */
export function findZone3Sources(
    countedRuns: ZonedRun[],
    periodZoneSec: ZoneValues,
): Zone3Sources | null {
    const driftedCount = countedRuns.filter(hasDrifted).length;
    const isDriftCommon = driftedCount >= 2 && 2 * driftedCount >= countedRuns.length;
    if (!isDriftCommon && !exceedsZone3Limit(periodZoneSec)) return null;

    const runs = countedRuns
        .filter((run) => run.character !== "hard" && getZone3Value(run.zoneSec) >= MIN_SOURCE_SEC)
        .sort((first, second) => getZone3Value(second.zoneSec) - getZone3Value(first.zoneSec))
        .slice(0, MAX_SOURCE_COUNT);
    const hardRunsSec = sumZone3Sec(countedRuns.filter((run) => run.character === "hard"));
    return {
        runs,
        hardRunsSec,
        otherRunsSec: getZone3Value(periodZoneSec) - hardRunsSec - sumZone3Sec(runs),
    };
}

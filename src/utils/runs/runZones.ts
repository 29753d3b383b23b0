import type { Run, RunZones, StoredRun } from "@/src/types/runs.types";
import type { MyZones, ZoneBounds } from "@/src/types/zones.types";
import {
    getHeartRateSec,
    hasEnoughHeartRate,
    isHistogram,
} from "@/src/utils/heartRate/heartRateTime";
import { getRunCharacter } from "@/src/utils/runs/runCharacter";
import { getLocalStartMs } from "@/src/utils/runs/runLocalTime";
import { getOpenBounds, getZoneThresholds } from "@/src/utils/zones/zoneBounds";
import { computeZoneSec } from "@/src/utils/zones/zoneTime";

const NO_ZONES = { hasZoneData: false } as const;

function applyBounds(
    { heartRate }: StoredRun,
    boundsBpm: ZoneBounds,
    thresholdSource: RunZones["thresholdSource"],
): RunZones {
    const zoneSec = isHistogram(heartRate)
        ? computeZoneSec(heartRate, boundsBpm)
        : heartRate.fixedZoneSec;
    return {
        hasZoneData: true,
        zoneSec,
        thresholdsBpm: getZoneThresholds(boundsBpm),
        thresholdSource,
        character: getRunCharacter(zoneSec),
    };
}

function computeRunZones(run: StoredRun, myZones: MyZones | null): RunZones | typeof NO_ZONES {
    const usesMyZones =
        myZones !== null &&
        isHistogram(run.heartRate) &&
        (myZones.overridesRecordedBounds || run.zoneBoundsBpm === null);
    if (usesMyZones) return applyBounds(run, getOpenBounds(myZones.thresholdsBpm), "myZones");
    return run.zoneBoundsBpm ? applyBounds(run, run.zoneBoundsBpm, "workout") : NO_ZONES;
}

/** `todayEndMs` is the last millisecond of the current day. */
export function deriveRun(run: StoredRun, myZones: MyZones | null, todayEndMs: number): Run {
    const heartRateSec = getHeartRateSec(run.heartRate);
    const localStartMs = getLocalStartMs(run);
    return {
        ...run,
        heartRateSec,
        localStartMs,
        periodTimeMs: Math.min(localStartMs, todayEndMs),
        ...(hasEnoughHeartRate(run.heartRate, heartRateSec)
            ? computeRunZones(run, myZones)
            : NO_ZONES),
    };
}

/** Whether `run` lacks zone data only because it has no bounds. */
export function needsMyZones(run: Run): boolean {
    return !run.hasZoneData && hasEnoughHeartRate(run.heartRate, run.heartRateSec);
}

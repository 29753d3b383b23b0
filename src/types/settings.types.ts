import type { HealthAccessStatus } from "@/src/types/health.types";
import type { WeekStart } from "@/src/types/time.types";
import type { TargetModel, ZoneThresholds } from "@/src/types/zones.types";

export type Settings = {
    targetModel: TargetModel;
    weekStart: WeekStart;
    /** "My zones". They apply to runs that have heart rate and no recorded bounds. */
    fallbackZoneThresholdsBpm: ZoneThresholds | null;
    diagnosticsEnabled: boolean;
    onboardingDone: boolean;
    healthAccess: HealthAccessStatus;
    /** Start time of the last sync that did not fail. */
    lastSyncAtMs: number | null;
    /** Until a sync succeeds, runs imported before this time are read again. */
    reimportRequestedAtMs: number | null;
};

export type DistanceUnit = "km" | "mi";

export type Region = {
    /** BCP 47 tag. */
    locale: string;
    /** `null` leaves the choice to `locale`. */
    uses24HourClock: boolean | null;
    weekStart: WeekStart;
    distanceUnit: DistanceUnit;
};

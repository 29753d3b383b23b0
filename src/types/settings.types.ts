import type { WeekStart } from "@/src/types/time.types";
import type { MyZones, TargetModel } from "@/src/types/zones.types";

export type Settings = {
    targetModel: TargetModel;
    weekStart: WeekStart;
    myZones: MyZones | null;
    zoneCheckDismissed: boolean;
    diagnosticsEnabled: boolean;
    onboardingDone: boolean;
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

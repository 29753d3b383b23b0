import type { DayStatus } from "@/src/types/runs.types";
import type { Granularity } from "@/src/types/time.types";
import type { Verdict, ZoneIndex } from "@/src/types/zones.types";

export const VERDICT_LABELS: Record<Verdict, string> = {
    pyramidal: "Pyramidal",
    polarized: "Polarized",
    middleHeavy: "Middle-heavy",
    topHeavy: "Top-heavy",
    unbalanced: "Unbalanced",
    tooLittleData: "Too little data",
};

export const STATUS_LABELS: Record<DayStatus, string> = {
    easy: "Easy",
    mixed: "Mixed",
    moderate: "Moderate",
    hard: "Hard",
    noZoneData: "No zone data",
    excluded: "Excluded",
    rest: "Rest day",
};

export const GRANULARITY_LABELS: Record<Granularity, string> = {
    day: "Day",
    week: "Week",
    month: "Month",
    year: "Year",
};

/** Indexed by `ZoneIndex`. */
export const ZONE_LABELS = ["Recovery", "Endurance", "Moderate", "Threshold", "Maximum"];

export function formatZoneName(zoneIndex: number): string {
    return `Zone ${zoneIndex + 1}`;
}

export function formatZoneAbbreviation(zoneIndex: ZoneIndex): string {
    return `Z${zoneIndex + 1}`;
}

import type { DistanceUnit } from "@/src/types/settings.types";

const METERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };

/** "12,345" */
export function formatInteger(value: number): string {
    return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** "1 run", "4 runs" */
export function formatCount(count: number, noun: string): string {
    return `${formatInteger(count)} ${noun}${count === 1 ? "" : "s"}`;
}

/** A positive value never reads as 0. */
function formatNonZeroInteger(value: number): string {
    return value > 0 && value < 0.5 ? "<1" : formatInteger(value);
}

/** "119", "<1" */
export function formatMinutes(durationSec: number): string {
    return formatNonZeroInteger(durationSec / 60);
}

/** "119 minutes", for screen readers. */
export function formatSpokenMinutes(durationSec: number): string {
    const minutes = Math.round(durationSec / 60);
    return minutes === 0 && durationSec > 0 ? "under 1 minute" : formatCount(minutes, "minute");
}

/** "47 min", "2 h", "4 h 29 min" */
export function formatDuration(durationSec: number): string {
    const totalMinutes = Math.round(durationSec / 60);
    if (totalMinutes < 60) return `${formatMinutes(durationSec)} min`;
    const hours = `${formatInteger(Math.floor(totalMinutes / 60))} h`;
    return totalMinutes % 60 === 0 ? hours : `${hours} ${totalMinutes % 60} min`;
}

export function formatDistance(distanceM: number, unit: DistanceUnit): string {
    return `${(distanceM / METERS_PER_UNIT[unit]).toFixed(1)} ${unit}`;
}

/** "44%", "<1%" */
export function formatWholePct(valuePct: number): string {
    return `${formatNonZeroInteger(valuePct)}%`;
}

/** "44.3%" */
export function formatDecimalPct(valuePct: number): string {
    return `${valuePct.toFixed(1)}%`;
}

/** "+32.3", "−41.1". It subtracts from the displayed share, so the two columns agree. */
export function formatPointDifference(sharePct: number, idealPct: number): string {
    const difference = Number(sharePct.toFixed(1)) - idealPct;
    return `${difference < 0 ? "−" : "+"}${Math.abs(difference).toFixed(1)}`;
}

/** Joins the present parts with a middle dot. */
export function joinDetails(parts: (string | false | null)[]): string {
    return parts.filter(Boolean).join(" · ");
}

import type { DistanceUnit } from "@/src/types/settings.types";
import { MIN_VERDICT_MINUTES } from "@/src/utils/zones/verdict";

const METERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };

/** From this many minutes, a duration is given in whole hours. */
export const MIN_HOURS_FORMAT_MINUTES = 600;

/** "12,345" */
export function formatInteger(value: number): string {
    return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** "1 run", "4 runs" */
export function formatCount(count: number, noun: string): string {
    return `${formatInteger(count)} ${noun}${count === 1 ? "" : "s"}`;
}

/** Time that is too short for a verdict never rounds up to the minimum for one. */
function roundToMinutes(durationSec: number): number {
    const minutes = Math.round(durationSec / 60);
    return minutes === MIN_VERDICT_MINUTES ? Math.floor(durationSec / 60) : minutes;
}

/** "119", "<1" */
export function formatWholeMinutes(durationSec: number): string {
    const minutes = roundToMinutes(durationSec);
    return minutes === 0 && durationSec > 0 ? "<1" : formatInteger(minutes);
}

/** "119 minutes", for screen readers. */
export function formatSpokenMinutes(durationSec: number): string {
    const minutes = roundToMinutes(durationSec);
    return minutes === 0 && durationSec > 0 ? "under 1 minute" : formatCount(minutes, "minute");
}

/** "86 min", "67 h" */
export function formatZoneTime(durationSec: number): string {
    return roundToMinutes(durationSec) < MIN_HOURS_FORMAT_MINUTES
        ? `${formatWholeMinutes(durationSec)} min`
        : `${formatInteger(durationSec / 3600)} h`;
}

/** "47 min", "2 h", "4 h 29 min", "67 h" */
export function formatHoursAndMinutes(durationSec: number): string {
    const minutes = roundToMinutes(durationSec);
    if (minutes < 60 || minutes >= MIN_HOURS_FORMAT_MINUTES) return formatZoneTime(durationSec);
    const hours = `${Math.floor(minutes / 60)} h`;
    return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** "7:00", "1:38:05" */
export function formatExactDuration(durationSec: number): string {
    const totalSec = Math.round(durationSec);
    const parts = [Math.floor(totalSec / 60) % 60, totalSec % 60];
    if (totalSec >= 3600) parts.unshift(Math.floor(totalSec / 3600));
    return parts.map((part, index) => String(part).padStart(index === 0 ? 1 : 2, "0")).join(":");
}

/** Returns the time per `unit`. */
export function formatPace(durationSec: number, distanceM: number, unit: DistanceUnit): string {
    return formatExactDuration((durationSec * METERS_PER_UNIT[unit]) / distanceM);
}

export function formatDistance(
    distanceM: number,
    unit: DistanceUnit,
    decimalCount: number,
): string {
    const distance = distanceM / METERS_PER_UNIT[unit];
    return `${decimalCount === 0 ? formatInteger(distance) : distance.toFixed(decimalCount)} ${unit}`;
}

/** "+32.3", "−41.1". It subtracts from the displayed share, so the two columns agree. */
export function formatPointDifference(displayedShare: string, idealPct: number): string {
    const difference = parseFloat(displayedShare) - idealPct;
    return `${difference < 0 ? "−" : "+"}${Math.abs(difference).toFixed(1)}`;
}

/** Joins the present parts with a middle dot. The text wraps only between them. */
export function joinDetails(parts: (string | false | null)[]): string {
    return parts.flatMap((part) => (part ? part.replaceAll(" ", "\u00A0") : [])).join(" · ");
}

import type { ZoneIndex, ZoneValues } from "@/src/types/zones.types";
import {
    formatInteger,
    formatWholeMinutes,
    MIN_HOURS_FORMAT_MINUTES,
} from "@/src/utils/format/quantities";
import { mapZones } from "@/src/utils/zones/zoneValues";

const INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const UNIT_SEC = { min: 60, h: 3600 };

/** `ticks` are in `unit`, and descend from `maxSec` to 0. */
export type VolumeAxis = { unit: keyof typeof UNIT_SEC; maxSec: number; ticks: number[] };

/** A highlighted zone is drawn alone, so that it stands on the baseline and fills the axis. */
export function selectDrawnZones(
    zoneSec: ZoneValues,
    highlightedZone: ZoneIndex | null,
): ZoneValues {
    if (highlightedZone === null) return zoneSec;
    return mapZones((zoneIndex) => (zoneIndex === highlightedZone ? zoneSec[zoneIndex] : 0));
}

/** Pass only the bars in view, so that one very long run elsewhere flattens none. */
export function buildVolumeAxis(barTotalsSec: number[]): VolumeAxis {
    const tallestSec = Math.max(0, ...barTotalsSec);
    const unit = tallestSec >= 60 * MIN_HOURS_FORMAT_MINUTES ? "h" : "min";
    const minStep = Math.max(1, tallestSec / UNIT_SEC[unit] / INTERVAL_COUNT);
    const magnitude = 10 ** Math.floor(Math.log10(minStep));
    const steps = STEP_FACTORS.map((factor) => factor * magnitude).filter(Number.isInteger);
    const step = steps.find((candidate) => candidate >= minStep) ?? 10 * magnitude;
    return {
        unit,
        maxSec: INTERVAL_COUNT * step * UNIT_SEC[unit],
        ticks: Array.from(
            { length: INTERVAL_COUNT + 1 },
            (_, index) => (INTERVAL_COUNT - index) * step,
        ),
    };
}

/** "328", "7.6", "270": three characters fit above a bar. */
export function formatBarTotal(totalSec: number, { unit }: VolumeAxis): string {
    if (unit === "min") return formatWholeMinutes(totalSec);
    const hours = Math.max(0.1, totalSec / UNIT_SEC.h);
    return hours < 9.95 ? hours.toFixed(1) : formatInteger(hours);
}

import type { ZoneIndex, ZoneValues } from "@/src/types/zones.types";
import {
    EASY_RUN_MIN_PCT,
    HARD_RUN_MIN_PCT,
    MODERATE_RUN_MIN_PCT,
} from "@/src/utils/runs/runCharacter";
import { EASY_TARGET_PCT } from "@/src/utils/zones/idealShapes";
import { MAX_HARD_PCT, MAX_ZONE_3_PCT, MIN_POLARIZED_EASY_PCT } from "@/src/utils/zones/verdict";
import { getSharePct, sumEasyZones } from "@/src/utils/zones/zoneValues";

type Intensity = "easy" | "zone3" | "hard";

type DecimalCount = 0 | 1;

/** Indexed by `ZoneIndex`. */
const ZONE_INTENSITIES: readonly Intensity[] = ["easy", "easy", "zone3", "hard", "hard"];

/** Each comparison that a verdict, a character or the target makes with a share. */
const COMPARISONS: Record<Intensity, ((pct: number) => boolean)[]> = {
    easy: [
        (pct) => pct >= MIN_POLARIZED_EASY_PCT,
        (pct) => pct >= EASY_TARGET_PCT,
        (pct) => pct >= EASY_RUN_MIN_PCT,
    ],
    zone3: [(pct) => pct > MAX_ZONE_3_PCT, (pct) => pct >= MODERATE_RUN_MIN_PCT],
    hard: [(pct) => pct > MAX_HARD_PCT, (pct) => pct >= HARD_RUN_MIN_PCT],
};

/**
 * "44%", "<1%", "44.3%". Where rounding `sharePct` would change the result of a comparison, the
 * text has one decimal and stays on the same side of the limit: 20.4 in Zone 3 is never "20%".
 */
export function formatShare(
    sharePct: number,
    intensity: Intensity,
    decimalCount: DecimalCount,
): string {
    if (decimalCount === 0 && sharePct > 0 && sharePct < 0.5) return "<1%";
    const candidates = [
        sharePct.toFixed(decimalCount),
        sharePct.toFixed(1),
        (Math.floor(10 * sharePct) / 10).toFixed(1),
        (Math.ceil(10 * sharePct) / 10).toFixed(1),
    ];
    const text = candidates.find((candidate) =>
        COMPARISONS[intensity].every((compare) => compare(Number(candidate)) === compare(sharePct)),
    );
    return `${text}%`;
}

export function formatZoneShare(
    zonePct: ZoneValues,
    zoneIndex: ZoneIndex,
    decimalCount: DecimalCount,
): string {
    return formatShare(zonePct[zoneIndex], ZONE_INTENSITIES[zoneIndex], decimalCount);
}

/** Rounded down, so that a share under the target never reads as 80%. */
export function formatEasyShare(zoneSec: ZoneValues, decimalCount: DecimalCount): string {
    const scale = 10 ** decimalCount;
    const easyPct = Math.floor(getSharePct(scale * sumEasyZones(zoneSec), zoneSec)) / scale;
    return `${easyPct.toFixed(decimalCount)}%`;
}

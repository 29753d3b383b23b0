import type { RunLog } from "@/src/types/runs.types";
import type { Period } from "@/src/types/time.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";

const INTERVAL_COUNT = 4;
const MIN_STEP_MINUTES = 10;
const STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** `ticksMinutes` descend from `maxMinutes` to 0. */
export type VolumeAxis = { maxMinutes: number; ticksMinutes: number[] };

/** Scales to `visiblePeriods` only, so that one very long run elsewhere flattens no bar. */
export function buildVolumeAxis(runLog: RunLog, visiblePeriods: Period[]): VolumeAxis {
    const totalsMinutes = visiblePeriods.map(
        (period) => sumValues(summarizePeriod(runLog, period).zoneSec) / 60,
    );
    const minStep = Math.max(MIN_STEP_MINUTES, Math.max(...totalsMinutes) / INTERVAL_COUNT);
    const magnitude = 10 ** Math.floor(Math.log10(minStep));
    const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
    return {
        maxMinutes: INTERVAL_COUNT * step,
        ticksMinutes: Array.from(
            { length: INTERVAL_COUNT + 1 },
            (_, index) => (INTERVAL_COUNT - index) * step,
        ),
    };
}

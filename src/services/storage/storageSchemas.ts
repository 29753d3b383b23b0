import * as z from "zod";

import type { Run, RunAnnotation } from "@/src/types/runs.types";
import type { Settings } from "@/src/types/settings.types";
import type { WidgetSnapshot } from "@/src/types/widgets.types";
import type { HeartRateHistogram } from "@/src/types/zones.types";
import { isStrictlyAscending } from "@/src/utils/zones/zoneBounds";

const number = z.number();
const zoneValues = z
    .tuple([number, number, number, number, number])
    .refine((values) => Math.min(...values) >= 0);
const zoneThresholds = z.tuple([number, number, number, number]).refine(isStrictlyAscending);
const zoneBounds = z.tuple([number.nullable(), number, number, number, number, number.nullable()]);
const targetModel = z.enum(["pyramidal", "polarized"]);

// Validating every run is most of the launch time, so this schema is compiled.
export const runSchema: z.ZodType<Run> = z.compile(
    z.object({
        id: z.string(),
        startMs: number,
        endMs: number,
        durationSec: number,
        distanceM: number.nullable(),
        avgHr: number.nullable(),
        heartRateSec: number,
        zoneSec: zoneValues,
        zoneBoundsBpm: zoneBounds.nullable(),
        zoneBoundsSource: z.enum(["workout", "settings"]).nullable(),
        hasZoneData: z.boolean(),
        character: z.enum(["easy", "mixed", "moderate", "hard"]).nullable(),
        hasReadError: z.boolean(),
        importedAtMs: number,
    }),
);

export const histogramSchema: z.ZodType<HeartRateHistogram> = z.object({
    minBpm: z.int(),
    durationsMs: z.array(number).nonempty(),
});

export const annotationSchema: z.ZodType<RunAnnotation> = z.object({
    runId: z.string(),
    startMs: number,
    endMs: number,
    note: z.string(),
    excluded: z.boolean(),
    updatedAtMs: number,
});

export const widgetSnapshotSchema: z.ZodType<WidgetSnapshot> = z.object({
    monthDaysRun: z.int().nonnegative(),
    monthDays: z.int().positive(),
    monthEndMs: number,
    weekZonePct: zoneValues,
    weekVerdict: z.enum([
        ...targetModel.options,
        "tooLittleData",
        "topHeavy",
        "middleHeavy",
        "unbalanced",
    ]),
    weekEndMs: number,
    targetModel,
    writtenAtMs: number,
});

export function createSettingsSchema(defaults: Settings): z.ZodType<Settings> {
    return z.object({
        targetModel: targetModel.catch(defaults.targetModel),
        weekStart: z.enum(["mon", "sun"]).catch(defaults.weekStart),
        fallbackZoneThresholdsBpm: zoneThresholds
            .nullable()
            .catch(defaults.fallbackZoneThresholdsBpm),
        diagnosticsEnabled: z.boolean().catch(defaults.diagnosticsEnabled),
        onboardingDone: z.boolean().catch(defaults.onboardingDone),
        healthAccess: z
            .enum(["granted", "denied", "unknown", "unavailable"])
            .catch(defaults.healthAccess),
        lastSyncAtMs: number.nullable().catch(defaults.lastSyncAtMs),
        reimportRequestedAtMs: number.nullable().catch(defaults.reimportRequestedAtMs),
    });
}

import * as z from "zod";

import type { RunAnnotation, StoredRun } from "@/src/types/runs.types";
import type { Settings } from "@/src/types/settings.types";
import type { SyncRecord } from "@/src/types/sync.types";
import type { WidgetSnapshot } from "@/src/types/widgets.types";
import type { MyZones } from "@/src/types/zones.types";
import { isStrictlyAscending } from "@/src/utils/zones/zoneBounds";

const bpmSchema = z.number();
const zoneValueSchema = z.number().nonnegative();
const intervalSchema = z.object({ startMs: z.number(), endMs: z.number() });
const targetModelSchema = z.enum(["pyramidal", "polarized"]);

export const zoneValuesSchema = z.tuple([
    zoneValueSchema,
    zoneValueSchema,
    zoneValueSchema,
    zoneValueSchema,
    zoneValueSchema,
]);

export const zoneBoundsSchema = z.tuple([
    bpmSchema.nullable(),
    bpmSchema,
    bpmSchema,
    bpmSchema,
    bpmSchema,
    bpmSchema.nullable(),
]);

// Validating every run is most of the launch time, so this schema is compiled.
export const runSchema: z.ZodType<StoredRun> = z.compile(
    intervalSchema.extend({
        id: z.string(),
        sourceId: z.string(),
        utcOffsetSec: z.number().nullable(),
        durationSec: z.number(),
        pauses: z.array(intervalSchema),
        distanceM: z.number().nullable(),
        avgHr: bpmSchema.nullable(),
        zoneBoundsBpm: zoneBoundsSchema.nullable(),
        heartRate: z.union([
            z.object({
                minBpm: z.int(),
                durationsSec: z.array(z.number()),
                estimatedSec: z.number(),
                readingIntervalSec: z.number(),
            }),
            z.object({ fixedZoneSec: zoneValuesSchema }),
        ]),
        readStatus: z.enum(["complete", "provisional", "failed"]),
        importGeneration: z.number(),
    }),
);

export const annotationSchema: z.ZodType<RunAnnotation> = intervalSchema.extend({
    runId: z.string(),
    note: z.string(),
    excluded: z.boolean(),
});

export const widgetSnapshotSchema: z.ZodType<WidgetSnapshot> = z.object({
    monthDaysRun: z.int().nonnegative(),
    monthDays: z.int().positive(),
    monthEndMs: z.number(),
    weekZonePct: zoneValuesSchema,
    weekVerdict: z.enum([
        ...targetModelSchema.options,
        "tooLittleData",
        "topHeavy",
        "middleHeavy",
        "unbalanced",
    ]),
    weekEndMs: z.number(),
    targetModel: targetModelSchema,
    requiredSetup: z.enum(["connect", "zones"]).nullable(),
    listedAtMs: z.number().nullable(),
    writtenAtMs: z.number(),
});

const myZonesSchema: z.ZodType<MyZones> = z.object({
    input: z.discriminatedUnion("method", [
        z.object({
            method: z.literal("estimate"),
            ageYears: z.number().nullable(),
            maxBpm: bpmSchema.nullable(),
            restingBpm: bpmSchema.nullable(),
        }),
        z.object({ method: z.literal("threshold"), thresholdBpm: bpmSchema }),
        z.object({ method: z.literal("custom") }),
    ]),
    thresholdsBpm: z
        .tuple([bpmSchema, bpmSchema, bpmSchema, bpmSchema])
        .refine(isStrictlyAscending),
    overridesRecordedBounds: z.boolean(),
});

export function parseSettings(record: unknown, defaults: Settings): Settings {
    const schema = z.object({
        targetModel: targetModelSchema.catch(defaults.targetModel),
        weekStart: z.enum(["mon", "sun"]).catch(defaults.weekStart),
        myZones: myZonesSchema.nullable().catch(defaults.myZones),
        zoneCheckDismissed: z.boolean().catch(defaults.zoneCheckDismissed),
        diagnosticsEnabled: z.boolean().catch(defaults.diagnosticsEnabled),
        onboardingDone: z.boolean().catch(defaults.onboardingDone),
    });
    return schema.catch(defaults).parse(record);
}

export function parseSyncRecord(record: unknown, defaults: SyncRecord): SyncRecord {
    const schema = z.object({
        healthAccess: z
            .enum(["granted", "denied", "unknown", "unavailable"])
            .catch(defaults.healthAccess),
        readableSinceMs: z.number().nullable().catch(defaults.readableSinceMs),
        lastSyncAtMs: z.number().nullable().catch(defaults.lastSyncAtMs),
        lastListingAtMs: z.number().nullable().catch(defaults.lastListingAtMs),
        importGeneration: z.int().catch(defaults.importGeneration),
        isReimportPending: z.boolean().catch(defaults.isReimportPending),
    });
    return schema.catch(defaults).parse(record);
}

/** Parses each record whose key starts with `keyPrefix`. An invalid one adds to `errors`. */
export function parseRecords<Value>(
    records: ReadonlyMap<string, unknown>,
    keyPrefix: string,
    schema: z.ZodType<Value>,
): { values: Value[]; errors: unknown[] } {
    const values: Value[] = [];
    const errors: unknown[] = [];
    records.forEach((record, key) => {
        if (!key.startsWith(keyPrefix)) return;
        const result = schema.safeParse(record);
        if (result.success) values.push(result.data);
        else errors.push(result.error);
    });
    return { values, errors };
}

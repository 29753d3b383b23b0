import * as z from "zod";

import type { StoredRecord } from "@/src/services/storage/recordStore";
import {
    ANNOTATION_PREFIX,
    RUN_PREFIX,
    SETTINGS_KEY,
    SYNC_KEY,
} from "@/src/services/storage/storageKeys";
import {
    parseRecords,
    zoneBoundsSchema,
    zoneValuesSchema,
} from "@/src/services/storage/storageSchemas";
import type { StoredRun } from "@/src/types/runs.types";
import { MIN_MEASURED_SEC, NO_HEART_RATE } from "@/src/utils/heartRate/heartRateTime";
import {
    compareByStart,
    createOverlapIndex,
    getLengthMs,
    getOverlapMs,
} from "@/src/utils/periods/intervals";
import { roundHistogram } from "@/src/utils/zones/heartRateHistogram";

/** Apply `changedRecords` in order, and then remove `obsoleteKeys`. */
export type Migration = { changedRecords: StoredRecord[]; obsoleteKeys: string[] };

const HISTOGRAM_PREFIX = "histogram:";

// Earlier than any generation of format 2. The next sync reads the fields that format 1 lacks.
const MIGRATED_IMPORT_GENERATION = 0;

const runSchema = z.object({
    id: z.string(),
    startMs: z.number(),
    endMs: z.number(),
    durationSec: z.number(),
    distanceM: z.number().nullable(),
    avgHr: z.number().nullable(),
    heartRateSec: z.number(),
    zoneSec: zoneValuesSchema,
    zoneBoundsBpm: zoneBoundsSchema.nullable(),
    zoneBoundsSource: z.enum(["workout", "settings"]).nullable(),
    hasReadError: z.boolean(),
});

const histogramSchema = z.object({ minBpm: z.int(), durationsMs: z.array(z.number()) });

const annotationSchema = z.object({
    runId: z.string(),
    startMs: z.number(),
    endMs: z.number(),
    updatedAtMs: z.number(),
});

// The loader validates each migrated field, so this schema only recognizes the format.
const settingsSchema = z
    .looseObject({})
    .refine((settings) => "fallbackZoneThresholdsBpm" in settings);

type Format1Run = z.infer<typeof runSchema>;
type Format1Histogram = z.infer<typeof histogramSchema>;

function migrateHeartRate(run: Format1Run, histogram?: Format1Histogram): StoredRun["heartRate"] {
    if (run.zoneBoundsSource === "workout") return { fixedZoneSec: run.zoneSec };

    // Format 1 left the previous histogram in storage when a later read found too little.
    if (!histogram || run.heartRateSec < MIN_MEASURED_SEC) return NO_HEART_RATE;
    return { ...NO_HEART_RATE, ...roundHistogram(histogram.minBpm, histogram.durationsMs) };
}

function migrateRun(run: Format1Run, histogram?: Format1Histogram): StoredRun {
    return {
        id: run.id,
        sourceId: "",
        startMs: run.startMs,
        endMs: run.endMs,
        utcOffsetSec: null,
        durationSec: run.durationSec,
        pauses: [],
        distanceM: run.distanceM,
        avgHr: run.avgHr,
        zoneBoundsBpm: run.zoneBoundsSource === "workout" ? run.zoneBoundsBpm : null,
        heartRate: migrateHeartRate(run, histogram),
        readStatus: run.hasReadError ? "failed" : "complete",
        importGeneration: MIGRATED_IMPORT_GENERATION,
    };
}

/** Compiles its schemas on each call, so that a launch without a migration does not. */
function migrateRuns(records: ReadonlyMap<string, unknown>): StoredRecord[] {
    const compiledHistogramSchema = z.compile(histogramSchema);
    return parseRecords(records, RUN_PREFIX, z.compile(runSchema)).values.map((run) => {
        const histogram = compiledHistogramSchema.safeParse(records.get(HISTOGRAM_PREFIX + run.id));
        return [RUN_PREFIX + run.id, migrateRun(run, histogram.data)];
    });
}

/** The sync record is first, because it cannot be derived once the settings are rewritten. */
function migrateSettings(settingsRecord: unknown): StoredRecord[] {
    const settings = settingsSchema.safeParse(settingsRecord).data;
    if (!settings) return [];

    const {
        fallbackZoneThresholdsBpm,
        healthAccess,
        lastSyncAtMs,
        reimportRequestedAtMs,
        ...preferences
    } = settings;
    const syncRecord = {
        healthAccess,
        lastSyncAtMs,
        lastListingAtMs: lastSyncAtMs,
        isReimportPending: typeof reimportRequestedAtMs === "number",
    };
    const myZones = fallbackZoneThresholdsBpm && {
        input: { method: "custom" },
        thresholdsBpm: fallbackZoneThresholdsBpm,
        overridesRecordedBounds: false,
    };
    return [
        [SYNC_KEY, syncRecord],
        [SETTINGS_KEY, { ...preferences, myZones }],
    ];
}

/**
 * In format 1 the newest annotation among the duplicates of a run replaced the others. Format 2
 * applies all of them, which would bring back an edited note or a cleared exclusion.
 */
function listReplacedAnnotationKeys(records: ReadonlyMap<string, unknown>): string[] {
    const annotations = parseRecords(records, ANNOTATION_PREFIX, annotationSchema).values.sort(
        compareByStart,
    );
    const listOverlapping = createOverlapIndex(annotations);
    return annotations
        .filter((annotation) =>
            listOverlapping(annotation).some(
                (other) =>
                    other.updatedAtMs > annotation.updatedAtMs &&
                    2 * getOverlapMs(annotation, other) >=
                        Math.max(getLengthMs(annotation), getLengthMs(other)),
            ),
        )
        .map(({ runId }) => ANNOTATION_PREFIX + runId);
}

/** Skips each record that already has format 2, so an interrupted migration can be repeated. */
export function migrateFormat1(records: ReadonlyMap<string, unknown>): Migration {
    return {
        changedRecords: [...migrateSettings(records.get(SETTINGS_KEY)), ...migrateRuns(records)],
        obsoleteKeys: [...records.keys()]
            .filter((key) => key.startsWith(HISTOGRAM_PREFIX))
            .concat(listReplacedAnnotationKeys(records)),
    };
}

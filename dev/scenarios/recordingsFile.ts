import * as z from "zod";

import type { Recording } from "@/dev/fakes/healthData";
import { clipAndMergeIntervals } from "@/src/utils/periods/intervals";
import { normalizeZoneBounds } from "@/src/utils/zones/zoneBounds";

const recordSchema = z
    .object({
        id: z.string(),
        device: z.string(),
        startMs: z.number(),
        endMs: z.number(),
        durationSec: z.number(),
        distanceM: z.number().nullable(),
        avgHr: z.number().nullable(),
        zoneBoundsBpm: z.array(z.number()).nullable(),
        pauses: z.array(z.tuple([z.number(), z.number()])),
        sampleOffsetsSec: z.array(z.number()),
        sampleBpm: z.array(z.number()),
    })
    .refine(
        (record) => record.sampleOffsetsSec.length === record.sampleBpm.length,
        "sampleOffsetsSec and sampleBpm must have equal lengths",
    );

function mapRecord({
    device,
    sampleOffsetsSec,
    sampleBpm,
    ...record
}: z.infer<typeof recordSchema>): Recording {
    const toTimestampMs = (offsetSec: number): number =>
        Math.round(record.startMs + offsetSec * 1000);
    const pauses = record.pauses.map(([start, end]) => ({
        startMs: toTimestampMs(start),
        endMs: toTimestampMs(end),
    }));
    return {
        workout: {
            ...record,
            sourceId: device,
            utcOffsetSec: null,
            zoneBoundsBpm: normalizeZoneBounds(record.zoneBoundsBpm ?? []),
            pauses: clipAndMergeIntervals(pauses, record),
        },
        listSamples: () =>
            sampleBpm.map((bpm, index) => ({
                timestampMs: toTimestampMs(sampleOffsetsSec[index]),
                bpm,
            })),
    };
}

/** Parses the content of a recordings file. docs/development.md describes the format. */
export function parseRecordings(content: unknown): Recording[] {
    const result = z.array(recordSchema).safeParse(content);
    if (result.success) return result.data.map(mapRecord);
    const [{ path, message }] = result.error.issues;
    throw new Error(`Invalid recordings file at [${path.join(".")}]: ${message}`);
}

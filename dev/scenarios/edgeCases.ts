import { startOfDay } from "date-fns/startOfDay";
import { subWeeks } from "date-fns/subWeeks";

import type { Recording } from "@/dev/fakes/healthData";
import { SIMULATED_BOUNDS_BPM } from "@/dev/scenarios/simulatedRun";
import type { ZoneValues } from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";

const ZONE_BPM = [125, 140, 155, 168, 180];

/** One run per week, from the current week backwards. */
const WEEKLY_ZONE_SEC: ZoneValues[] = [
    [1200, 3000, 1800, 0, 0], // Middle-heavy, with the drift warning; recorded twice
    [3000, 1800, 720, 300, 180], // Pyramidal; 62% heart rate coverage
    [4200, 600, 300, 600, 300], // Polarized
    [1500, 1500, 600, 1100, 500], // Top-heavy
    [900, 3900, 720, 300, 180], // Unbalanced
    [700, 380, 0, 0, 0], // Too little data
    [0, 0, 0, 0, 3600], // 100% in one zone
    [3000, 1500, 400, 60, 1], // A zone with one second
    [60_000, 25_000, 1400, 0, 0], // A 24-hour race
];

function createRecording(zoneSec: ZoneValues, weekOffset: number): Recording {
    const startMs = startOfDay(subWeeks(Date.now(), weekOffset)).getTime();
    const durationSec = Math.floor(sumValues(zoneSec) / (weekOffset === 1 ? 0.62 : 1));
    return {
        workout: {
            id: `edge-case-${weekOffset}-${startMs}`,
            sourceId: "dev.watch",
            utcOffsetSec: null,
            startMs,
            endMs: startMs + durationSec * 1000,
            durationSec,
            distanceM: durationSec * 2.6,
            avgHr: null,
            zoneBoundsBpm: SIMULATED_BOUNDS_BPM,
            pauses: [],
        },
        listSamples: () =>
            zoneSec
                .flatMap((seconds, zoneIndex) =>
                    new Array<number>(seconds).fill(ZONE_BPM[zoneIndex]),
                )
                .map((bpm, index) => ({ timestampMs: startMs + index * 1000, bpm })),
    };
}

export function generateEdgeCases(): Recording[] {
    const recordings = WEEKLY_ZONE_SEC.map(createRecording);
    const [{ workout, listSamples }] = recordings;
    return [...recordings, { workout: { ...workout, id: `${workout.id}-copy` }, listSamples }];
}

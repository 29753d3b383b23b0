import type { Recording } from "@/dev/fakes/healthData";
import type { HeartRateSample } from "@/src/types/health.types";
import type { ZoneBounds } from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";

export const SIMULATED_BOUNDS_BPM: ZoneBounds = [null, 134, 148, 161, 174, null];

type Segment = [minutes: number, targetBpm: number];

function repeatSegments(count: number, ...segments: Segment[]): Segment[] {
    return Array.from({ length: count }, () => segments).flat();
}

const SESSIONS = {
    shakeout: [[18, 125]],
    recovery: [[40, 124]],
    easy: [
        [25, 126],
        [25, 134],
    ],
    steady: [
        [8, 126],
        [45, 139],
    ],
    drifting: [
        [8, 128],
        [20, 141],
        [24, 149],
    ],
    long: [
        [50, 126],
        [45, 134],
        [14, 145],
    ],
    progression: [
        [32, 125],
        [14, 139],
        [7, 151],
        [3, 163],
        [1.5, 175],
        [3, 118],
    ],
    tempo: [
        [14, 128],
        [22, 153],
        [4, 163],
        [8, 124],
    ],
    intervals: [[15, 128], ...repeatSegments(6, [3.5, 174], [2, 122]), [10, 122]],
    race: [
        [10, 130],
        [34, 167],
        [8, 176],
    ],
} satisfies Record<string, Segment[]>;

export type SessionType = keyof typeof SESSIONS;
export const SESSION_TYPES = Object.keys(SESSIONS) as SessionType[];

const CARDIAC_DRIFT_BPM_PER_SEC = 5 / 3600;
const RESPONSE_TIME_SEC = 25;
const PAUSE_SEC = 75;
const STANDING_BPM = 95;

/** Returns a seeded generator of values in [0, 1). */
export function createRandom(seed: number): () => number {
    let state = seed;
    return () => {
        state = (Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) + 0x9e3779b9) >>> 0;
        return state / 2 ** 32;
    };
}

/** Simulates heart rate that lags its target and drifts upward. One run in three has a pause. */
export function simulateRun(type: SessionType, startMs: number, seed: number): Recording {
    const getRandom = createRandom(seed);
    const lengthFactor = 0.88 + 0.24 * getRandom();
    const segments = SESSIONS[type].map(([minutes, bpm]) => ({
        seconds: Math.round(minutes * 60 * lengthFactor),
        bpm,
    }));
    const durationSec = sumValues(segments.map(({ seconds }) => seconds));
    const distanceM = sumValues(segments.map(({ seconds, bpm }) => (seconds * bpm) / 46));

    const hasPause = getRandom() < 1 / 3;
    const pauseStartMs = startMs + segments[0].seconds * 1000;
    if (hasPause) segments.splice(1, 0, { seconds: PAUSE_SEC, bpm: STANDING_BPM });

    function listSamples(): HeartRateSample[] {
        const getNoise = createRandom(seed + 1);
        const samples: HeartRateSample[] = [];
        let currentBpm = STANDING_BPM;
        let offsetSec = 0;
        let segmentEndSec = 0;
        for (const { seconds, bpm } of segments) {
            segmentEndSec += seconds;
            while (offsetSec < segmentEndSec) {
                const stepSec = 1 + Math.floor(3 * getNoise());
                const targetBpm = bpm + offsetSec * CARDIAC_DRIFT_BPM_PER_SEC;
                currentBpm +=
                    ((targetBpm - currentBpm) * stepSec) / RESPONSE_TIME_SEC +
                    3 * (getNoise() - 0.5);
                samples.push({
                    timestampMs: startMs + offsetSec * 1000,
                    bpm: Math.round(currentBpm),
                });
                offsetSec += stepSec;
            }
        }
        return samples;
    }

    return {
        listSamples,
        workout: {
            id: `simulated-${startMs}`,
            sourceId: "dev.watch",
            utcOffsetSec: null,
            startMs,
            endMs: startMs + (durationSec + (hasPause ? PAUSE_SEC : 0)) * 1000,
            durationSec,
            distanceM,
            avgHr: null,
            zoneBoundsBpm: SIMULATED_BOUNDS_BPM,
            pauses: hasPause
                ? [{ startMs: pauseStartMs, endMs: pauseStartMs + PAUSE_SEC * 1000 }]
                : [],
        },
    };
}

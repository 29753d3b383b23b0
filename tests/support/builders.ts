import { NO_HEART_RATE } from "@/src/utils/heartRate/heartRateTime";
import { buildRunLog } from "@/src/utils/runs/runLog";
import { deriveRun } from "@/src/utils/runs/runZones";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const ZONE_BOUNDS_BPM = [100, 120, 140, 160, 180, 200];
const DEFAULT_ZONE_MINUTES = [30, 0, 0, 0, 0];
const ZONE_MIDPOINTS_BPM = [110, 130, 150, 170, 190];

/** Parses "2027-01-07" or "2027-01-07T08:00" in the local time zone. */
export function parseTime(text) {
    return new Date(text.includes("T") ? text : `${text}T00:00`).getTime();
}

/** The current time in tests: a Thursday, in the week that starts on Monday 11 January. */
export const NOW_MS = parseTime("2027-01-14T12:00");

export function toSeconds(zoneMinutes) {
    return zoneMinutes.map((minutes) => Math.round(minutes * 60));
}

function buildWorkout(start, zoneMinutes, overrides) {
    const startMs = typeof start === "string" ? parseTime(start) : start;
    const durationSec = toSeconds(zoneMinutes).reduce((total, seconds) => total + seconds);
    return {
        id: `run-${start}`,
        sourceId: "com.example.watch",
        startMs,
        endMs: startMs + durationSec * 1000,
        utcOffsetSec: null,
        durationSec,
        pauses: [],
        distanceM: 8000,
        avgHr: null,
        zoneBoundsBpm: ZONE_BOUNDS_BPM,
        ...overrides,
    };
}

/** Builds a workout with a sample every `intervalSec` that spends `zoneMinutes` in Zones 1 to 5. */
export function buildRecording(
    start,
    { zoneMinutes = DEFAULT_ZONE_MINUTES, intervalSec = 5, ...overrides } = {},
) {
    const workout = buildWorkout(start, zoneMinutes, overrides);
    const samples = toSeconds(zoneMinutes)
        .flatMap((seconds, zoneIndex) =>
            Array(seconds / intervalSec).fill(ZONE_MIDPOINTS_BPM[zoneIndex]),
        )
        .map((bpm, index) => ({ timestampMs: workout.startMs + index * intervalSec * 1000, bpm }));
    return { workout, listSamples: () => samples };
}

/** Builds one 30-minute Zone 1 recording on each of the `count` days before `NOW_MS`, newest first. */
export function buildDailyRecordings(count, overrides = {}) {
    return Array.from({ length: count }, (_, index) =>
        buildRecording(NOW_MS - (index + 1) * DAY_MS, { id: `day-${index}`, ...overrides }),
    );
}

/** `secondsByBpm` maps a heart rate to the time at it. */
export function buildHeartRate(secondsByBpm) {
    const values = Object.keys(secondsByBpm).map(Number);
    const minBpm = Math.min(...values);
    const durationsSec = Array.from(
        { length: Math.max(...values) - minBpm + 1 },
        (_, index) => secondsByBpm[minBpm + index] ?? 0,
    );
    return { ...NO_HEART_RATE, minBpm, durationsSec };
}

/** Builds the run that an import of the equivalent recording gives under `myZones`. */
export function buildRun(
    start,
    { zoneMinutes = DEFAULT_ZONE_MINUTES, myZones = null, ...overrides } = {},
) {
    const entries = toSeconds(zoneMinutes).map((seconds, index) => [
        ZONE_MIDPOINTS_BPM[index],
        seconds,
    ]);
    const storedRun = {
        heartRate: buildHeartRate(Object.fromEntries(entries)),
        readStatus: "complete",
        importGeneration: 1,
        ...buildWorkout(start, zoneMinutes, overrides),
    };
    return deriveRun(storedRun, myZones, Infinity);
}

export function buildMyZones(thresholdsBpm, { overridesRecordedBounds = false } = {}) {
    return { input: { method: "custom" }, thresholdsBpm, overridesRecordedBounds };
}

export function buildAnnotation({ id, startMs, endMs }, overrides) {
    return { runId: id, startMs, endMs, note: "", excluded: false, ...overrides };
}

export function buildTestRunLog(runs, annotations = []) {
    return buildRunLog(
        [...runs].sort((first, second) => first.startMs - second.startMs),
        new Map(annotations.map((annotation) => [annotation.runId, annotation])),
    );
}

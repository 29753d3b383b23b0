import { getRunCharacter } from "@/src/utils/runs/runCharacter";
import { buildRunLog } from "@/src/utils/runs/runLog";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const ZONE_BOUNDS_BPM = [100, 120, 140, 160, 180, 200];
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

function buildTiming(start, zoneMinutes) {
    const startMs = typeof start === "string" ? parseTime(start) : start;
    const durationSec = toSeconds(zoneMinutes).reduce((total, seconds) => total + seconds);
    return { id: `run-${start}`, startMs, endMs: startMs + durationSec * 1000, durationSec };
}

/** Builds a workout with a sample every 5 s that spends `zoneMinutes` in Zones 1 to 5. */
export function buildRecording(start, zoneMinutes = [30, 0, 0, 0, 0], overrides = {}) {
    const workout = {
        ...buildTiming(start, zoneMinutes),
        sourceId: "com.example.watch",
        distanceM: 8000,
        avgHr: null,
        zoneBoundsBpm: ZONE_BOUNDS_BPM,
        pauses: [],
        ...overrides,
    };
    const samples = toSeconds(zoneMinutes)
        .flatMap((seconds, zoneIndex) => Array(seconds / 5).fill(ZONE_MIDPOINTS_BPM[zoneIndex]))
        .map((bpm, index) => ({ timestampMs: workout.startMs + index * 5000, bpm }));
    return { workout, listSamples: () => samples };
}

/** Builds one 30-minute Zone 1 recording on each of the `count` days before `NOW_MS`, newest first. */
export function buildDailyRecordings(count, overrides = {}) {
    return Array.from({ length: count }, (_, index) =>
        buildRecording(NOW_MS - (index + 1) * DAY_MS, undefined, {
            id: `day-${index}`,
            ...overrides,
        }),
    );
}

export function buildRun(start, zoneMinutes = [30, 0, 0, 0, 0], overrides = {}) {
    const timing = buildTiming(start, zoneMinutes);
    return {
        ...timing,
        distanceM: 8000,
        avgHr: 130,
        heartRateSec: timing.durationSec,
        zoneSec: toSeconds(zoneMinutes),
        zoneBoundsBpm: ZONE_BOUNDS_BPM,
        zoneBoundsSource: "workout",
        hasZoneData: true,
        character: getRunCharacter(toSeconds(zoneMinutes)),
        hasReadError: false,
        importedAtMs: NOW_MS,
        ...overrides,
    };
}

export function buildRunWithoutZones(start, minutes = 30, overrides = {}) {
    return buildRun(start, [minutes, 0, 0, 0, 0], {
        zoneSec: [0, 0, 0, 0, 0],
        zoneBoundsBpm: null,
        zoneBoundsSource: null,
        hasZoneData: false,
        character: null,
        ...overrides,
    });
}

export function buildAnnotation({ id, startMs, endMs }, overrides) {
    return { runId: id, startMs, endMs, note: "", excluded: false, updatedAtMs: 1, ...overrides };
}

export function buildTestRunLog(runs, annotations = []) {
    return buildRunLog(
        [...runs].sort((first, second) => first.startMs - second.startMs),
        new Map(annotations.map((annotation) => [annotation.runId, annotation])),
    );
}

import { NO_HEART_RATE } from "@/src/utils/heartRate/heartRateTime";
import { buildStoredRun, hasWorkoutChanged } from "@/src/utils/sync/storedRun";
import {
    buildHeartRate,
    buildRecording,
    buildRun,
    NOW_MS,
    ZONE_BOUNDS_BPM,
} from "@/tests/support/builders";

const { workout: WORKOUT } = buildRecording("2027-01-12T08:00");
const PREVIOUS_RUN = buildRun("2027-01-12T08:00");
const OTHER_BOUNDS_BPM = [null, 130, 150, 170, 190, null];

function storeRead({ workout = {}, previousRun, ...overrides }) {
    const read = {
        workout: { ...WORKOUT, ...workout },
        heartRate: buildHeartRate({ 130: 1350, 134: 450 }),
        distanceM: null,
        error: null,
        ...overrides,
    };
    return buildStoredRun(read, { previousRun, readAtMs: NOW_MS, importGeneration: 1 });
}

test("the recorded average heart rate is kept", () => {
    expect(storeRead({ workout: { avgHr: 141.6 } }).avgHr).toBe(142);
});

test("a missing average heart rate is the time-weighted mean", () => {
    expect(storeRead({}).avgHr).toBe(131);
});

test.each([0, -5, NaN, Infinity])("a distance of %d is absent", (distanceM) => {
    expect(storeRead({ distanceM }).distanceM).toBeNull();
});

test("a re-read keeps the distance and the bounds that it no longer finds", () => {
    expect(
        storeRead({ previousRun: PREVIOUS_RUN, workout: { zoneBoundsBpm: null } }),
    ).toMatchObject({
        distanceM: 8000,
        zoneBoundsBpm: ZONE_BOUNDS_BPM,
    });
});

test.each([
    [900, 110],
    [901, 150],
])("a re-read that finds %i of 1,800 s leaves the histogram at %i bpm", (seconds, expectedBpm) => {
    const run = storeRead({
        previousRun: PREVIOUS_RUN,
        heartRate: buildHeartRate({ 150: seconds }),
    });
    expect(run.heartRate.minBpm).toBe(expectedBpm);
});

test("fixed zone time that is kept also keeps its bounds", () => {
    const previousRun = { ...PREVIOUS_RUN, heartRate: { fixedZoneSec: [1800, 0, 0, 0, 0] } };
    const run = storeRead({
        previousRun,
        heartRate: NO_HEART_RATE,
        workout: { zoneBoundsBpm: OTHER_BOUNDS_BPM },
    });
    expect(run.zoneBoundsBpm).toEqual(ZONE_BOUNDS_BPM);
});

test("a failed read of a changed workout keeps the stored run", () => {
    const run = storeRead({
        previousRun: PREVIOUS_RUN,
        heartRate: NO_HEART_RATE,
        error: new Error(),
        workout: { durationSec: 60 },
    });
    expect(run).toEqual({ ...PREVIOUS_RUN, readStatus: "failed" });
});

test.each([
    { startMs: WORKOUT.startMs + 1 },
    { endMs: WORKOUT.endMs + 1 },
    { durationSec: 1799 },
    { distanceM: 8100 },
    { utcOffsetSec: 3600 },
    { pauses: [{ startMs: WORKOUT.startMs, endMs: WORKOUT.startMs + 1 }] },
    { zoneBoundsBpm: OTHER_BOUNDS_BPM },
])("%j is a change of the workout", (change) => {
    expect(hasWorkoutChanged({ ...WORKOUT, ...change }, PREVIOUS_RUN)).toBe(true);
});

test.each([{ durationSec: 1800.4 }, { distanceM: null }, { zoneBoundsBpm: null }])(
    "%j is no change of the workout",
    (change) => {
        expect(hasWorkoutChanged({ ...WORKOUT, ...change }, PREVIOUS_RUN)).toBe(false);
    },
);

import { buildRunUpdate } from "@/src/utils/runs/runUpdate";
import { buildRecording, buildRun } from "@/tests/support/builders";

const START = "2027-01-12T08:00";
const FALLBACK_THRESHOLDS = [90, 100, 110, 120];

function buildUpdate({
    workout = {},
    durationsMs = [600_000],
    distanceM = null,
    cachedRun,
    fallback = null,
}) {
    const result = {
        workout: buildRecording(START, undefined, workout).workout,
        histogram: { minBpm: 130, durationsMs },
        distanceM,
        hasReadError: false,
    };
    return buildRunUpdate(result, cachedRun, fallback, 0);
}

test.each([
    [59_000, false],
    [60_000, true],
])("%i ms of heart rate gives hasZoneData %s", (durationMs, expected) => {
    expect(buildUpdate({ durationsMs: [durationMs] }).run.hasZoneData).toBe(expected);
});

test("a run without bounds has no zone data and no character", () => {
    const { run } = buildUpdate({ workout: { zoneBoundsBpm: null } });
    expect(run).toMatchObject({ hasZoneData: false, character: null, zoneSec: [0, 0, 0, 0, 0] });
});

test("fallback thresholds apply to a run without bounds", () => {
    const { run } = buildUpdate({
        workout: { zoneBoundsBpm: null },
        fallback: FALLBACK_THRESHOLDS,
    });
    expect(run).toMatchObject({ zoneBoundsSource: "settings", zoneSec: [0, 0, 0, 0, 600] });
});

test("recorded bounds take precedence over fallback thresholds", () => {
    const { run } = buildUpdate({ fallback: FALLBACK_THRESHOLDS });
    expect(run).toMatchObject({ zoneBoundsSource: "workout", zoneSec: [0, 600, 0, 0, 0] });
});

test("a run with recorded bounds stores no histogram", () => {
    expect(buildUpdate({}).histogram).toBeNull();
});

test("the recorded average heart rate is kept", () => {
    expect(buildUpdate({ workout: { avgHr: 141.6 } }).run.avgHr).toBe(142);
});

test("a missing average heart rate is the time-weighted mean", () => {
    expect(buildUpdate({ durationsMs: [90_000, 0, 0, 0, 30_000] }).run.avgHr).toBe(131);
});

test.each([0, -5, NaN, Infinity])("a distance of %d is absent", (distanceM) => {
    expect(buildUpdate({ distanceM }).run.distanceM).toBeNull();
});

test("an empty read keeps the cached measurements", () => {
    const { run } = buildUpdate({ durationsMs: [], cachedRun: buildRun(START) });
    expect(run).toMatchObject({ zoneSec: [1800, 0, 0, 0, 0], avgHr: 130, distanceM: 8000 });
});

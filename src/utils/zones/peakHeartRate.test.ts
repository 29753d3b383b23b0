import { findPeakBpm } from "@/src/utils/zones/peakHeartRate";
import {
    buildAnnotation,
    buildHeartRate,
    buildRun,
    buildTestRunLog,
    NOW_MS,
} from "@/tests/support/builders";

function buildRunWith(start, secondsByBpm) {
    return buildRun(start, { heartRate: buildHeartRate({ 130: 1000, ...secondsByBpm }) });
}

const RUNS = [buildRunWith("2027-01-01", { 210: 60 }), buildRunWith("2027-01-02", { 180: 60 })];

function findPeakWith(runs, annotations) {
    return findPeakBpm(buildTestRunLog([...RUNS, ...runs], annotations), NOW_MS);
}

test("the peak is that of the second highest run", () => {
    expect(findPeakWith([])).toBe(180);
});

test("a run's value needs 10 s at or above it", () => {
    expect(findPeakWith([buildRunWith("2027-01-03", { 185: 1, 200: 9 })])).toBe(185);
});

test("a run older than two years is ignored", () => {
    expect(findPeakWith([buildRunWith("2025-01-13", { 195: 60 })])).toBe(180);
});

test("an excluded run is ignored", () => {
    const run = buildRunWith("2027-01-03", { 195: 60 });
    expect(findPeakWith([run], [buildAnnotation(run, { excluded: true })])).toBe(180);
});

test("one run gives no peak", () => {
    expect(findPeakBpm(buildTestRunLog([RUNS[0]]), NOW_MS)).toBeNull();
});

import { buildZonePreview } from "@/src/utils/zones/zonePreview";
import {
    buildAnnotation,
    buildRun,
    buildTestRunLog,
    DAY_MS,
    NOW_MS,
} from "@/tests/support/builders";

test("the preview sums the newest 50 runs", () => {
    const runs = Array.from({ length: 50 }, (_, index) => buildRun(NOW_MS - index * DAY_MS));
    const oldestRun = buildRun("2026-01-01", { zoneMinutes: [99, 0, 0, 0, 0] });
    const { histogram } = buildZonePreview(buildTestRunLog([oldestRun, ...runs]));
    expect(histogram.durationsSec[110]).toBe(50 * 1800);
});

test("an excluded run is left out", () => {
    const run = buildRun("2027-01-01");
    const runLog = buildTestRunLog([run], [buildAnnotation(run, { excluded: true })]);
    expect(buildZonePreview(runLog).runCount).toBe(0);
});

test("a run without a histogram is left out", () => {
    const run = buildRun("2027-01-01", { heartRate: { fixedZoneSec: [1800, 0, 0, 0, 0] } });
    expect(buildZonePreview(buildTestRunLog([run])).runCount).toBe(0);
});

import { buildVolumeAxis } from "@/src/utils/charts/volumeAxis";
import { getPeriod } from "@/src/utils/periods/periods";
import { buildTestRunLog, buildRun, parseTime } from "@/tests/support/builders";

const VISIBLE_PERIODS = [getPeriod(parseTime("2027-01-12"), "day", "mon")];

test.each([
    [5, [40, 30, 20, 10, 0]],
    [60, [60, 45, 30, 15, 0]],
    [61, [80, 60, 40, 20, 0]],
    [350, [400, 300, 200, 100, 0]],
    [14_000, [16_000, 12_000, 8000, 4000, 0]],
])("a largest bar of %d minutes gives the ticks %j", (minutes, expected) => {
    const runLog = buildTestRunLog([
        buildRun("2027-01-12", { zoneMinutes: [minutes, 0, 0, 0, 0] }),
    ]);
    expect(buildVolumeAxis(runLog, VISIBLE_PERIODS).ticksMinutes).toEqual(expected);
});

test("a 24-hour run outside the visible periods does not change the scale", () => {
    const runLog = buildTestRunLog([
        buildRun("2026-10-03", { zoneMinutes: [1440, 0, 0, 0, 0] }),
        buildRun("2027-01-12", { zoneMinutes: [60, 0, 0, 0, 0] }),
    ]);
    expect(buildVolumeAxis(runLog, VISIBLE_PERIODS).maxMinutes).toBe(60);
});

import * as fc from "fast-check";

import { sumValues } from "@/src/utils/collections/arrays";
import { getPeriod, listPeriods } from "@/src/utils/periods/periods";
import { countDaysRun, summarizePeriod } from "@/src/utils/periods/periodSummary";
import { mapZones } from "@/src/utils/zones/zoneValues";
import {
    buildAnnotation,
    buildTestRunLog,
    buildRun,
    HOUR_MS,
    NOW_MS,
    parseTime,
} from "@/tests/support/builders";

const WEEK = getPeriod(NOW_MS, "week", "mon");

const excludedRun = buildRun("2027-01-12T08:00");
const mixedRunLog = buildTestRunLog(
    [
        buildRun("2027-01-11T08:00", { zoneMinutes: [10, 5, 0, 0, 0] }),
        buildRun("2027-01-11T18:00", { zoneMinutes: [10, 0, 3, 2, 1] }),
        excludedRun,
        buildRun("2027-01-13T08:00", { zoneBoundsBpm: null }),
    ],
    [buildAnnotation(excludedRun, { excluded: true })],
);

test("sums counted runs and counts the others separately", () => {
    expect(summarizePeriod(mixedRunLog, WEEK)).toEqual({
        zoneSec: [1200, 300, 180, 120, 60],
        runCount: 2,
        durationSec: 1860,
        distanceM: 16_000,
        excludedCount: 1,
        noZoneDataCount: 1,
    });
});

test("days run include a day without zone data but not an excluded day", () => {
    expect(countDaysRun(mixedRunLog, WEEK)).toBe(2);
});

test.each([
    ["2027-01-10T23:59", 0],
    ["2027-01-11T00:00", 1],
    ["2027-01-17T23:59", 1],
    ["2027-01-18T00:00", 0],
])("a run that starts at %s adds %i to the week of 11 January", (start, expected) => {
    expect(summarizePeriod(buildTestRunLog([buildRun(start)]), WEEK).runCount).toBe(expected);
});

test.each(["week", "month", "year"])("days sum to their %s", (granularity) => {
    const period = getPeriod(parseTime("2026-10-25"), granularity, "mon");
    const days = listPeriods(getPeriod(period.startMs, "day", "mon"), period.endMs);
    const offsetHours = fc.integer({ min: -24, max: days.length * 24 + 24 });
    const zoneMinutes = fc.array(fc.nat(40), { minLength: 5, maxLength: 5 });
    const run = fc
        .tuple(offsetHours, zoneMinutes)
        .map(([hours, minutes]) =>
            buildRun(period.startMs + hours * HOUR_MS, { zoneMinutes: minutes }),
        );

    const property = fc.property(fc.array(run), (runs) => {
        const runLog = buildTestRunLog(runs);
        const dailyZoneSec = days.map((day) => summarizePeriod(runLog, day).zoneSec);
        const summed = mapZones((index) =>
            sumValues(dailyZoneSec.map((zoneSec) => zoneSec[index])),
        );
        expect(summed).toEqual(summarizePeriod(runLog, period).zoneSec);
    });
    fc.assert(property, { seed: 3 });
});

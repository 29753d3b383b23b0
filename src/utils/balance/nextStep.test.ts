import * as fc from "fast-check";

import { formatNextStep, getMissingEasyMinutes } from "@/src/utils/balance/nextStep";
import { getIntensityShares } from "@/src/utils/zones/zoneValues";
import { buildRun, buildTestRunLog, parseTime } from "@/tests/support/builders";

/** The week starts on 11 January. `meanMinutes` is the mean of the four weeks before it. */
function getNextStep({ zoneMinutes, meanMinutes = 500, today = "2027-01-14" }) {
    const runLog = buildTestRunLog([
        buildRun("2026-12-10", { zoneMinutes: [600, 0, 0, 0, 0] }),
        buildRun("2026-12-14", { zoneMinutes: [4 * meanMinutes, 0, 0, 0, 0] }),
        buildRun("2027-01-11T08:00", { zoneMinutes }),
    ]);
    return formatNextStep({ runLog, todayMs: parseTime(today), weekStart: "mon" });
}

test.each([
    [{ zoneMinutes: [0, 0, 0, 0, 0] }, "Start the week easy"],
    [{ zoneMinutes: [0, 0, 29, 0, 0] }, "Start the week easy"],
    [{ zoneMinutes: [20, 20, 5, 3, 2] }, "On target so far"],
    [{ zoneMinutes: [20, 19, 5, 3, 2] }, "1 more easy minute to 80%"],
    [{ zoneMinutes: [20, 0, 20, 0, 0], meanMinutes: 100 }, "60 more easy minutes to 80%"],
    [{ zoneMinutes: [20, 0, 20, 0, 0], meanMinutes: 99 }, "Easy running raises this share"],
    [{ zoneMinutes: [20, 0, 20, 0, 0], today: "2027-01-17" }, "60 more easy minutes to 80%"],
    [{ zoneMinutes: [19, 0, 20, 0, 0], today: "2027-01-17" }, "Easy running raises this share"],
])("the next step for %j is: %s", (options, expected) => {
    expect(getNextStep(options)).toBe(expected);
});

test("the missing easy minutes reach 80%, and one fewer does not", () => {
    const zoneValues = fc.array(fc.integer({ min: 1, max: 20_000 }), {
        minLength: 5,
        maxLength: 5,
    });
    const property = fc.property(zoneValues, (zoneSec) => {
        const getEasyPctAfter = (minutes) =>
            getIntensityShares(zoneSec.with(0, zoneSec[0] + 60 * minutes)).easyPct;
        fc.pre(getEasyPctAfter(0) < 80);
        const missingMinutes = getMissingEasyMinutes(zoneSec);
        expect(getEasyPctAfter(missingMinutes)).toBeGreaterThanOrEqual(80);
        expect(getEasyPctAfter(missingMinutes - 1)).toBeLessThan(80);
    });
    fc.assert(property, { seed: 5, numRuns: 500 });
});

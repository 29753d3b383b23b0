import { buildMonthGrid } from "@/src/utils/periods/monthGrid";
import { getPeriod } from "@/src/utils/periods/periods";
import { buildAnnotation, buildTestRunLog, buildRun, parseTime } from "@/tests/support/builders";

function buildGrid(date, weekStart, runLog = []) {
    const todayMs = parseTime(date);
    return buildMonthGrid({ runLog, todayMs, weekStart }, getPeriod(todayMs, "month", weekStart));
}

function listDayNumbers(week) {
    return week.map(({ day }) => new Date(day.startMs).getDate());
}

test.each([
    ["mon", [28, 29, 30, 31, 1, 2, 3]],
    ["sun", [27, 28, 29, 30, 31, 1, 2]],
])("with weeks from %s, January 2027 starts with %j", (weekStart, expected) => {
    expect(listDayNumbers(buildGrid("2027-01-14", weekStart)[0])).toEqual(expected);
});

test.each([
    ["2027-02-01", 4],
    ["2027-05-01", 6],
])("the month of %s has %d rows", (date, rowCount) => {
    expect(buildGrid(date, "mon")).toHaveLength(rowCount);
});

test("the end of daylight saving time repeats no day", () => {
    expect(listDayNumbers(buildGrid("2026-10-01", "sun")[4])).toEqual([25, 26, 27, 28, 29, 30, 31]);
});

describe("the status of a day", () => {
    const easyRun = buildRun("2027-01-14T06:00");
    const hardRun = buildRun("2027-01-14T08:00", { zoneMinutes: [10, 10, 0, 10, 0] });
    const runWithoutZones = buildRun("2027-01-14T10:00", { zoneBoundsBpm: null });

    test.each([
        ["rest", [], []],
        ["hard", [easyRun, hardRun], []],
        ["easy", [easyRun, hardRun, runWithoutZones], [hardRun]],
        ["noZoneData", [hardRun, runWithoutZones], [hardRun]],
        ["excluded", [hardRun], [hardRun]],
    ])("is %s where no run of higher precedence exists", (expected, runs, excludedRuns) => {
        const annotations = excludedRuns.map((run) => buildAnnotation(run, { excluded: true }));
        const days = buildGrid("2027-01-14", "mon", buildTestRunLog(runs, annotations)).flat();
        expect(days.find(({ isToday }) => isToday).status).toBe(expected);
    });
});

/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import { containsTime, getPeriod, listPeriods, shiftPeriod } from "@/src/utils/periods/periods";
import { HOUR_MS, parseTime } from "@/tests/support/builders";

test.each([
    ["day", "mon", "2027-01-03T23:59", "2027-01-03", "2027-01-04"],
    ["week", "mon", "2027-01-03T23:59", "2026-12-28", "2027-01-04"],
    ["week", "mon", "2027-01-04T00:00", "2027-01-04", "2027-01-11"],
    ["week", "sun", "2027-01-02T23:59", "2026-12-27", "2027-01-03"],
    ["week", "sun", "2027-01-03T00:00", "2027-01-03", "2027-01-10"],
    ["month", "mon", "2028-02-29T12:00", "2028-02-01", "2028-03-01"],
    ["year", "mon", "2026-12-31T23:59", "2026-01-01", "2027-01-01"],
])("the %s (%s start) of %s is [%s, %s)", (granularity, weekStart, time, start, end) => {
    expect(getPeriod(parseTime(time), granularity, weekStart)).toEqual({
        granularity,
        startMs: parseTime(start),
        endMs: parseTime(end),
    });
});

test("a period excludes its end", () => {
    const day = getPeriod(parseTime("2027-01-03"), "day", "mon");
    expect(containsTime(day, parseTime("2027-01-04"))).toBe(false);
});

test("shifts a month across the year boundary", () => {
    const january = getPeriod(parseTime("2027-01-31"), "month", "mon");
    expect(shiftPeriod(january, -2).startMs).toBe(parseTime("2026-11-01"));
});

describe.each([
    ["Europe/Berlin", "2026-03-29", 23],
    ["Europe/Berlin", "2026-10-25", 25],
    ["America/New_York", "2026-03-08", 23],
    ["America/New_York", "2026-11-01", 25],
    ["Australia/Lord_Howe", "2026-10-04", 23.5],
    ["America/Santiago", "2026-09-06", 23],
    ["America/Havana", "2026-11-01", 25],
])("daylight saving in %s on %s", (timeZone, date, expectedHours) => {
    beforeEach(() => setTimeZone(timeZone));

    test(`the day has ${expectedHours} hours`, () => {
        const { startMs, endMs } = getPeriod(parseTime(`${date}T12:00`), "day", "mon");
        expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
    });

    test.each(["mon", "sun"])("the week from %s has seven whole days", (weekStart) => {
        const week = getPeriod(parseTime(`${date}T12:00`), "week", weekStart);
        const days = listPeriods(getPeriod(week.startMs, "day", weekStart), week.endMs);
        expect(days).toHaveLength(7);
        expect(days[6].endMs).toBe(week.endMs);
    });
});

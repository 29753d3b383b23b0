import {
    formatDistance,
    formatHoursAndMinutes,
    formatExactDuration,
    formatWholeMinutes,
    formatPace,
    formatPointDifference,
} from "@/src/utils/format/quantities";

test.each([
    [0, "0"],
    [1, "<1"],
    [30, "1"],
    [740_700, "12,345"],
])("%d seconds is %s minutes", (durationSec, expected) => {
    expect(formatWholeMinutes(durationSec)).toBe(expected);
});

test.each([
    [2820, "47 min"],
    [1785, "29 min"],
    [1815, "30 min"],
    [3590, "1 h"],
    [35_940, "9 h 59 min"],
    [37_000, "10 h"],
    [16_140, "4 h 29 min"],
])("a duration of %d seconds is %s", (durationSec, expected) => {
    expect(formatHoursAndMinutes(durationSec)).toBe(expected);
});

test.each([
    ["km", "42.2 km"],
    ["mi", "26.2 mi"],
])("42,195 m in %s is %s", (unit, expected) => {
    expect(formatDistance(42_195, unit, 1)).toBe(expected);
});

test.each([
    [2104, "35:04"],
    [3599.6, "1:00:00"],
    [86_343, "23:59:03"],
])("the exact duration of %d seconds is %s", (durationSec, expected) => {
    expect(formatExactDuration(durationSec)).toBe(expected);
});

test.each([
    ["km", "5:00"],
    ["mi", "8:03"],
])("the pace of 10 km in 50 min per %s is %s", (unit, expected) => {
    expect(formatPace(3000, 10_000, unit)).toBe(expected);
});

test.each([
    ["44.3%", "+32.3"],
    ["8.9%", "−3.1"],
    ["12.0%", "+0.0"],
])("a share of %s differs from an ideal of 12 by %s", (share, expected) => {
    expect(formatPointDifference(share, 12)).toBe(expected);
});

import {
    formatDistance,
    formatDuration,
    formatMinutes,
    formatPointDifference,
} from "@/src/utils/format/quantities";

test.each([
    [0, "0"],
    [1, "<1"],
    [30, "1"],
    [740_700, "12,345"],
])("%d seconds is %s minutes", (durationSec, expected) => {
    expect(formatMinutes(durationSec)).toBe(expected);
});

test.each([
    [2820, "47 min"],
    [3590, "1 h"],
    [16_140, "4 h 29 min"],
])("a duration of %d seconds is %s", (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
    ["km", "42.2 km"],
    ["mi", "26.2 mi"],
])("42,195 m in %s is %s", (unit, expected) => {
    expect(formatDistance(42_195, unit)).toBe(expected);
});

test.each([
    [44.26, "+32.3"],
    [8.9, "−3.1"],
    [11.99, "+0.0"],
])("a share of %d differs from an ideal of 12 by %s", (sharePct, expected) => {
    expect(formatPointDifference(sharePct, 12)).toBe(expected);
});

import { getDisplayedLowPct, getLowGapMinutes } from "@/src/utils/zones/lowIntensity";
import { toSeconds } from "@/tests/support/builders";

test.each([
    [[7996, 0, 2004, 0, 0], 79.9],
    [[5000, 3000, 2000, 0, 0], 80],
    [[581, 0, 419, 0, 0], 58.1],
    [[0, 0, 0, 0, 0], 0],
])("the low share of %j seconds is displayed as %d", (zoneSec, expected) => {
    expect(getDisplayedLowPct(zoneSec)).toBe(expected);
});

test.each([
    [[15, 45, 35, 3, 0], 19],
    [[79.9, 0, 20.1, 0, 0], 1],
    [[50, 30, 20, 0, 0], 0],
    [[100, 0, 0, 0, 0], 0],
])("the gap of %j minutes is %d minutes", (zoneMinutes, expected) => {
    expect(getLowGapMinutes(toSeconds(zoneMinutes))).toBe(expected);
});

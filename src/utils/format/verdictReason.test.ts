import { formatVerdictReason } from "@/src/utils/format/verdictReason";
import { toSeconds } from "@/tests/support/builders";

test.each([
    [[10, 8, 0, 0, 0], "18 of the 30 minutes of heart rate needed to judge a shape."],
    [
        [30, 29, 10, 21, 10],
        "Zones 4 and 5 took 31% of your time. A balanced week keeps them to 25% or less.",
    ],
    [[10, 40, 44, 6, 0], "Zone 3 took 44% of your time. A balanced week keeps it to 20% or less."],
    [[50, 30, 12, 5, 3], "Each zone is at least as wide as the one above it."],
    [
        [70, 10, 5, 10, 5],
        "Mostly easy, with more time in Zones 4 and 5 than in Zone 3. That is Polarized, not the Pyramidal shape you chose.",
    ],
    [[28, 27, 20, 15, 10], "The shape fits, but only 55.0% of your time was easy."],
    [
        [15, 65, 12, 5, 3],
        "Your easy share is on target. Zone 2 is wider than Zone 1, so the shape is not a pyramid.",
    ],
    [[15, 64, 13, 5, 3], "Zone 2 is wider than Zone 1, so the shape is not a pyramid."],
    [
        [50, 30, 12, 3, 5],
        "Your easy share is on target. Zone 5 is wider than Zone 4, so the shape is not a pyramid.",
    ],
])("the reason for %j minutes is: %s", (zoneMinutes, expected) => {
    expect(formatVerdictReason(toSeconds(zoneMinutes), "week", "pyramidal")).toBe(expected);
});

test.each([
    [[7970, 0, 2030, 0, 0], "Zone 3 took 20.3%"],
    [[7999, 0, 2001, 0, 0], "Zone 3 took 20.1%"],
    [[7499, 0, 0, 2501, 0], "Zones 4 and 5 took 25.1%"],
    [[1799, 0, 0, 0, 0], "29 of the 30 minutes"],
])("rounding %j seconds does not contradict the verdict", (zoneSec, expected) => {
    expect(formatVerdictReason(zoneSec, "week")).toContain(expected);
});

test("the reason names the granularity", () => {
    expect(formatVerdictReason(toSeconds([10, 40, 44, 6, 0]), "year")).toContain("A balanced year");
});

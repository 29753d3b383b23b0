import {
    deriveThresholds,
    parseMaxHeartRate,
    parseThresholds,
} from "@/src/utils/zones/zoneThresholdInput";

test.each(["185", " 185 ", "0185", "185 bpm", "185BPM", "185.0", "185,", "１８５", "١٨٥", "१८५"])(
    "%j parses as 185",
    (text) => {
        expect(parseMaxHeartRate(text)).toEqual({ bpm: 185, error: null });
    },
);

test.each(["", "abc", "185.5", "-185", "1e2", "0xB9", "18 5"])(
    "%j is not a whole number",
    (text) => {
        expect(parseMaxHeartRate(text).error).toBe("Maximum heart rate needs a whole number.");
    },
);

test.each(["99", "231"])("a maximum of %s is out of range", (text) => {
    expect(parseMaxHeartRate(text).error).toBe(
        "Maximum heart rate must be between 100 and 230 bpm.",
    );
});

test("thresholds are 60, 70, 80 and 90% of the maximum, rounded up", () => {
    expect(deriveThresholds(185)).toEqual([111, 130, 148, 167]);
});

test("thresholds on the limits of the range are valid", () => {
    expect(parseThresholds(["60", "61", "229", "230"]).thresholds).toEqual([60, 61, 229, 230]);
});

test.each([
    [
        ["59", "130", "150", "170"],
        ["Zone 2 must be between 60 and 230 bpm.", null, null, null],
    ],
    [
        ["110", "", "150", "170"],
        [null, "Zone 3 needs a whole number.", null, null],
    ],
    [
        ["110", "130", "130", "170"],
        [null, null, "Zone 4 must start above Zone 3 (130 bpm).", null],
    ],
])("%j is rejected with an error on the invalid field", (texts, errors) => {
    expect(parseThresholds(texts)).toEqual({ thresholds: null, errors });
});

import { buildZoneFormValues, parseZoneForm } from "@/src/utils/zones/zoneForm";

function parseForm({ peakBpm = null, ...values }) {
    return parseZoneForm(
        { ...buildZoneFormValues(null, [110, 130, 150, 170]), ...values },
        peakBpm,
    );
}

test.each([
    ["age alone", { ageYears: "40" }, [132, 144, 156, 168]],
    ["age and a higher peak", { ageYears: "35", peakBpm: 187 }, [136, 149, 162, 174]],
    ["age and a lower peak", { ageYears: "40", peakBpm: 165 }, [132, 144, 156, 168]],
    ["a typed maximum under the peak", { maxBpm: "180", peakBpm: 200 }, [132, 144, 156, 168]],
    ["a resting rate", { maxBpm: "190", restingBpm: "40" }, [130, 145, 160, 175]],
    ["a threshold", { method: "threshold", thresholdBpm: "168" }, [143, 151, 160, 168]],
    [
        "custom starts on the limits",
        { method: "custom", zone2Bpm: "60", zone5Bpm: "230" },
        [60, 130, 150, 230],
    ],
    [
        "an invalid field of another method",
        { method: "custom", ageYears: "3" },
        [110, 130, 150, 170],
    ],
])("a form with %s gives its thresholds", (_, values, expected) => {
    expect(parseForm(values).zones.thresholdsBpm).toEqual(expected);
});

test.each([
    [{ peakBpm: 187 }, { ageYears: "Enter your age or your maximum heart rate." }],
    [{ ageYears: "3", maxBpm: "190" }, { ageYears: "Enter a number from 10 to 100." }],
    [{ ageYears: "35", maxBpm: "231" }, { maxBpm: "Enter a number from 100 to 230." }],
    [{ ageYears: "35", restingBpm: "low" }, { restingBpm: "Enter a number from 25 to 120." }],
    [
        { maxBpm: "110", restingBpm: "115" },
        { restingBpm: "This must be at least 20 bpm below your maximum of 110." },
    ],
    [{ method: "threshold" }, { thresholdBpm: "Enter a number from 90 to 220." }],
    [{ method: "custom", zone3Bpm: "" }, { zone3Bpm: "Enter a number from 60 to 230." }],
    [
        { method: "custom", zone4Bpm: "130" },
        { zone4Bpm: "Zone 4 must start above Zone 3 (130 bpm)." },
    ],
])("%j is rejected with an error at its field", (values, errors) => {
    expect(parseForm(values)).toEqual({ zones: null, errors });
});

import { normalizeHeartRateSamples } from "@/src/utils/zones/heartRateSamples";

function normalizeValues(values) {
    const samples = values.map((bpm, index) => ({ timestampMs: index, bpm }));
    return normalizeHeartRateSamples(samples).map((sample) => sample.bpm);
}

test("keeps values from 25 to 250 bpm", () => {
    expect(normalizeValues([0, 24, 25, 250, 251])).toEqual([25, 250]);
});

test("drops non-finite values", () => {
    expect(normalizeValues([NaN, Infinity, -Infinity, 120])).toEqual([120]);
});

test("rounds to whole bpm", () => {
    expect(normalizeValues([119.4, 119.5])).toEqual([119, 120]);
});

test("drops a sample with an invalid timestamp", () => {
    expect(normalizeHeartRateSamples([{ timestampMs: NaN, bpm: 120 }])).toEqual([]);
});

test("sorts by timestamp", () => {
    const first = { timestampMs: 1, bpm: 130 };
    const second = { timestampMs: 2, bpm: 120 };
    expect(normalizeHeartRateSamples([second, first])).toEqual([first, second]);
});

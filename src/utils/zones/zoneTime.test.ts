import * as fc from "fast-check";

import { sumValues } from "@/src/utils/collections/arrays";
import { buildHeartRateHistogram } from "@/src/utils/zones/heartRateHistogram";
import { normalizeHeartRateSamples } from "@/src/utils/zones/heartRateSamples";
import { computeZoneSec } from "@/src/utils/zones/zoneTime";

/** `samples` are [offsetSec, bpm] pairs and `pauses` are [startSec, endSec] pairs. */
function computeZoneTime({ samples, endSec, pauses = [] }) {
    const workout = {
        startMs: 0,
        endMs: endSec * 1000,
        pauses: pauses.map(([start, end]) => ({ startMs: start * 1000, endMs: end * 1000 })),
    };
    const normalized = normalizeHeartRateSamples(
        samples.map(([offsetSec, bpm]) => ({ timestampMs: offsetSec * 1000, bpm })),
    );
    return computeZoneSec(
        buildHeartRateHistogram(workout, normalized),
        [100, 120, 140, 160, 180, 200],
    );
}

test.each([
    [99, [5, 0, 0, 0, 0]],
    [119, [5, 0, 0, 0, 0]],
    [120, [0, 5, 0, 0, 0]],
    [139, [0, 5, 0, 0, 0]],
    [140, [0, 0, 5, 0, 0]],
    [159, [0, 0, 5, 0, 0]],
    [160, [0, 0, 0, 5, 0]],
    [179, [0, 0, 0, 5, 0]],
    [180, [0, 0, 0, 0, 5]],
    [201, [0, 0, 0, 0, 5]],
])("assigns 5 s at %i bpm as %j", (bpm, expected) => {
    expect(computeZoneTime({ samples: [[0, bpm]], endSec: 5 })).toEqual(expected);
});

test.each([
    [9, 9],
    [10, 10],
    [11, 10],
])("weights a gap of %i s as %i s", (gapSec, expected) => {
    expect(
        computeZoneTime({
            samples: [
                [0, 110],
                [gapSec, 130],
            ],
            endSec: 60,
        })[0],
    ).toBe(expected);
});

test("caps the weight of the last sample at 10 s", () => {
    expect(computeZoneTime({ samples: [[0, 110]], endSec: 60 })).toEqual([10, 0, 0, 0, 0]);
});

test("gives no weight to samples outside the workout", () => {
    expect(
        computeZoneTime({
            samples: [
                [-1, 190],
                [2, 110],
                [7, 190],
            ],
            endSec: 6,
        }),
    ).toEqual([4, 0, 0, 0, 0]);
});

test("gives no weight to samples inside a pause", () => {
    const samples = [
        [10, 190],
        [19, 190],
        [22, 110],
    ];
    expect(computeZoneTime({ samples, endSec: 25, pauses: [[10, 20]] })).toEqual([3, 0, 0, 0, 0]);
});

test("ends a weight where a pause starts", () => {
    expect(computeZoneTime({ samples: [[0, 110]], endSec: 60, pauses: [[3, 5]] })[0]).toBe(3);
});

test("returns zeros without samples", () => {
    expect(computeZoneTime({ samples: [], endSec: 60 })).toEqual([0, 0, 0, 0, 0]);
});

test("does not inflate the total by rounding each zone", () => {
    const samples = [
        [0, 110],
        [1.5, 130],
        [3, 150],
        [4.5, 170],
    ];
    expect(sumValues(computeZoneTime({ samples, endSec: 6 }))).toBe(6);
});

describe("properties", () => {
    const offsetSec = fc.integer({ min: -40, max: 440 }).map((quarters) => quarters / 4);
    const sampleList = fc.array(fc.tuple(offsetSec, fc.integer({ min: 0, max: 260 })), {
        size: "medium",
    });
    const pauseSec = fc.integer({ min: 0, max: 50 });

    test("zone time never exceeds active time", () => {
        const property = fc.property(
            sampleList,
            pauseSec,
            pauseSec,
            (samples, startSec, lengthSec) => {
                const pauses = [[startSec, startSec + lengthSec]];
                const zoneSec = computeZoneTime({ samples, endSec: 100, pauses });
                expect(sumValues(zoneSec)).toBeLessThanOrEqual(100 - lengthSec);
            },
        );
        fc.assert(property, { seed: 1 });
    });

    test("sample order does not matter", () => {
        const permutations = sampleList.chain((samples) =>
            fc.tuple(
                fc.constant(samples),
                fc.shuffledSubarray(samples, { minLength: samples.length }),
            ),
        );
        const property = fc.property(permutations, ([samples, shuffled]) => {
            expect(computeZoneTime({ samples: shuffled, endSec: 100 })).toEqual(
                computeZoneTime({ samples, endSec: 100 }),
            );
        });
        fc.assert(property, { seed: 2 });
    });
});

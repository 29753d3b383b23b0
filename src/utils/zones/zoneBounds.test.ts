import { normalizeZoneBounds } from "@/src/utils/zones/zoneBounds";

test("rounds fractional bounds up", () => {
    expect(normalizeZoneBounds([null, 136.8, 148.1, 160, 171.5, null])).toEqual([
        null,
        137,
        149,
        160,
        172,
        null,
    ]);
});

test("treats a first bound of 0 as an open end", () => {
    expect(normalizeZoneBounds([0, 120, 140, 160, 180, 200])[0]).toBeNull();
});

test.each([
    ["three zones", [null, 130, 160, null]],
    ["six zones", [null, 110, 120, 140, 160, 180, null]],
    ["descending bounds", [null, 140, 120, 160, 180, null]],
    ["equal bounds", [null, 120, 120, 160, 180, null]],
    ["a missing inner bound", [null, 120, null, 160, 180, null]],
    ["a non-finite inner bound", [null, 120, NaN, 160, 180, null]],
])("rejects %s", (_, bounds) => {
    expect(normalizeZoneBounds(bounds)).toBeNull();
});

import { buildVolumeAxis, formatBarTotal } from "@/src/utils/charts/volumeAxis";

test.each([
    [0, "min", [4, 3, 2, 1, 0]],
    [5, "min", [8, 6, 4, 2, 0]],
    [47, "min", [60, 45, 30, 15, 0]],
    [599, "min", [600, 450, 300, 150, 0]],
    [600, "h", [12, 9, 6, 3, 0]],
    [16_181, "h", [320, 240, 160, 80, 0]],
])("a tallest bar of %i minutes gives an axis in %s with the ticks %j", (minutes, unit, ticks) => {
    expect(buildVolumeAxis([0, 60 * minutes])).toMatchObject({ unit, ticks });
});

test.each([
    [456, "7.6"],
    [599, "10"],
    [16_181, "270"],
])("%i minutes on an axis in hours is %s", (minutes, expected) => {
    expect(formatBarTotal(60 * minutes, { unit: "h" })).toBe(expected);
});

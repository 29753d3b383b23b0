import { computePyramidGeometry } from "@/src/utils/charts/pyramidGeometry";

const PYRAMIDAL = [50, 30, 12, 5, 3];
const POLARIZED = [70, 10, 5, 10, 5];

test("the full width is 60% by default", () => {
    const { barWidths } = computePyramidGeometry([30, 30, 20, 15, 5], PYRAMIDAL, 300, 40);
    expect(barWidths).toEqual([150, 150, 100, 75, 25]);
});

test("the right edge of the outline steps down from Zone 5 on the scale of the bars", () => {
    const { outlinePoints } = computePyramidGeometry(PYRAMIDAL, PYRAMIDAL, 120, 10);
    expect(outlinePoints.slice(0, 10).join(" ")).toBe(
        "63,0 63,10 65,10 65,20 72,20 72,30 90,30 90,40 110,40 110,50",
    );
});

test("a zone with 100% fills the width and halves the outline's base", () => {
    const { barWidths, outlinePoints } = computePyramidGeometry(
        [100, 0, 0, 0, 0],
        PYRAMIDAL,
        200,
        10,
    );
    expect(barWidths).toEqual([200, 0, 0, 0, 0]);
    expect(outlinePoints.slice(9, 11).join(" ")).toBe("150,50 50,50");
});

test("the polarized outline fits the width", () => {
    const { outlinePoints } = computePyramidGeometry(PYRAMIDAL, POLARIZED, 140, 10);
    expect(outlinePoints.slice(9, 11).join(" ")).toBe("140,50 0,50");
});

test("a zone with any time is at least 2 points wide", () => {
    const { barWidths } = computePyramidGeometry([60, 39.99, 0, 0, 0.01], PYRAMIDAL, 300, 40);
    expect(barWidths[4]).toBe(2);
});

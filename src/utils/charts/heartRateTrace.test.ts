import { buildHeartRateTrace, getTraceAxis } from "@/src/utils/charts/heartRateTrace";
import { selectWriterHeartRate } from "@/src/utils/heartRate/writerSelection";
import { buildRecording } from "@/tests/support/builders";

function buildTrace(options, editSamples = (samples) => samples) {
    const { workout, listSamples } = buildRecording(0, options);
    const { samples } = selectWriterHeartRate(
        workout,
        new Map([["watch", editSamples(listSamples())]]),
    );
    return buildHeartRateTrace(workout, samples);
}

function listSegmentRangesSec({ segments }) {
    return segments.map((points) =>
        [points[0], points.at(-1)].map(({ timestampMs }) => timestampMs / 1000),
    );
}

test("a short pause breaks the line", () => {
    const trace = buildTrace({ pauses: [{ startMs: 600_000, endMs: 610_000 }] });
    expect(listSegmentRangesSec(trace)).toEqual([
        [0, 595],
        [610, 1795],
    ]);
});

test("a dropout breaks the line", () => {
    const trace = buildTrace({}, (samples) => samples.toSpliced(100, 19));
    expect(listSegmentRangesSec(trace)).toEqual([
        [0, 495],
        [595, 1795],
    ]);
});

test("a sparse run is one line through its readings", () => {
    const { segments } = buildTrace({ intervalSec: 120 });
    expect(segments.map((points) => points.length)).toEqual([15]);
});

describe("24 hours at 1 Hz", () => {
    const trace = buildTrace({ zoneMinutes: [1440, 0, 0, 0, 0], intervalSec: 1 }, (samples) =>
        samples.map(({ timestampMs }, index) => ({
            timestampMs,
            bpm: { 50_001: 190, 70_001: 60 }[index] ?? 110 + (index % 7),
        })),
    );

    test("give 800 points", () => {
        expect(trace.segments.flat()).toHaveLength(800);
    });

    test("keep extremes of one second", () => {
        expect(trace).toMatchObject({ lowestBpm: 60, peak: { timestampMs: 50_001_000, bpm: 190 } });
    });
});

test("the axis of an easy run still shows the start of Zone 3", () => {
    expect(getTraceAxis(buildTrace({}), [120, 140, 160, 180])).toEqual({
        minBpm: 104,
        maxBpm: 146,
    });
});

import { createAllDayStream, MINUTE_LAYOUT, removeHeartRate } from "@/dev/scenarios/writers";
import { buildRecording, MINUTE_MS } from "@/tests/support/builders";
import { connectSource, RECORDING } from "@/tests/support/healthConnectSource";

describe("heart rate from an all-day writer", () => {
    function connectWithStream(recording, recordLayout) {
        const options = { sourceId: "com.example.band", restingIntervalSec: 60, recordLayout };
        return connectSource({
            recordings: [removeHeartRate(recording)],
            heartRateStreams: [createAllDayStream([recording], options)],
        });
    }

    test("a 30-minute run reads 32 one-minute records", async () => {
        const { client, source, access } = await connectWithStream(RECORDING, MINUTE_LAYOUT);
        const readRecords = jest.spyOn(client, "readRecords");
        await source.readHeartRate(RECORDING.workout, access);
        const pages = await Promise.all(readRecords.mock.results.map(({ value }) => value));
        expect(pages.flatMap(({ records }) => records)).toHaveLength(32);
    });

    test("the first 3 minutes of a long run count when they are in an earlier record", async () => {
        const recording = buildRecording("2027-01-12T07:57", { zoneMinutes: [60, 0, 0, 0, 0] });
        const { source, access } = await connectWithStream(recording, {
            kind: "samples",
            lengthMs: 60 * MINUTE_MS,
        });
        expect(
            (await source.readHeartRate(recording.workout, access)).heartRate.durationsSec,
        ).toEqual([3600]);
    });

    test("the first 2 minutes of a short run count when they are in an earlier record", async () => {
        const recording = buildRecording("2027-01-12T07:58", { zoneMinutes: [10, 0, 0, 0, 0] });
        const { source, access } = await connectWithStream(recording, {
            kind: "samples",
            lengthMs: 60 * MINUTE_MS,
        });
        expect(
            (await source.readHeartRate(recording.workout, access)).heartRate.durationsSec,
        ).toEqual([600]);
    });
});

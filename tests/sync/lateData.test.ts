import {
    buildDailyRecordings,
    buildRecording,
    DAY_MS,
    HOUR_MS,
    NOW_MS,
} from "@/tests/support/builders";
import { importRecordings } from "@/tests/support/launchStores";

test("imports a run that ended before the last sync but arrived after it", async () => {
    const { device, app } = await importRecordings([]);
    device.healthData.recordings.push(buildRecording(NOW_MS - 5 * HOUR_MS, { id: "late" }));
    await app.startSync();
    expect(app.listRunIds()).toEqual(["late"]);
});

test("imports a run backdated by two years", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(1));
    device.healthData.recordings.push(buildRecording("2025-01-14T08:00", { id: "old" }));
    await app.startSync();
    expect(app.listRunIds()).toEqual(["old", "day-0"]);
});

test.each([
    ["an hour", HOUR_MS],
    ["a month", 30 * DAY_MS],
])("adds late heart rate when the next sync is %s later", async (_, delayMs) => {
    const recording = buildRecording(NOW_MS - HOUR_MS);
    const { device, app } = await importRecordings([{ ...recording, listSamples: () => [] }]);
    jest.advanceTimersByTime(delayMs);
    device.healthData.recordings = [recording];
    await app.startSync();
    expect(app.getTotals().zoneSec).toEqual([1800, 0, 0, 0, 0]);
});

test("reads a workout again when it was trimmed under the same id", async () => {
    const startMs = NOW_MS - DAY_MS;
    const { device, app } = await importRecordings([
        buildRecording(startMs, { zoneMinutes: [60, 0, 0, 0, 0] }),
    ]);
    device.healthData.recordings = [buildRecording(startMs, { zoneMinutes: [45, 0, 0, 0, 0] })];
    await app.startSync();
    expect(app.getTotals().zoneSec).toEqual([2700, 0, 0, 0, 0]);
});

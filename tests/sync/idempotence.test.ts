import { buildDailyRecordings, buildRecording, HOUR_MS, NOW_MS } from "@/tests/support/builders";
import { importRecordings } from "@/tests/support/launchStores";

const withoutHeartRate = { ...buildRecording(NOW_MS - HOUR_MS), listSamples: () => [] };

test("a repeated sync keeps the identical run log", async () => {
    const { app } = await importRecordings([...buildDailyRecordings(3), withoutHeartRate]);
    const logBefore = app.getRunLog();
    await app.startSync();
    expect(app.getRunLog()).toBe(logBefore);
});

test("a repeated sync writes no run", async () => {
    const { device, app } = await importRecordings([...buildDailyRecordings(3), withoutHeartRate]);
    await app.startSync();
    const writtenKeys = device.keyValueStore.multiSet.mock.calls.flat(2).map(([key]) => key);
    expect(writtenKeys).toEqual(["mostly-easy:sync"]);
});

test("a repeated sync reads no heart rate for covered runs", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(3));
    await app.startSync();
    expect(device.healthSource.readHeartRate).not.toHaveBeenCalled();
});

test("a repeated sync lists only from seven days before the last one", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(10));
    await app.startSync();
    expect(device.healthSource.listRunningWorkouts.mock.calls).toEqual([
        [expect.closeTo(NOW_MS - 7 * 24 * HOUR_MS, -3)],
    ]);
});

test("two simultaneous triggers read the health store once", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(3));
    await Promise.all([app.startSync(), app.startSync()]);
    expect(device.healthSource.listWorkoutIds).toHaveBeenCalledTimes(1);
});

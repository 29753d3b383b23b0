import { SyncError } from "@/src/services/sync/syncError";
import { buildDailyRecordings, buildRecording } from "@/tests/support/builders";
import { interceptCall, rejectCalls } from "@/tests/support/device";
import { importRecordings, launchStores } from "@/tests/support/launchStores";

test("a re-import adds late heart rate to an old run", async () => {
    const recording = buildRecording("2025-06-01T08:00");
    const { device, app } = await importRecordings([{ ...recording, listSamples: () => [] }]);
    device.healthData.recordings = [recording];
    await app.reimportRuns();
    expect(app.getTotals().zoneSec).toEqual([1800, 0, 0, 0, 0]);
});

test("a re-import without heart rate access keeps zone time", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(2));
    device.healthSource.readHeartRate.mockResolvedValue([]);
    await app.reimportRuns();
    expect(app.getTotals().zoneSec).toEqual([3600, 0, 0, 0, 0]);
});

test("a failed read during a re-import keeps zone time", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(1));
    rejectCalls(device.healthSource.readHeartRate);
    await app.reimportRuns();
    expect(app.getTotals().zoneSec).toEqual([1800, 0, 0, 0, 0]);
});

test("a cached run that can no longer be read does not block a re-import", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(1));
    rejectCalls(device.healthSource.readHeartRate);
    await app.reimportRuns();
    await app.startSync();
    expect(app.getSyncRecord().isReimportPending).toBe(false);
});

test("an interrupted re-import resumes after a restart", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(12));
    interceptCall(device.healthSource.readHeartRate, 8, () =>
        Promise.reject(new SyncError("deviceLocked")),
    );
    await app.reimportRuns();

    jest.clearAllMocks();
    await (await launchStores(device)).startSync();
    expect(device.healthSource.readHeartRate).toHaveBeenCalledTimes(5);
});

test("a re-import requested during a sync runs after it", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(3));
    await Promise.all([app.startSync(), app.reimportRuns()]);
    expect(device.healthSource.readHeartRate).toHaveBeenCalledTimes(3);
});

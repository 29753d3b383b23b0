import { buildDailyRecordings, DAY_MS, NOW_MS } from "@/tests/support/builders";
import { createDevice, interceptCall } from "@/tests/support/device";
import { importRecordings, launchStores } from "@/tests/support/launchStores";

test("a deleted workout leaves the cache", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(2));
    device.healthData.recordings.pop();
    await app.startSync();
    expect(app.listRunIds()).toEqual(["day-0"]);
});

test("deleting the only workout removes its run and histogram from storage", async () => {
    const { device, app } = await importRecordings(
        buildDailyRecordings(1, { zoneBoundsBpm: null }),
    );
    device.healthData.recordings = [];
    await app.startSync();
    expect([...device.storedValues.keys()]).toEqual([
        "mostly-easy:version",
        "mostly-easy:settings",
        "mostly-easy:sync",
    ]);
});

describe.each(["unknown"])("access that becomes %s", (status) => {
    test("before a sync keeps the cache", async () => {
        const { device, app } = await importRecordings(buildDailyRecordings(2));
        device.healthData.status = status;
        await app.startSync();
        expect(app.getTotals().runCount).toBe(2);
        expect(app.getSyncRecord()).toMatchObject({
            healthAccess: status,
            lastSyncAtMs: expect.closeTo(NOW_MS, -3),
        });
    });

    test("during the id listing keeps the cache", async () => {
        const { device, app } = await importRecordings(buildDailyRecordings(2));
        interceptCall(device.healthSource.listWorkoutIds, 1, () => {
            device.healthData.status = status;
        });
        await app.startSync();
        expect(app.getTotals().runCount).toBe(2);
        expect(app.getSyncRecord()).toMatchObject({
            healthAccess: status,
            lastSyncAtMs: expect.closeTo(NOW_MS, -3),
        });
    });

    test("during an import leaves no run without its heart rate", async () => {
        const device = createDevice({ recordings: buildDailyRecordings(20) });
        const app = await launchStores(device);
        interceptCall(device.healthSource.readHeartRate, 10, () => {
            device.healthData.status = status;
        });
        await app.connectHealthData();

        device.healthData.status = "granted";
        await app.startSync();
        expect(app.getTotals().runCount).toBe(20);
    });
});

test("history narrowed to 30 days keeps older runs", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(40));
    device.healthData.historyLimitsMs.workout = NOW_MS - 30 * DAY_MS;
    await app.startSync();
    expect(app.getTotals().runCount).toBe(40);
});

test("history narrowed during the id listing keeps older runs", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(40));
    interceptCall(device.healthSource.listWorkoutIds, 1, () => {
        device.healthData.historyLimitsMs.workout = NOW_MS - 30 * DAY_MS;
    });
    await app.startSync();
    expect(app.getTotals().runCount).toBe(40);
});

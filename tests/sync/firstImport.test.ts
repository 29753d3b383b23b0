import { waitForDelay } from "@/dev/fakes/healthData";
import { buildDailyRecordings, buildRecording, DAY_MS, NOW_MS } from "@/tests/support/builders";
import { createDevice, interceptCall, listReadIds } from "@/tests/support/device";
import { launchStores } from "@/tests/support/launchStores";

async function launchWith(recordings) {
    const device = createDevice({ recordings });
    return { device, app: await launchStores(device) };
}

test("the last 30 days are available before all history is listed", async () => {
    const { device, app } = await launchWith(buildDailyRecordings(40));
    let availableCount;
    interceptCall(
        device.healthSource.listWorkoutIds,
        1,
        () => (availableCount = app.getRunLog().length),
    );
    await app.connectHealthData();
    expect(availableCount).toBe(30);
});

test("the newest runs are read first", async () => {
    const { device, app } = await launchWith(buildDailyRecordings(3));
    device.healthSource.listRunningWorkouts.mockResolvedValue(
        buildDailyRecordings(3)
            .map(({ workout }) => workout)
            .reverse(),
    );
    await app.connectHealthData();
    expect(listReadIds(device)).toEqual(["day-0", "day-1", "day-2"]);
});

test("finished reads are saved after one second", async () => {
    const { device, app } = await launchWith(buildDailyRecordings(12));
    let availableCount;
    interceptCall(device.healthSource.readHeartRate, 1, () => waitForDelay(1000));
    interceptCall(
        device.healthSource.readHeartRate,
        9,
        () => (availableCount = app.getRunLog().length),
    );
    await app.connectHealthData();
    expect(availableCount).toBe(4);
});

test("at most four runs are read at once", async () => {
    const { device, app } = await launchWith(buildDailyRecordings(10));
    let startedCount;
    interceptCall(device.healthSource.readHeartRate, 1, async () => {
        await waitForDelay(100);
        startedCount = listReadIds(device).length;
    });
    await app.connectHealthData();
    expect(startedCount).toBe(4);
});

test.each([
    ["is longer than 7 days", 7 * DAY_MS + 1],
    ["ends before it starts", -1],
])("a workout that %s is stored without reading its samples", async (_, lengthMs) => {
    const startMs = NOW_MS - 10 * DAY_MS;
    const { device, app } = await launchWith([
        buildRecording(startMs, { id: "a", endMs: startMs + lengthMs }),
    ]);
    await app.connectHealthData();
    expect(app.listRunIds()).toEqual(["a"]);
    expect(listReadIds(device)).toEqual([]);
});

test("the time of a sync is its start", async () => {
    const { device, app } = await launchWith([]);
    interceptCall(device.healthSource.listWorkoutIds, 1, () => waitForDelay(10_000));
    await app.connectHealthData();
    expect(app.getSyncRecord().lastSyncAtMs).toBeCloseTo(NOW_MS, -3);
});

test("nothing is read before onboarding", async () => {
    const { device, app } = await launchWith([]);
    await app.startSync();
    expect(device.healthSource.getAccess).not.toHaveBeenCalled();
});

test("a rejected permission request offers the prompt again", async () => {
    const device = createDevice({ healthKit: { hasRequestedAccess: false } });
    device.healthSource.requestAccess.mockRejectedValue(new Error("Code=4"));
    const app = await launchStores(device);
    await app.connectHealthData();
    expect(app.syncStore.getState().canRequestAccess).toBe(true);
});

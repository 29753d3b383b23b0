import { buildDailyRecordings, buildRecording, DAY_MS, NOW_MS } from "@/tests/support/builders";
import { createDevice, interceptCall } from "@/tests/support/device";
import { launchStores } from "@/tests/support/launchStores";

test("the newest 20 runs are available before older ones are read", async () => {
    const device = createDevice({ recordings: buildDailyRecordings(30).reverse() });
    const app = await launchStores(device);
    let availableIds;
    interceptCall(device.healthSource.readHeartRate, 21, () => {
        availableIds = app.listRunIds();
    });
    await app.connectHealthData();
    expect(availableIds).toEqual(Array.from({ length: 20 }, (_, index) => `day-${19 - index}`));
});

test("at most four runs are read at once", async () => {
    const device = createDevice({ recordings: buildDailyRecordings(10) });
    const activeCounts = [];
    let activeCount = 0;
    device.healthSource.readHeartRate.mockImplementation(async () => {
        activeCounts.push(++activeCount);
        await Promise.resolve();
        activeCount--;
        return [];
    });
    await (await launchStores(device)).connectHealthData();
    expect(Math.max(...activeCounts)).toBe(4);
});

test.each([
    ["is longer than 7 days", 7 * DAY_MS + 1],
    ["ends before it starts", -1],
])("a workout that %s is stored without reading its samples", async (_, lengthMs) => {
    const startMs = NOW_MS - 10 * DAY_MS;
    const recording = buildRecording(startMs, { id: "a", endMs: startMs + lengthMs });
    const device = createDevice({ recordings: [recording] });
    const app = await launchStores(device);
    await app.connectHealthData();
    expect(app.getEntry("a").run.hasZoneData).toBe(false);
    expect(device.healthSource.readHeartRate).not.toHaveBeenCalled();
});

test("nothing is read before onboarding", async () => {
    const device = createDevice();
    await (await launchStores(device)).startSync();
    expect(device.healthSource.getAccess).not.toHaveBeenCalled();
});

import { waitForDelay } from "@/dev/fakes/healthData";
import { buildDailyRecordings } from "@/tests/support/builders";
import { createDevice, interceptCall } from "@/tests/support/device";
import { importRecordings, launchStores } from "@/tests/support/launchStores";

async function deleteDuringImport() {
    const device = createDevice({ recordings: buildDailyRecordings(40, { zoneBoundsBpm: null }) });
    device.storedValues.set("other-library:key", "value");
    const app = await launchStores(device);
    interceptCall(device.healthSource.readHeartRate, 25, app.deleteAllData);
    await app.connectHealthData();
    await app.flushWrites();
    return { device, app };
}

test("deleting during an import leaves only the keys of other libraries", async () => {
    const { device } = await deleteDuringImport();
    expect([...device.storedValues]).toEqual([["other-library:key", "value"]]);
});

test("deleting during an import stops further reads", async () => {
    const { device } = await deleteDuringImport();
    expect(device.healthSource.readHeartRate).toHaveBeenCalledTimes(28);
});

test("deleting during an import leaves no widget snapshot", async () => {
    const { device } = await deleteDuringImport();
    expect(device.widgetBridge.snapshot).toBeNull();
});

test("onboarding after a deletion imports every run", async () => {
    const { app } = await deleteDuringImport();
    await app.connectHealthData();
    expect(app.listRunIds()).toHaveLength(40);
});

test("a note and a sync that start during the deletion write nothing", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(1));
    await Promise.all([app.deleteAllData(), app.setNote("day-0", "Late"), app.reimportRuns()]);
    expect([...device.storedValues]).toEqual([]);
});

test("a deletion that starts during a slow write leaves nothing", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(1));
    let deletion;
    interceptCall(device.keyValueStore.multiSet, 1, () => {
        deletion = app.deleteAllData();
        return waitForDelay(1000);
    });
    await app.setNote("day-0", "Hills");
    await deletion;
    expect([...device.storedValues]).toEqual([]);
});

test("a deletion that is repeated after a full disk leaves nothing on the disk", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(1));
    device.disk.remainingWriteCount = 0;
    await app.deleteAllData();
    device.disk.remainingWriteCount = Infinity;
    await app.deleteAllData();
    expect([...device.storedValues]).toEqual([]);
});

test("a deletion succeeds when clearing the widget fails", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(1));
    jest.spyOn(device.widgetBridge, "clearSnapshot").mockRejectedValue(
        new Error("Injected failure"),
    );
    expect(await app.deleteAllData()).toBe(true);
    expect([...device.storedValues]).toEqual([]);
});

test("the first write after a deletion stores the format version", async () => {
    const { device, app } = await deleteDuringImport();
    await app.updateSettings({ weekStart: "sun" });
    expect(device.storedValues.get("mostly-easy:version")).toBe("2");
});

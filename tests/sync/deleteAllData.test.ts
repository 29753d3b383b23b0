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
    await Promise.all([
        app.deleteAllData(),
        app.annotateRun("day-0", { note: "Late" }),
        app.reimportRuns(),
    ]);
    expect([...device.storedValues]).toEqual([]);
});

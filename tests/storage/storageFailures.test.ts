import { buildDailyRecordings } from "@/tests/support/builders";
import { interceptCall, rejectCalls } from "@/tests/support/device";
import { importRecordings, launchStores } from "@/tests/support/launchStores";

async function importAnnotatedRun() {
    const { device, app } = await importRecordings(buildDailyRecordings(10));
    await app.setNote("day-9", "Hills");
    return { device, app };
}

test("full storage fails the sync", async () => {
    const { device, app } = await importRecordings([]);
    device.healthData.recordings = buildDailyRecordings(1);
    rejectCalls(device.keyValueStore.multiSet);
    await app.startSync();
    expect(app.getFailure()).toBe("storageFailed");
});

test("a note typed while storage is full is saved by the next sync that has space", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(1));
    const restoreWrites = rejectCalls(device.keyValueStore.multiSet);
    await app.setNote("day-0", "Hills");
    restoreWrites();
    await app.startSync();
    expect((await launchStores(device)).listNotes("day-0")).toEqual(["Hills"]);
});

test("a note that is edited while its previous text is being written is saved", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(1));
    interceptCall(device.keyValueStore.multiSet, 1, () => void app.setNote("day-0", "Second"));
    await app.setNote("day-0", "First");
    await app.flushWrites();
    expect((await launchStores(device)).listNotes("day-0")).toEqual(["Second"]);
});

test.each(["{", "null", '{"id":"day-9"}'])(
    "the invalid run record %s is imported again with its note",
    async (json) => {
        const { device } = await importAnnotatedRun();
        device.storedValues.set("mostly-easy:run:day-9", json);
        const relaunched = await launchStores(device);
        await relaunched.startSync();
        expect(relaunched.getEntry("day-9")).toMatchObject({
            notes: [{ note: "Hills" }],
            run: { hasZoneData: true },
        });
    },
);

test("an invalid annotation stays in storage", async () => {
    const { device } = await importAnnotatedRun();
    device.storedValues.set("mostly-easy:annotation:day-9", '{"note":"Hills"');
    await (await launchStores(device)).reimportRuns();
    expect(device.storedValues.get("mostly-easy:annotation:day-9")).toBe('{"note":"Hills"');
});

test("an invalid settings field takes its default and leaves the others", async () => {
    const { device } = await importAnnotatedRun();
    device.storedValues.set("mostly-easy:settings", '{"targetModel":"flat","weekStart":"sun"}');
    expect((await launchStores(device)).getSettings()).toMatchObject({
        targetModel: "pyramidal",
        weekStart: "sun",
    });
});

describe.each([
    ["unreadableStorage", (device) => rejectCalls(device.keyValueStore.getAllKeys)],
    ["newerFormat", (device) => device.storedValues.set("mostly-easy:version", "3")],
])("a launch with %s", (expectedStatus, injectFault) => {
    test("reports that status", async () => {
        const { device } = await importAnnotatedRun();
        injectFault(device);
        const { lifecycleStore } = await launchStores(device);
        expect(lifecycleStore.getState().launchStatus).toBe(expectedStatus);
    });

    test("writes nothing", async () => {
        const { device } = await importAnnotatedRun();
        injectFault(device);
        const valuesBefore = new Map(device.storedValues);
        await (await launchStores(device)).startSync();
        expect(device.storedValues).toEqual(valuesBefore);
    });
});

test("an invalid widget snapshot loads as missing", async () => {
    const { device } = await importRecordings([]);
    device.storedValues.set("mostly-easy:widget-snapshot", '{"monthDaysRun":5}');
    expect(await device.storage.loadWidgetSnapshot()).toBeNull();
});

import { createDevice } from "@/tests/support/device";
import { launchStores } from "@/tests/support/launchStores";

// Released phones hold these exact strings. Add a fixture for a new format; never edit this one.
const VERSION_1_VALUES = {
    "mostly-easy:version": "1",
    "mostly-easy:settings":
        '{"targetModel":"polarized","weekStart":"sun","fallbackZoneThresholdsBpm":[114,133,152,171],"diagnosticsEnabled":true,"onboardingDone":true,"healthAccess":"granted","lastSyncAtMs":1799300000000,"reimportRequestedAtMs":1799310000000}',
    "mostly-easy:run:A":
        '{"id":"A","startMs":1799100000000,"endMs":1799103700000,"durationSec":3600,"distanceM":10250,"hasReadError":false,"importedAtMs":1799300000000,"heartRateSec":3600,"avgHr":128,"zoneSec":[2400,600,600,0,0],"zoneBoundsBpm":[null,120,140,160,180,200],"zoneBoundsSource":"workout","hasZoneData":true,"character":"mixed"}',
    "mostly-easy:run:B":
        '{"id":"B","startMs":1799200000000,"endMs":1799201800000,"durationSec":1800,"distanceM":null,"hasReadError":false,"importedAtMs":1799300000000,"heartRateSec":1800,"avgHr":133,"zoneSec":[0,1200,600,0,0],"zoneBoundsBpm":[null,114,133,152,171,null],"zoneBoundsSource":"settings","hasZoneData":true,"character":"moderate"}',
    "mostly-easy:run:C":
        '{"id":"C","startMs":1799250000000,"endMs":1799250600000,"durationSec":600,"distanceM":null,"hasReadError":true,"importedAtMs":1799300000000,"heartRateSec":0,"avgHr":null,"zoneSec":[0,0,0,0,0],"zoneBoundsBpm":null,"zoneBoundsSource":null,"hasZoneData":false,"character":null}',
    "mostly-easy:histogram:B": '{"minBpm":132,"durationsMs":[1200000,0,600000]}',
    "mostly-easy:annotation:A":
        '{"runId":"A","startMs":1799100000000,"endMs":1799103700000,"note":"Côte \\"raide\\"\\n坂道 007","excluded":true,"updatedAtMs":1799305000000}',
};

function parseFixture(name) {
    return JSON.parse(VERSION_1_VALUES[`mostly-easy:${name}`]);
}

function launchVersion1() {
    const device = createDevice();
    for (const [key, value] of Object.entries(VERSION_1_VALUES))
        device.storedValues.set(key, value);
    return launchStores(device);
}

test("every settings field loads", async () => {
    expect((await launchVersion1()).getSettings()).toEqual(parseFixture("settings"));
});

test("every run field loads", async () => {
    const { runsStore } = await launchVersion1();
    expect(runsStore.getState().runs).toEqual(["run:A", "run:B", "run:C"].map(parseFixture));
});

test("the annotation applies to its run", async () => {
    expect((await launchVersion1()).getEntry("A")).toMatchObject({
        note: 'Côte "raide"\n坂道 007',
        excluded: true,
    });
});

test("the histogram recomputes its run", async () => {
    const app = await launchVersion1();
    await app.setFallbackZones([100, 110, 120, 134]);
    expect(app.getEntry("B").run.zoneSec).toEqual([0, 0, 0, 1200, 600]);
});

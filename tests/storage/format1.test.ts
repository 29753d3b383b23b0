import { FORMAT_1_VALUES } from "@/tests/storage/format1Fixture";
import { buildRecording } from "@/tests/support/builders";
import { createDevice } from "@/tests/support/device";
import { launchStores } from "@/tests/support/launchStores";

const EXPECTED_STATE = {
    settings: {
        targetModel: "polarized",
        weekStart: "sun",
        myZones: {
            input: { method: "custom" },
            thresholdsBpm: [114, 133, 152, 171],
            overridesRecordedBounds: false,
        },
        diagnosticsEnabled: true,
        onboardingDone: true,
    },
    syncRecord: { healthAccess: "granted", lastSyncAtMs: 1799300000000, isReimportPending: true },
    runLog: [
        {
            notes: [{ note: 'Côte "raide"\n坂道 007' }],
            excluded: true,
            run: {
                id: "A",
                startMs: 1799100000000,
                durationSec: 3600,
                distanceM: 10250,
                avgHr: 128,
                zoneSec: [2400, 600, 600, 0, 0],
                thresholdsBpm: [120, 140, 160, 180],
                character: "mixed",
            },
        },
        {
            run: {
                id: "B",
                zoneSec: [0, 1200, 600, 0, 0],
                thresholdSource: "myZones",
                character: "moderate",
            },
        },
        { run: { id: "C", hasZoneData: false, readStatus: "failed" } },
    ],
};

function createFormat1Device({ storedValues, ...options } = {}) {
    return createDevice({
        status: "denied",
        storedValues: { ...FORMAT_1_VALUES, ...storedValues },
        ...options,
    });
}

async function readState(device) {
    const app = await launchStores(device);
    return {
        settings: app.getSettings(),
        syncRecord: app.getSyncRecord(),
        runLog: app.getRunLog(),
    };
}

async function launchAndWrite(device) {
    const app = await launchStores(device);
    await app.updateSettings({ zoneCheckDismissed: true });
}

test("the fixture opens whole without health access", async () => {
    expect(await readState(createFormat1Device())).toMatchObject(EXPECTED_STATE);
});

test("the first write raises the version", async () => {
    const device = createFormat1Device();
    await launchAndWrite(device);
    expect(device.storedValues.get("mostly-easy:version")).toBe("2");
});

test("the first write removes the histogram record", async () => {
    const device = createFormat1Device();
    await launchAndWrite(device);
    expect(device.storedValues.has("mostly-easy:histogram:B")).toBe(false);
});

// The migration writes the sync record, the settings, three runs, one removal and the version.
describe.each([0, 1, 2, 3, 4, 5, 6, 7])("a migration that is cut off after %i keys", (keyCount) => {
    let device;

    beforeEach(async () => {
        device = createFormat1Device();
        device.disk.remainingWriteCount = keyCount;
        await launchAndWrite(device);
    });

    test("opens whole", async () => {
        expect(await readState(device)).toMatchObject(EXPECTED_STATE);
    });

    test("opens whole after the next launch completes it", async () => {
        device.disk.remainingWriteCount = Infinity;
        await launchAndWrite(device);
        expect(await readState(device)).toMatchObject(EXPECTED_STATE);
    });
});

test("a migrated histogram follows new zones", async () => {
    const app = await launchStores(createFormat1Device());
    await app.setMyZones([100, 110, 120, 134]);
    expect(app.getEntry("B").run.zoneSec).toEqual([0, 0, 0, 1200, 600]);
});

test("a histogram left by an earlier read gives its run no zone data", async () => {
    const storedValues = { "mostly-easy:histogram:C": '{"minBpm":132,"durationsMs":[600000]}' };
    const app = await launchStores(createFormat1Device({ storedValues }));
    expect(app.getEntry("C").run.hasZoneData).toBe(false);
});

test("an annotation that a newer one had replaced does not return", async () => {
    const storedValues = {
        "mostly-easy:annotation:copy-of-A":
            '{"runId":"copy-of-A","startMs":1799100002000,"endMs":1799103700000,"note":"Edited","excluded":false,"updatedAtMs":1799306000000}',
    };
    const app = await launchStores(createFormat1Device({ storedValues }));
    expect(app.getEntry("A")).toMatchObject({ notes: [{ note: "Edited" }], excluded: false });
});

describe("under the override, a run without a histogram", () => {
    let app;

    beforeEach(async () => {
        const recording = buildRecording(1799100000000, {
            id: "A",
            zoneMinutes: [40, 10, 10, 0, 0],
        });
        app = await launchStores(
            createFormat1Device({ status: "granted", recordings: [recording] }),
        );
        await app.setMyZones([140, 160, 170, 180], { overridesRecordedBounds: true });
    });

    test("keeps its recorded bounds", () => {
        expect(app.getEntry("A").run).toMatchObject({
            zoneSec: [2400, 600, 600, 0, 0],
            thresholdSource: "workout",
        });
    });

    test("takes My zones after the next sync", async () => {
        await app.startSync();
        expect(app.getEntry("A").run.zoneSec).toEqual([3000, 600, 0, 0, 0]);
    });
});

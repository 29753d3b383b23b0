import { buildDailyRecordings } from "@/tests/support/builders";
import { listWrittenKeys } from "@/tests/support/device";
import { importRecordings } from "@/tests/support/launchStores";

// Every sample of these recordings is 110 bpm.
const NO_BOUNDS = { zoneBoundsBpm: null };
const ZONE_2_THRESHOLDS = [100, 120, 140, 160];
const OVERRIDE = { overridesRecordedBounds: true };

test("My zones apply to runs without bounds", async () => {
    const { app } = await importRecordings(buildDailyRecordings(2, NO_BOUNDS));
    await app.setMyZones(ZONE_2_THRESHOLDS);
    expect(app.getTotals().zoneSec).toEqual([0, 3600, 0, 0, 0]);
});

test("clearing My zones removes their zone data", async () => {
    const { app } = await importRecordings(buildDailyRecordings(2, NO_BOUNDS));
    await app.setMyZones(ZONE_2_THRESHOLDS);
    await app.setMyZones(null);
    expect(app.getTotals()).toMatchObject({ runCount: 0, noZoneDataCount: 2 });
});

test("the override replaces recorded bounds", async () => {
    const { app } = await importRecordings(buildDailyRecordings(1));
    await app.setMyZones(ZONE_2_THRESHOLDS, OVERRIDE);
    expect(app.getTotals().zoneSec).toEqual([0, 1800, 0, 0, 0]);
});

test("turning the override off restores recorded bounds", async () => {
    const { app } = await importRecordings(buildDailyRecordings(1));
    await app.setMyZones(ZONE_2_THRESHOLDS, OVERRIDE);
    await app.setMyZones(ZONE_2_THRESHOLDS);
    expect(app.getTotals().zoneSec).toEqual([1800, 0, 0, 0, 0]);
});

test("a change of zones reads no heart rate", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(2));
    await app.setMyZones(ZONE_2_THRESHOLDS, OVERRIDE);
    expect(device.healthSource.readHeartRate).not.toHaveBeenCalled();
});

test("a change of zones writes one record", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(2));
    await app.setMyZones(ZONE_2_THRESHOLDS, OVERRIDE);
    expect(listWrittenKeys(device)).toEqual(["mostly-easy:settings"]);
});

test("importing a run does not derive the zones of another again", async () => {
    const [newRecording, , oldRecording] = buildDailyRecordings(3);
    const { device, app } = await importRecordings([oldRecording]);
    const runBefore = app.getEntry("day-2").run;
    device.healthData.recordings.push(newRecording);
    await app.startSync();
    expect(app.getEntry("day-2").run).toBe(runBefore);
});

test("zones that are saved during an import apply to each later batch", async () => {
    const { device, app } = await importRecordings([]);
    device.healthData.recordings = buildDailyRecordings(60, NO_BOUNDS);
    const countsWithoutZones = [];
    app.runsStore.subscribe(() => {
        if (app.getSettings().myZones) countsWithoutZones.push(app.getTotals().noZoneDataCount);
        else void app.setMyZones(ZONE_2_THRESHOLDS);
    });
    await app.startSync();
    expect(countsWithoutZones).toEqual([0]);
});

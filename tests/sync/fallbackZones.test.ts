import { buildDailyRecordings } from "@/tests/support/builders";
import { interceptCall } from "@/tests/support/device";
import { importRecordings, launchStores } from "@/tests/support/launchStores";

// Every sample of these recordings is 110 bpm.
const NO_BOUNDS = { zoneBoundsBpm: null };
const ZONE_2_THRESHOLDS = [100, 120, 140, 160];
const ZONE_3_THRESHOLDS = [90, 100, 120, 140];

test("setting fallback zones recomputes runs without a health store read", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(2, NO_BOUNDS));
    await app.setFallbackZones(ZONE_2_THRESHOLDS);
    expect(app.getTotals().zoneSec).toEqual([0, 3600, 0, 0, 0]);
    expect(device.healthSource.listHeartRateSamples).not.toHaveBeenCalled();
});

test("clearing fallback zones removes their zone data", async () => {
    const { app } = await importRecordings(buildDailyRecordings(2, NO_BOUNDS));
    await app.setFallbackZones(ZONE_2_THRESHOLDS);
    await app.setFallbackZones(null);
    expect(app.getTotals()).toMatchObject({ runCount: 0, noZoneDataCount: 2 });
});

test("fallback zones do not change a run with recorded bounds", async () => {
    const { app } = await importRecordings(buildDailyRecordings(1));
    await app.setFallbackZones(ZONE_3_THRESHOLDS);
    expect(app.getTotals().zoneSec).toEqual([1800, 0, 0, 0, 0]);
});

test("fallback zones changed during an import apply to every run", async () => {
    const { device, app } = await importRecordings([]);
    await app.setFallbackZones(ZONE_2_THRESHOLDS);
    device.healthData.recordings = buildDailyRecordings(30, NO_BOUNDS);
    interceptCall(device.healthSource.listHeartRateSamples, 25, () =>
        app.setFallbackZones(ZONE_3_THRESHOLDS),
    );
    await app.startSync();
    expect(app.getTotals().zoneSec).toEqual([0, 0, 54_000, 0, 0]);
});

test("an interrupted recomputation finishes at the next launch", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(1, NO_BOUNDS));
    await app.updateSettings({ fallbackZoneThresholdsBpm: ZONE_2_THRESHOLDS });
    expect((await launchStores(device)).getTotals().zoneSec).toEqual([0, 1800, 0, 0, 0]);
});

test("the next sync restores an invalid histogram", async () => {
    const { device, app } = await importRecordings(buildDailyRecordings(10, NO_BOUNDS));
    device.storedValues.set("mostly-easy:histogram:day-9", "{");
    await app.setFallbackZones(ZONE_2_THRESHOLDS);
    await app.startSync();
    expect(app.getEntry("day-9").run.zoneSec).toEqual([0, 1800, 0, 0, 0]);
});

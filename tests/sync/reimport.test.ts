import { SyncError } from "@/src/services/sync/syncError";
import { buildDailyRecordings, DAY_MS, NOW_MS } from "@/tests/support/builders";
import { interceptCall, listReadIds, rejectCalls } from "@/tests/support/device";
import { importRecordings, launchStores } from "@/tests/support/launchStores";

const ZONE_1_TOTALS = [12 * 3600, 0, 0, 0, 0];
const ZONE_2_TOTALS = [0, 12 * 3600, 0, 0, 0];

let device;
let app;

function buildOldRecordings(zoneMinutes) {
    return buildDailyRecordings(52, { zoneMinutes }).slice(40);
}

beforeEach(async () => {
    ({ device, app } = await importRecordings(buildOldRecordings([60, 0, 0, 0, 0])));
    device.healthData.recordings = buildOldRecordings([0, 60, 0, 0, 0]);
});

test("a re-import reads the changed heart rate of old runs", async () => {
    await app.reimportRuns();
    expect(app.getTotals().zoneSec).toEqual(ZONE_2_TOTALS);
});

test("a re-import works after the clock is set back", async () => {
    jest.setSystemTime(NOW_MS - DAY_MS);
    await app.reimportRuns();
    expect(app.getTotals().zoneSec).toEqual(ZONE_2_TOTALS);
});

test("a re-import that finds 5 of a run's 720 samples keeps its stored time", async () => {
    device.healthData.recordings = device.healthData.recordings.map(({ workout, listSamples }) => ({
        workout,
        listSamples: () => listSamples().slice(0, 5),
    }));
    await app.reimportRuns();
    expect(app.getTotals().zoneSec).toEqual(ZONE_1_TOTALS);
});

test("a re-import whose reads fail keeps the stored time", async () => {
    rejectCalls(device.healthSource.readHeartRate);
    await app.reimportRuns();
    expect(app.getTotals().zoneSec).toEqual(ZONE_1_TOTALS);
});

test("an interrupted re-import resumes after a restart", async () => {
    interceptCall(device.healthSource.readHeartRate, 8, () =>
        Promise.reject(new SyncError("deviceLocked")),
    );
    await app.reimportRuns();

    jest.clearAllMocks();
    await (await launchStores(device)).startSync();
    expect(listReadIds(device)).toEqual(["day-47", "day-48", "day-49", "day-50", "day-51"]);
});

test("a re-import requested during a sync is not reported as finished by that sync", async () => {
    const { reimportRuns } = app.syncStore.getState();
    interceptCall(device.healthSource.listWorkoutIds, 1, () => void reimportRuns());
    rejectCalls(device.healthSource.readHeartRate);
    await app.startSync();
    expect(app.syncStore.getState()).toMatchObject({
        reimportedRunCount: null,
        record: { isReimportPending: true },
    });
});

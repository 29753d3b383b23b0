import { removeHeartRate } from "@/dev/scenarios/writers";
import { buildDailyRecordings, buildRecording, HOUR_MS, NOW_MS } from "@/tests/support/builders";
import { interceptCall, listReadIds, listWrittenKeys } from "@/tests/support/device";
import { importRecordings } from "@/tests/support/launchStores";

let device;
let app;

beforeEach(async () => {
    const todayRecording = removeHeartRate(buildRecording(NOW_MS - HOUR_MS, { id: "today" }));
    ({ device, app } = await importRecordings([todayRecording, ...buildDailyRecordings(40)]));
});

test("a repeated sync keeps the identical run log", async () => {
    const runLogBefore = app.getRunLog();
    await app.startSync();
    expect(app.getRunLog()).toBe(runLogBefore);
});

test("a repeated sync writes only the sync record", async () => {
    await app.startSync();
    expect(new Set(listWrittenKeys(device))).toEqual(new Set(["mostly-easy:sync"]));
});

test("a repeated sync reads only the runs that ended in the last 24 hours", async () => {
    await app.startSync();
    expect(listReadIds(device)).toEqual(["today", "day-0"]);
});

test("a repeated sync does not list the workouts of all history", async () => {
    await app.startSync();
    expect(device.healthSource.listRunningWorkouts).not.toHaveBeenCalledWith(0);
});

test("three triggers during a sync cause one more sync", async () => {
    const { startSync } = app.syncStore.getState();
    interceptCall(
        device.healthSource.listWorkoutIds,
        1,
        () => void [startSync(), startSync(), startSync()],
    );
    await app.startSync();
    expect(device.healthSource.listWorkoutIds).toHaveBeenCalledTimes(2);
});

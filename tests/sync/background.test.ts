import { waitForDelay } from "@/dev/fakes/healthData";
import { buildDailyRecordings, buildRecording, HOUR_MS, NOW_MS } from "@/tests/support/builders";
import { createDevice, interceptCall, listReadIds } from "@/tests/support/device";
import { importRecordings, launchStores } from "@/tests/support/launchStores";

let device;
let app;

function setScreenLocked(isLocked) {
    device.healthData.isLocked = isLocked;
    void app.syncStore.getState().setAppActive(!isLocked);
}

beforeEach(async () => {
    ({ device, app } = await importRecordings(buildDailyRecordings(5), {
        store: "health-connect",
    }));
});

describe.each(["listRunningWorkouts", "readHeartRate", "listWorkoutIds"])(
    "a screen lock during %s",
    (methodName) => {
        beforeEach(() =>
            interceptCall(device.healthSource[methodName], 1, () => setScreenLocked(true)),
        );

        test("changes no run", async () => {
            const runLogBefore = app.getRunLog();
            await app.startSync();
            expect(app.getRunLog()).toBe(runLogBefore);
        });

        test("ends the sync as neither a success nor a failure", async () => {
            const { lastSyncAtMs } = app.getSyncRecord();
            await app.startSync();
            expect(app.syncStore.getState()).toMatchObject({
                isSyncing: false,
                failure: null,
                record: { lastSyncAtMs },
            });
        });
    },
);

test("no sync starts in the background", async () => {
    setScreenLocked(true);
    await app.refreshRuns();
    expect(device.healthSource.getAccess).not.toHaveBeenCalled();
});

test("a run finished during a long import is read first on the return to the app", async () => {
    device.healthData.recordings = buildDailyRecordings(100);
    interceptCall(device.healthSource.readHeartRate, 50, () => setScreenLocked(true));
    await app.startSync();

    device.healthData.recordings.push(buildRecording(NOW_MS - HOUR_MS, { id: "new" }));
    device.healthData.isLocked = false;
    jest.clearAllMocks();
    await app.setAppActive(true);
    expect(listReadIds(device)[0]).toBe("new");
});

test("a return does not wait for a pending call of the cancelled sync", async () => {
    let runCountAfterReturn;
    interceptCall(device.healthSource.listWorkoutIds, 1, async () => {
        setScreenLocked(true);
        device.healthData.recordings = buildDailyRecordings(6);
        setScreenLocked(false);
        await waitForDelay(1000);
        runCountAfterReturn = app.getRunLog().length;
    });
    await app.startSync();
    expect(runCountAfterReturn).toBe(6);
});

test("the result of a permission request that ends in the background is saved", async () => {
    device = createDevice({ store: "health-connect" });
    app = await launchStores(device);
    interceptCall(device.healthSource.requestAccess, 1, () => setScreenLocked(true));
    await app.connectHealthData();
    expect((await launchStores(device)).getSyncRecord().healthAccess).toBe("granted");
});

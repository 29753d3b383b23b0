import { SyncError } from "@/src/services/sync/syncError";
import { buildDailyRecordings, buildRecording, NOW_MS } from "@/tests/support/builders";
import { interceptCall, rejectCalls } from "@/tests/support/device";
import { importRecordings, launchStores } from "@/tests/support/launchStores";

describe.each([
    {
        name: "listing fails",
        method: "listRunningWorkouts",
        callNumber: 1,
        error: new Error(),
        failure: "readFailed",
        unreadCount: 12,
    },
    {
        name: "one run's read fails",
        method: "readHeartRate",
        callNumber: 10,
        error: new Error(),
        failure: "readFailed",
        unreadCount: 1,
    },
    {
        name: "the quota runs out halfway",
        method: "readHeartRate",
        callNumber: 6,
        error: new SyncError("quotaExceeded"),
        failure: "quotaExceeded",
        unreadCount: 5,
    },
])("when $name", ({ method, callNumber, error, failure, unreadCount }) => {
    async function runFailingSync() {
        const cached = buildRecording("2026-06-01T08:00", { id: "cached" });
        const { device, app } = await importRecordings([cached]);
        device.healthData.recordings.push(...buildDailyRecordings(12));
        interceptCall(device.healthSource[method], callNumber, () => Promise.reject(error));
        await app.startSync();
        return { device, app };
    }

    test("the failure is reported", async () => {
        const { app } = await runFailingSync();
        expect(app.getFailure()).toBe(failure);
    });

    test("the cache stays", async () => {
        const { app } = await runFailingSync();
        expect(app.getEntry("cached").run.zoneSec).toEqual([1800, 0, 0, 0, 0]);
    });

    test("lastSyncAtMs is unchanged", async () => {
        const { app } = await runFailingSync();
        expect(app.getSyncRecord().lastSyncAtMs).toBeCloseTo(NOW_MS, -3);
    });

    test("the next launch reads only the unfinished runs", async () => {
        const { device } = await runFailingSync();
        jest.clearAllMocks();
        const relaunched = await launchStores(device);
        await relaunched.startSync();
        expect(relaunched.getTotals().runCount).toBe(13);
        expect(device.healthSource.readHeartRate).toHaveBeenCalledTimes(unreadCount);
    });
});

describe("a run that can never be read", () => {
    async function syncUnreadableRun() {
        const { device, app } = await importRecordings([]);
        device.healthData.recordings = buildDailyRecordings(1);
        rejectCalls(device.healthSource.readHeartRate);
        await app.startSync();
        return app;
    }

    test("is listed with its read error", async () => {
        const app = await syncUnreadableRun();
        expect(app.getEntry("day-0").run).toMatchObject({
            hasZoneData: false,
            readStatus: "failed",
        });
    });

    test("does not fail later syncs", async () => {
        const app = await syncUnreadableRun();
        await app.startSync();
        expect(app.getSyncRecord().lastSyncAtMs).toBeCloseTo(NOW_MS + 60_000, -3);
    });
});

test("a failed distance read keeps the zone time of the run", async () => {
    const { device, app } = await importRecordings([]);
    device.healthData.recordings = buildDailyRecordings(1, { distanceM: null });
    rejectCalls(device.healthSource.getDistanceM);
    await app.startSync();
    expect(app.getTotals().zoneSec).toEqual([1800, 0, 0, 0, 0]);
});

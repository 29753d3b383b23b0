import { applyTimeout } from "@/src/services/health/nativeCall";
import { SyncError } from "@/src/services/sync/syncError";
import { buildDailyRecordings, buildRecording, DAY_MS, NOW_MS } from "@/tests/support/builders";
import { interceptCall, interceptReads, listReadIds, rejectCalls } from "@/tests/support/device";
import { importRecordings, launchStores } from "@/tests/support/launchStores";

const READ_ERROR = new Error("Injected failure");

let device;
let app;
let firstSyncAtMs;

function startStalledCall() {
    return applyTimeout(new Promise(() => {}));
}

beforeEach(async () => {
    ({ device, app, firstSyncAtMs } = await importRecordings([
        buildRecording("2026-06-01T08:00", { id: "cached" }),
    ]));
    device.healthData.recordings.push(...buildDailyRecordings(12));
});

describe.each([
    {
        name: "the listing fails",
        methodName: "listRunningWorkouts",
        callNumber: 1,
        error: READ_ERROR,
        failure: "readFailed",
        storedCount: 1,
    },
    {
        name: "one run's read fails",
        methodName: "readHeartRate",
        callNumber: 6,
        error: READ_ERROR,
        failure: "runReadFailed",
        storedCount: 12,
    },
    {
        name: "the quota runs out halfway",
        methodName: "readHeartRate",
        callNumber: 6,
        error: new SyncError("quotaExceeded", READ_ERROR),
        failure: "quotaExceeded",
        storedCount: 8,
    },
])("when $name", ({ methodName, callNumber, error, failure, storedCount }) => {
    beforeEach(async () => {
        interceptCall(device.healthSource[methodName], callNumber, () => Promise.reject(error));
        await app.startSync();
    });

    test("the sync fails with the text of the error", () => {
        expect(app.syncStore.getState()).toMatchObject({
            failure,
            errorMessage: "Injected failure",
        });
    });

    test("the cause is logged", () => {
        expect(console.warn).toHaveBeenCalledWith(READ_ERROR);
    });

    test("the stored and the finished runs count", () => {
        expect(app.getTotals().runCount).toBe(storedCount);
    });

    test("lastSyncAtMs is unchanged", () => {
        expect(app.getSyncRecord().lastSyncAtMs).toBe(firstSyncAtMs);
    });

    test("the next launch completes the import", async () => {
        const relaunchedApp = await launchStores(device);
        await relaunchedApp.startSync();
        expect(relaunchedApp.getTotals().runCount).toBe(13);
    });
});

describe("a run that can never be read", () => {
    beforeEach(async () => {
        interceptReads(device, ["day-5"], () => Promise.reject(READ_ERROR));
        await app.startSync();
    });

    test("also fails a retry", async () => {
        await app.refreshRuns();
        expect(app.syncStore.getState()).toMatchObject({
            failure: "runReadFailed",
            record: { lastSyncAtMs: firstSyncAtMs },
        });
    });

    test("is read after every other run", async () => {
        await app.reimportRuns();
        expect(listReadIds(device).slice(-2)).toEqual(["cached", "day-5"]);
    });

    test("fails no sync once it is excluded", async () => {
        await app.setExcluded("day-5", true);
        await app.startSync();
        expect(app.getFailure()).toBeNull();
    });

    test("fails no sync once it is before the history limit", async () => {
        device.healthData.historyLimitsMs.workout = NOW_MS - 3 * DAY_MS;
        await app.startSync();
        expect(app.getFailure()).toBeNull();
    });
});

describe("calls that never settle", () => {
    test("three in a row let the other runs import", async () => {
        interceptReads(device, ["day-1", "day-2", "day-3"], startStalledCall);
        await app.startSync();
        expect(app.getTotals()).toMatchObject({ runCount: 10, noZoneDataCount: 3 });
    });

    describe("four in a row", () => {
        beforeEach(async () => {
            interceptReads(device, ["day-0", "day-1", "day-2", "day-3"], startStalledCall);
            await app.startSync();
        });

        test("stop the sync", () => {
            expect(app.getFailure()).toBe("readFailed");
            expect(listReadIds(device)).toHaveLength(4);
        });

        test("do not stop the retry from importing the other runs", async () => {
            await app.refreshRuns();
            expect(app.getTotals().runCount).toBe(9);
        });
    });
});

test("with diagnostics on, twelve equal read errors send one event without their message", async () => {
    await app.updateSettings({ diagnosticsEnabled: true });
    rejectCalls(device.healthSource.readHeartRate);
    await app.startSync();
    expect(device.diagnostics.events.filter(({ type }) => type === "error")).toEqual([
        { type: "error", errorName: "Error", frames: expect.any(Array) },
    ]);
});

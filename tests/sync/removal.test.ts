import { HEALTH_STORES } from "@/dev/fakes/healthSources";
import { buildDailyRecordings, DAY_MS, NOW_MS } from "@/tests/support/builders";
import { interceptCall } from "@/tests/support/device";
import { importRecordings, launchStores } from "@/tests/support/launchStores";

const LIMITED_HISTORY = {
    historyLimitsMs: { workout: NOW_MS - 30 * DAY_MS, heartRate: NOW_MS - 30 * DAY_MS },
};
const FULL_ACCESS = { status: "granted", historyLimitsMs: {} };

describe.each(HEALTH_STORES)("through %s", (store) => {
    let device;
    let app;

    function changeAccess(changes) {
        Object.assign(device.healthData, changes);
    }

    beforeEach(async () => {
        ({ device, app } = await importRecordings(buildDailyRecordings(40, { intervalSec: 10 }), {
            store,
        }));
    });

    test("the two oldest workouts leave storage when they are deleted", async () => {
        device.healthData.recordings.splice(38);
        await app.startSync();
        expect((await launchStores(device)).listRunIds()[0]).toBe("day-37");
    });

    test("a recent workout is removed under a history limit", async () => {
        changeAccess(LIMITED_HISTORY);
        device.healthData.recordings.shift();
        await app.startSync();
        expect(app.getEntry("day-0")).toBeUndefined();
    });

    test("history that is widened during the id listing removes no run", async () => {
        changeAccess(LIMITED_HISTORY);
        interceptCall(device.healthSource.listWorkoutIds, 1, () => changeAccess(FULL_ACCESS));
        await app.startSync();
        expect(app.getTotals().runCount).toBe(40);
    });

    test("a sync without access is no success", async () => {
        const { lastSyncAtMs } = app.getSyncRecord();
        changeAccess({ status: "denied" });
        await app.startSync();
        expect(app.getSyncRecord().lastSyncAtMs).toBe(lastSyncAtMs);
    });

    describe.each([
        ["access that is revoked", { status: "denied" }],
        ["history that is limited", LIMITED_HISTORY],
    ])("%s", (_, restriction) => {
        test("before a sync removes no run", async () => {
            changeAccess(restriction);
            await app.startSync();
            expect(app.getTotals().runCount).toBe(40);
        });

        test("during the id listing removes no run", async () => {
            interceptCall(device.healthSource.listWorkoutIds, 1, () => changeAccess(restriction));
            await app.startSync();
            expect(app.getTotals().runCount).toBe(40);
        });

        test("during an import stores no run without its heart rate", async () => {
            device.healthData.recordings = buildDailyRecordings(52, { intervalSec: 10 });
            interceptCall(device.healthSource.readHeartRate, 6, () => changeAccess(restriction));
            await app.startSync();
            expect(app.getTotals()).toMatchObject({ runCount: 44, noZoneDataCount: 0 });
        });
    });
});

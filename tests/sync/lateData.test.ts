import { HEALTH_STORES } from "@/dev/fakes/healthSources";
import { removeHeartRate, thinRecording } from "@/dev/scenarios/writers";
import {
    buildDailyRecordings,
    buildRecording,
    DAY_MS,
    HOUR_MS,
    MINUTE_MS,
    NOW_MS,
} from "@/tests/support/builders";
import { listReadIds } from "@/tests/support/device";
import { importRecordings } from "@/tests/support/launchStores";

const LAST_WEEK_MS = NOW_MS - 7 * DAY_MS;

describe.each(HEALTH_STORES)("through %s", (store) => {
    /** Imports `recordings`, and then puts `laterRecordings` in their place in the health store. */
    async function importAndReplace(recordings, laterRecordings) {
        const { device, app } = await importRecordings(recordings, { store });
        device.healthData.recordings = laterRecordings;
        return { device, app };
    }

    test("a run backdated by two years is imported", async () => {
        const { app } = await importAndReplace(
            [],
            [buildRecording("2025-01-14T08:00", { id: "old" })],
        );
        await app.startSync();
        expect(app.listRunIds()).toEqual(["old"]);
    });

    test.each([
        ["a minute", MINUTE_MS],
        ["two months", 60 * DAY_MS],
    ])("a hard finish that arrives after 90%% of a run counts %s later", async (_, delayMs) => {
        const recording = buildRecording(NOW_MS - 2 * HOUR_MS, {
            id: "a",
            zoneMinutes: [84, 0, 0, 16, 0],
        });
        const partial = { ...recording, listSamples: () => recording.listSamples().slice(0, 1080) };
        const { app } = await importAndReplace([partial], [recording]);
        jest.advanceTimersByTime(delayMs);
        await app.startSync();
        expect(app.getEntry("a").run.character).toBe("hard");
    });

    test("a refresh adds heart rate that is shared later to all of 60 runs", async () => {
        const recordings = buildDailyRecordings(60);
        const { app } = await importAndReplace(recordings.map(removeHeartRate), recordings);
        await app.refreshRuns();
        expect(app.getTotals().runCount).toBe(60);
    });

    test("a refresh reads only four older runs when none gains heart rate", async () => {
        const recordings = buildDailyRecordings(60).slice(40).map(removeHeartRate);
        const { device, app } = await importAndReplace(recordings, recordings);
        await app.refreshRuns();
        expect(listReadIds(device)).toEqual(["day-40", "day-41", "day-42", "day-43"]);
    });

    test("a second automatic sync on the same day reads no run without heart rate", async () => {
        const recordings = buildDailyRecordings(60).slice(2).map(removeHeartRate);
        const { device, app } = await importAndReplace(recordings, recordings);
        await app.startSync();
        expect(listReadIds(device)).toEqual([]);
    });

    test("the first sync of a day replaces an estimate with the detail that arrived", async () => {
        const recording = buildRecording(LAST_WEEK_MS, { id: "a" });
        const { app } = await importAndReplace([thinRecording(recording, 120)], [recording]);
        jest.advanceTimersByTime(DAY_MS);
        await app.startSync();
        expect(app.getEntry("a").run.heartRate.estimatedSec).toBe(0);
    });

    test.each([
        ["at once", 0],
        ["after two months without a sync", 60 * DAY_MS],
    ])(
        "a workout that was trimmed to a third under the same id is read again %s",
        async (_, delayMs) => {
            const { app } = await importAndReplace(
                [buildRecording(LAST_WEEK_MS, { zoneMinutes: [60, 0, 0, 0, 0] })],
                [buildRecording(LAST_WEEK_MS, { zoneMinutes: [20, 0, 0, 0, 0] })],
            );
            jest.advanceTimersByTime(delayMs);
            await app.startSync();
            expect(app.getTotals().zoneSec).toEqual([1200, 0, 0, 0, 0]);
        },
    );

    test("a refresh adds a distance that arrived after its workout", async () => {
        const { app } = await importAndReplace(
            [buildRecording(LAST_WEEK_MS, { distanceM: null })],
            [buildRecording(LAST_WEEK_MS, { distanceM: 5200 })],
        );
        await app.refreshRuns();
        expect(app.getRunLog()[0].run.distanceM).toBe(5200);
    });
});

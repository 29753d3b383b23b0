/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import { HEALTH_STORES } from "@/dev/fakes/healthSources";
import { getPeriod } from "@/src/utils/periods/periods";
import { listEntries } from "@/src/utils/runs/runQueries";
import { buildRecording, HOUR_MS, NOW_MS, parseTime } from "@/tests/support/builders";
import { importRecordings } from "@/tests/support/launchStores";

const TOKYO_OFFSET_SEC = 9 * 3600;
const TOKYO_MONDAY_MS = Date.parse("2027-01-11T07:00+09:00");

function countRunsOn(app, date) {
    return listEntries(app.getRunLog(), getPeriod(parseTime(date), "day", "mon")).length;
}

describe.each(HEALTH_STORES)("on a phone in London, through %s", (store) => {
    async function importRun(startMs, options) {
        return (await importRecordings([buildRecording(startMs, options)], { store })).app;
    }

    beforeEach(() => setTimeZone("Europe/London"));

    test("a run at 07:00 in Tokyo starts at 07:00", async () => {
        const app = await importRun(TOKYO_MONDAY_MS, { utcOffsetSec: TOKYO_OFFSET_SEC });
        expect(app.getRunLog()[0].run.localStartMs).toBe(parseTime("2027-01-11T07:00"));
    });

    test("a Monday run in Tokyo counts on Monday", async () => {
        const app = await importRun(TOKYO_MONDAY_MS, { utcOffsetSec: TOKYO_OFFSET_SEC });
        expect(countRunsOn(app, "2027-01-11")).toBe(1);
    });

    test("it still counts on Monday after the phone moves to New York", async () => {
        const app = await importRun(TOKYO_MONDAY_MS - 5 * HOUR_MS, {
            utcOffsetSec: TOKYO_OFFSET_SEC,
        });
        setTimeZone("America/New_York");
        expect(countRunsOn(app, "2027-01-11")).toBe(1);
    });

    test("a run recorded in plain UTC follows the phone's time zone", async () => {
        const app = await importRun(Date.parse("2026-07-01T23:30Z"), { utcOffsetSec: 0 });
        expect(countRunsOn(app, "2026-07-02")).toBe(1);
    });

    test("a finished run whose own day is tomorrow counts on today", async () => {
        const app = await importRun(NOW_MS - HOUR_MS, { utcOffsetSec: 14 * 3600 });
        expect(countRunsOn(app, "2027-01-14")).toBe(1);
    });

    test.each([
        ["in 1970", HOUR_MS],
        ["in 25 hours", NOW_MS + 25 * HOUR_MS],
    ])("a workout that starts %s is left out", async (_, startMs) => {
        expect((await importRun(startMs)).getRunLog()).toEqual([]);
    });

    test("a future workout appears once it is within a day", async () => {
        const app = await importRun(NOW_MS + 25 * HOUR_MS);
        jest.advanceTimersByTime(HOUR_MS);
        expect(app.getRunLog()).toHaveLength(1);
    });
});

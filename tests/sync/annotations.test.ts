import { buildRecording, DAY_MS, NOW_MS } from "@/tests/support/builders";
import { importRecordings } from "@/tests/support/launchStores";

let device;
let app;

function buildRecordingAt(id, time, minutes) {
    return buildRecording(`2027-01-12T${time}`, { id, zoneMinutes: [minutes, 0, 0, 0, 0] });
}

async function importFirst(...recordings) {
    ({ device, app } = await importRecordings(recordings));
}

function addRecording(recording) {
    device.healthData.recordings.push(recording);
    return app.startSync();
}

describe("a note", () => {
    beforeEach(async () => {
        await importFirst(buildRecordingAt("a", "08:00", 30));
        await app.setNote("a", "Windy");
    });

    test("moves to a workout of twice the length that arrives later", async () => {
        await addRecording(buildRecordingAt("long", "08:00", 61));
        expect(app.listNotes("long")).toEqual(["Windy"]);
    });

    test("stands beside those of the other parts that one workout covers", async () => {
        await addRecording(buildRecordingAt("b", "08:30", 20));
        await addRecording(buildRecordingAt("c", "08:50", 10));
        await app.setNote("c", "Cool-down");
        await app.setNote("b", "Intervals");
        await addRecording(buildRecordingAt("whole", "08:00", 60));
        expect(app.listNotes("whole")).toEqual(["Windy", "Intervals", "Cool-down"]);
    });

    test("is kept when the duplicate that shows it is excluded", async () => {
        await addRecording(buildRecordingAt("b", "08:00", 31));
        await app.setExcluded("b", true);
        expect(app.getRunLog()).toMatchObject([{ excluded: true, notes: [{ note: "Windy" }] }]);
    });

    test("can be edited under a new run id after the clock is set back", async () => {
        device.healthData.recordings = [];
        await addRecording(buildRecordingAt("new", "08:00", 30));
        jest.setSystemTime(NOW_MS - DAY_MS);
        await app.setNote("new", "Edited");
        expect(app.listNotes("new")).toEqual(["Edited"]);
    });
});

describe("a 25-minute run that is excluded, in a 60-minute workout with the same heart rate", () => {
    beforeEach(async () => {
        await importFirst(buildRecordingAt("short", "08:00", 25));
        await app.setExcluded("short", true);
        await addRecording({ ...buildRecordingAt("long", "08:00", 60), listSamples: () => [] });
    });

    test("is one excluded run", () => {
        expect(app.getTotals()).toMatchObject({ runCount: 0, excludedCount: 1 });
    });

    test("can be included again", async () => {
        await app.setExcluded("long", false);
        expect(app.getTotals()).toMatchObject({ runCount: 1, excludedCount: 0 });
    });
});

test.each([
    [30, 61, 0],
    [20, 60, 0],
    [19, 60, 3600],
    [1, 60, 3600],
])(
    "after the exclusion of %i min, a workout of %i min over it counts for %i s",
    async (excludedMinutes, minutes, expectedSec) => {
        await importFirst(buildRecordingAt("short", "08:00", excludedMinutes));
        await app.setExcluded("short", true);
        await addRecording(buildRecordingAt("long", "08:00", minutes));
        expect(app.getTotals().zoneSec[0]).toBe(expectedSec);
    },
);

describe("after the exclusion of a workout that was left on all day, the run inside it", () => {
    beforeEach(async () => {
        await importFirst(
            buildRecordingAt("all-day", "07:00", 600),
            buildRecordingAt("real", "08:00", 45),
        );
        await app.setExcluded("all-day", true);
    });

    test("counts", () => {
        expect(app.getTotals().zoneSec[0]).toBe(2700);
    });

    test("stays listed when it is excluded too", async () => {
        await app.setExcluded("real", true);
        expect(app.listRunIds()).toEqual(["all-day", "real"]);
    });
});

import { buildRecording, parseTime } from "@/tests/support/builders";
import { importRecordings } from "@/tests/support/launchStores";

const START_MS = parseTime("2027-01-12T08:00");

test("seven copies of one run count once", async () => {
    const copies = Array.from({ length: 7 }, (_, index) =>
        buildRecording(START_MS, { id: `copy-${index}` }),
    );
    const { app } = await importRecordings(copies);
    expect(app.getTotals()).toMatchObject({ runCount: 1, zoneSec: [1800, 0, 0, 0, 0] });
});

test("two consecutive runs both count", async () => {
    const { app } = await importRecordings([
        buildRecording("2027-01-12T08:00"),
        buildRecording("2027-01-12T08:30"),
    ]);
    expect(app.getTotals()).toMatchObject({ runCount: 2, zoneSec: [3600, 0, 0, 0, 0] });
});

test("a five-minute fragment does not hide the full run", async () => {
    const { app } = await importRecordings([
        buildRecording(START_MS, { zoneMinutes: [5, 0, 0, 0, 0], id: "fragment" }),
        buildRecording(START_MS, { zoneMinutes: [60, 0, 0, 0, 0], id: "full" }),
    ]);
    expect(app.listRunIds()).toEqual(["full"]);
});

test("a run that returns under a new id keeps its exclusion and note", async () => {
    const { device, app } = await importRecordings([buildRecording(START_MS, { id: "old" })]);
    await app.annotateRun("old", { note: "Strap slipped", excluded: true });
    device.healthData.recordings = [];
    await app.startSync();

    device.healthData.recordings = [buildRecording(START_MS + 2000, { id: "new" })];
    await app.startSync();
    expect(app.getEntry("new")).toMatchObject({ note: "Strap slipped", excluded: true });
});

test("excluding a run keeps the note that it inherited", async () => {
    const { device, app } = await importRecordings([buildRecording(START_MS, { id: "old" })]);
    await app.annotateRun("old", { note: "Strap slipped" });
    device.healthData.recordings = [buildRecording(START_MS, { id: "new" })];
    await app.startSync();

    await app.annotateRun("new", { excluded: true });
    expect(app.getEntry("new").note).toBe("Strap slipped");
});

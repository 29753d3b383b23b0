import { FORMAT_2_VALUES } from "@/tests/storage/format2Fixture";
import { createDevice } from "@/tests/support/device";
import { launchStores } from "@/tests/support/launchStores";

function parseFixture(key) {
    return JSON.parse(FORMAT_2_VALUES[`mostly-easy:${key}`]);
}

let app;

beforeEach(async () => {
    app = await launchStores(createDevice({ storedValues: FORMAT_2_VALUES }));
});

test("every settings field loads", () => {
    expect(app.getSettings()).toEqual(parseFixture("settings"));
});

test("every field of the sync record loads", () => {
    expect(app.getSyncRecord()).toEqual(parseFixture("sync"));
});

test("every run field loads", () => {
    expect(app.runsStore.getState().runs).toEqual(["run:A", "run:B", "run:C"].map(parseFixture));
});

test("the annotation applies to its run", () => {
    expect(app.getEntry("A")).toMatchObject({
        notes: [{ note: 'Côte "raide"\n坂道 007' }],
        excluded: true,
    });
});

test("zone time derives from the histogram and My zones", () => {
    expect(app.getEntry("B").run.zoneSec).toEqual([0, 1200, 600, 0, 0]);
});

import { buildDailyRecordings, NOW_MS, parseTime } from "@/tests/support/builders";
import { importRecordings } from "@/tests/support/launchStores";

let app;
let device;

beforeEach(async () => {
    ({ app, device } = await importRecordings(buildDailyRecordings(5)));
});

test.each([
    [
        "a sync with nothing new",
        () => app.startSync(),
        { writtenAtMs: expect.closeTo(NOW_MS + 60_000, -3) },
    ],
    ["an exclusion", () => app.setExcluded("day-0", true), { monthDaysRun: 4 }],
    [
        "a new target model",
        () => app.updateSettings({ targetModel: "polarized" }),
        { targetModel: "polarized" },
    ],
    [
        "a new week start",
        () => app.updateSettings({ weekStart: "sun" }),
        { weekEndMs: parseTime("2027-01-17") },
    ],
])("%s rewrites the snapshot", async (_, applyChange, expectedFields) => {
    await app.flushWrites();
    device.widgetBridge.snapshot = null;
    await applyChange();
    await app.flushWrites();
    expect(device.widgetBridge.snapshot).toMatchObject(expectedFields);
});

test("a failed snapshot write does not fail the sync", async () => {
    jest.spyOn(device.widgetBridge, "publishSnapshot").mockRejectedValue(
        new Error("Injected failure"),
    );
    device.healthData.recordings = buildDailyRecordings(6);
    await app.startSync();
    expect(app.getFailure()).toBeNull();
    expect(app.listRunIds()).toHaveLength(6);
});

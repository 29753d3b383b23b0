import { buildDailyRecordings, DAY_MS } from "@/tests/support/builders";
import { createDevice, rejectCalls } from "@/tests/support/device";
import { launchStores } from "@/tests/support/launchStores";
import { createWidgetHost } from "@/tests/support/widgetHost";

let device;
let host;
let app;

async function connectDevice(options) {
    device = createDevice(options);
    host = createWidgetHost(device.storage);
    app = await launchStores({ ...device, widgetBridge: host.widgetBridge });
    await app.connectHealthData();
}

/** Returns the first text of the small widget and of the medium one. */
async function readFirstTexts() {
    await app.flushWrites();
    await host.runPeriodicUpdate();
    return ["DaysRun", "WeekShape"].map((name) => host.renderWidget(name).texts[0]);
}

test.each([
    ["the listing fails", () => rejectCalls(device.healthSource.listRunningWorkouts)],
    ["access is revoked", () => (device.healthData.status = "denied")],
])("opening the app after six days does not renew the widgets when %s", async (_, injectFault) => {
    await connectDevice({ recordings: buildDailyRecordings(3) });
    injectFault();
    jest.advanceTimersByTime(6 * DAY_MS);
    await app.setAppActive(true);
    expect(await readFirstTexts()).toEqual(Array(2).fill("Open the app to update"));
});

test("access that is denied at onboarding gives a prompt to connect", async () => {
    await connectDevice({ status: "denied" });
    expect(await readFirstTexts()).toEqual(Array(2).fill("Open the app to connect health data"));
});

test("runs without zones give their day count and a prompt to set zones", async () => {
    await connectDevice({ recordings: buildDailyRecordings(3, { zoneBoundsBpm: null }) });
    expect(await readFirstTexts()).toEqual(["3", "Open the app to set your zones"]);
});

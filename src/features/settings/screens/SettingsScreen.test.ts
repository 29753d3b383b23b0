import { screen } from "@testing-library/react-native";

import { buildRecording } from "@/tests/support/builders";
import { createDevice, rejectCalls } from "@/tests/support/device";
import { pressButton, renderOnboardedApp, restartApp } from "@/tests/support/renderApp";
import { openTab, selectOption, toggleSwitch } from "@/tests/support/userActions";

let device;

beforeEach(async () => {
    device = await renderOnboardedApp([
        buildRecording("2027-01-12T08:00", { zoneMinutes: [70, 10, 5, 10, 5] }),
    ]);
    await openTab("Settings");
});

test("a new target model applies to Balance at once", async () => {
    await selectOption("Polarized 80/20");
    await openTab("Balance");
    expect(screen.getByLabelText("Zone 1, 70 minutes, 70 percent, ideal 70 percent")).toBeVisible();
});

test("a new week start survives a restart", async () => {
    await selectOption("Sunday");
    await restartApp(device);
    expect(screen.getByText("10 – 16 Jan 2027")).toBeVisible();
});

test("the time of the last sync is shown", () => {
    expect(screen.getByText("Last synced 14 Jan 2027 at 12:00")).toBeVisible();
});

test("a re-import reads changed heart rate", async () => {
    device.healthData.recordings = [
        buildRecording("2027-01-12T08:00", { zoneMinutes: [0, 0, 0, 100, 0] }),
    ];
    await pressButton("Re-import all runs");
    await openTab("Balance");
    expect(screen.getByLabelText("Verdict: Top-heavy")).toBeVisible();
});

test("a finished re-import says how many runs it read", async () => {
    await pressButton("Re-import all runs");
    expect(screen.getByText("Re-import finished: 1 run read.")).toBeVisible();
});

test("a failed save is shown outside the scrolling content", async () => {
    rejectCalls(device.keyValueStore.multiSet);
    await toggleSwitch("Share diagnostics");
    const banner = screen.getByText("Your changes aren’t saved");
    const scrollViews = screen.UNSAFE_getAllByType("RCTScrollView");
    expect(scrollViews.flatMap((view) => view.findAllByType("Text")).includes(banner)).toBe(false);
});

test("without runs, the no-access text does not say that runs are kept", async () => {
    await restartApp(createDevice({ status: "denied" }));
    await pressButton("Connect health data");
    await openTab("Settings");
    expect(screen.getByText(/^Either access is off/)).toBeVisible();
});

test("the target model links to the explanation", async () => {
    await pressButton("What the models mean");
    expect(screen.getByText("Why 80% easy?")).toBeVisible();
});

test("a cancelled deletion changes nothing", async () => {
    const expectedValues = new Map(device.storedValues);
    device.systemActions.confirmAction.mockResolvedValue(false);
    await pressButton("Delete all app data");
    expect(device.storedValues).toEqual(expectedValues);
});

test("a failed deletion is reported", async () => {
    rejectCalls(device.keyValueStore.multiRemove);
    await pressButton("Delete all app data");
    expect(screen.getByText("Couldn’t delete your data")).toBeVisible();
});

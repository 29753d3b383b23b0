import { screen } from "@testing-library/react-native";

import { buildDailyRecordings } from "@/tests/support/builders";
import { rejectCalls } from "@/tests/support/device";
import { pressButton, renderOnboardedApp, restartApp } from "@/tests/support/renderApp";

test("unreadable storage shows an error until Retry succeeds", async () => {
    const device = await renderOnboardedApp(buildDailyRecordings(1));
    const restoreReads = rejectCalls(device.keyValueStore.multiGet);
    await restartApp(device);
    expect(screen.getByText("Couldn’t open your data")).toBeVisible();

    restoreReads();
    await pressButton("Retry");
    expect(screen.getByText(/^1 run · 30 min · /)).toBeVisible();
});

test("a newer storage format asks for an update", async () => {
    const device = await renderOnboardedApp([]);
    device.storedValues.set("mostly-easy:version", "3");
    await restartApp(device);
    expect(screen.getByText("Update Mostly Easy")).toBeVisible();
});

import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { waitForDelay } from "@/dev/fakes/healthData";
import { buildDailyRecordings } from "@/tests/support/builders";
import { createDevice, interceptCall } from "@/tests/support/device";
import {
    completeOnboarding,
    pressButton,
    renderApp,
    renderOnboardedApp,
} from "@/tests/support/renderApp";
import { openUrl } from "@/tests/support/systemEvents";
import { navigateBack, openPeriodDetail, openTab, selectOption } from "@/tests/support/userActions";

test("a widget's link opens Balance on the current week from any screen", async () => {
    await renderOnboardedApp(buildDailyRecordings(20));
    await openTab("Volume");
    await selectOption("Month");
    await pressButton("Previous month");
    await openPeriodDetail();

    await openUrl("mostlyeasy://balance");

    expect(screen.getByText("11 – 17 Jan 2027")).toBeVisible();
    expect(screen.getByText("Zone breakdown")).toBeVisible();
});

test("a widget's link is ignored during onboarding", async () => {
    // React Navigation logs an error for a route that is not mounted.
    const errorSpy = jest.spyOn(console, "error");
    await renderApp(createDevice());
    await openUrl("mostlyeasy://balance");
    expect(screen.getByText("Connect health data")).toBeVisible();
    expect(errorSpy).not.toHaveBeenCalled();
});

describe("when the privacy link closes the permission sheet of Health Connect", () => {
    beforeEach(async () => {
        const device = createDevice({ store: "health-connect", status: "denied" });
        interceptCall(device.healthSource.requestAccess, 1, () => waitForDelay(1200));
        await completeOnboarding(device);
        await openUrl("mostlyeasy://privacy");
    });

    test("the note stays open", () => {
        expect(screen.getByText("Your data stays with you")).toBeVisible();
    });

    test("Back leads to Connect health data", async () => {
        await navigateBack();
        expect(screen.getByRole("button", { name: "Connect health data" })).toBeEnabled();
    });
});

test("the privacy link opens the note on a cold start before onboarding", async () => {
    Linking.getInitialURL.mockResolvedValueOnce("mostlyeasy://privacy");
    await renderApp(createDevice());
    expect(screen.getByText("Your data stays with you")).toBeVisible();
});

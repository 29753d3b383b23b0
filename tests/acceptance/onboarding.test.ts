import { screen } from "@testing-library/react-native";

import { buildRecording } from "@/tests/support/builders";
import { pressButton, renderOnboardedApp } from "@/tests/support/renderApp";
import { openTab } from "@/tests/support/userActions";

describe("1. First launch, permission granted", () => {
    beforeEach(() =>
        renderOnboardedApp([
            buildRecording("2027-01-11T08:00", { zoneMinutes: [20, 10, 0, 0, 0] }),
            buildRecording("2027-01-12T08:00", { zoneMinutes: [10, 10, 12, 5, 3] }),
            buildRecording("2027-01-14T08:00", { zoneMinutes: [20, 10, 0, 0, 0] }),
        ]),
    );

    test("Balance shows the pyramid of the current week", () => {
        const rows = screen.getAllByHintText("Highlights this zone on Volume");

        expect(screen.getByText("11 – 17 Jan 2027")).toBeVisible();
        expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
            "Zone 5, 3 minutes, 3 percent, ideal 3 percent",
            "Zone 4, 5 minutes, 5 percent, ideal 5 percent",
            "Zone 3, 12 minutes, 12 percent, ideal 12 percent",
            "Zone 2, 30 minutes, 30 percent, ideal 30 percent",
            "Zone 1, 50 minutes, 50 percent, ideal 50 percent",
        ]);
    });

    test("Calendar colours the three days", async () => {
        await openTab("Calendar");

        const days = screen.getAllByLabelText(/Jan, (Easy|Mixed|Moderate|Hard)$/);
        expect(days.map((day) => day.props.accessibilityLabel)).toEqual([
            "Mon 11 Jan, Easy",
            "Tue 12 Jan, Hard",
            "Today, Thu 14 Jan, Easy",
        ]);
    });
});

describe("2. Permission denied", () => {
    test.each([
        ["healthkit", "Can’t see your health data"],
        ["health-connect", "No access to your health data"],
    ])("Balance shows the no-access state of %s", async (store, expectedTitle) => {
        await renderOnboardedApp([buildRecording("2027-01-12T08:00")], { store, status: "denied" });

        expect(screen.getByRole("heading", { name: "Balance" })).toBeVisible();
        expect(screen.getByText(expectedTitle)).toBeVisible();
    });

    test("its button opens the system settings", async () => {
        const device = await renderOnboardedApp([], { status: "denied" });

        await pressButton("Open settings");

        expect(device.systemActions.openHealthSettings).toHaveBeenCalledTimes(1);
    });
});

describe("12. Wipe", () => {
    let device;

    beforeEach(async () => {
        device = await renderOnboardedApp([buildRecording("2027-01-12T08:00")]);
        await openTab("Settings");
        await pressButton("Delete all app data");
    });

    test("the app returns to onboarding with empty storage", () => {
        expect(screen.getByText("Your data stays on this phone")).toBeVisible();
        expect(device.storedValues.size).toBe(0);
    });

    test("connecting again imports the workouts, which the health store still contains", async () => {
        await pressButton("Connect health data");

        expect(screen.getByText(/^1 run · 30 min/)).toBeVisible();
    });
});

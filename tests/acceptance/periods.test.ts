import { screen } from "@testing-library/react-native";

import { createHttpDiagnostics } from "@/src/services/diagnostics/httpDiagnostics.service";
import { buildRecording } from "@/tests/support/builders";
import { pressButton, renderOnboardedApp, restartApp } from "@/tests/support/renderApp";
import { openRunDetail, openTab, selectOption, toggleSwitch } from "@/tests/support/userActions";

describe("7. Middle drift", () => {
    beforeEach(() =>
        renderOnboardedApp([
            buildRecording("2027-01-12T08:00", { zoneMinutes: [40, 30, 30, 0, 0] }),
        ]),
    );

    test("a week with 30% in Zone 3 is Middle-heavy", () => {
        expect(screen.getByLabelText("Verdict: Middle-heavy")).toBeVisible();
    });

    test("the drift warning is shown", () => {
        expect(screen.getByText("Easy runs may be drifting into Zone 3")).toBeVisible();
    });
});

describe("9. Volume granularity", () => {
    beforeEach(async () => {
        await renderOnboardedApp([
            buildRecording("2026-12-03T08:00", { zoneMinutes: [30, 10, 0, 0, 0] }),
            buildRecording("2026-12-31T23:50", { zoneMinutes: [20, 0, 15, 0, 0] }),
            buildRecording("2027-01-12T08:00", { zoneMinutes: [25, 0, 0, 20, 0] }),
        ]);
        await openTab("Volume");
        await selectOption("Month");
    });

    test("runs in two months give two stacked bars", () => {
        const bars = screen.getAllByLabelText(/^\w+ \d{4}, \d+ minutes/);

        expect(bars.map((bar) => bar.props.accessibilityLabel)).toEqual([
            "January 2027, 45 minutes, 25 minutes in Zone 1, 20 minutes in Zone 4",
            "December 2026, 75 minutes, 50 minutes in Zone 1, 10 minutes in Zone 2, 15 minutes in Zone 3",
        ]);
    });

    test.each([
        ["December 2026", 75, "2 runs · 1 h 15 min · 16 km"],
        ["January 2027", 45, "1 run · 45 min · 8.0 km"],
    ])(
        "the sum of the %s bar equals its Period Detail total",
        async (month, minutes, expectedTotals) => {
            await pressButton(new RegExp(`^${month}, ${minutes} minutes`));

            expect(screen.getByText(expectedTotals)).toBeVisible();
        },
    );
});

describe("11. Offline", () => {
    beforeEach(async () => {
        global.fetch = jest.fn().mockRejectedValue(new TypeError("Network request failed"));
        const device = await renderOnboardedApp([
            buildRecording("2027-01-05T08:00", { zoneMinutes: [45, 0, 0, 0, 0] }),
            buildRecording("2027-01-12T08:00", { zoneMinutes: [30, 0, 0, 0, 0] }),
        ]);
        await openTab("Settings");
        await toggleSwitch("Share diagnostics");
        await restartApp({ ...device, diagnostics: createHttpDiagnostics("http://127.0.0.1") });
        await pressButton("Previous week");
    });

    test("Balance shows the period, and no error for the failed request", () => {
        expect(global.fetch).toHaveBeenCalledTimes(1);
        expect(screen.getByText(/^1 run · 45 min · /)).toBeVisible();
        expect(screen.queryByRole("alert")).toBeNull();
    });

    test.each([
        ["Volume", /^4 – 10 Jan 2027, 45 minutes/],
        ["Calendar", "Tue 5 Jan, Easy"],
    ])("%s shows the run", async (tab, label) => {
        await openTab(tab);

        expect(screen.getByLabelText(label)).toBeVisible();
    });

    test("Run Detail opens", async () => {
        await openRunDetail("Tue 5 Jan");

        expect(screen.getByLabelText("Duration, 45:00")).toBeVisible();
    });
});

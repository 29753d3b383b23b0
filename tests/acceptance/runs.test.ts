import { screen, within } from "@testing-library/react-native";

import { buildRecording } from "@/tests/support/builders";
import { pressButton, renderOnboardedApp, restartApp } from "@/tests/support/renderApp";
import {
    navigateBack,
    openPeriodDetail,
    openRunDetail,
    openTab,
    replaceText,
    toggleSwitch,
    typeText,
} from "@/tests/support/userActions";

describe("3. Zone split", () => {
    beforeEach(async () => {
        await renderOnboardedApp([
            buildRecording("2027-01-12T08:00", { zoneMinutes: [40, 10, 10, 0, 0] }),
        ]);
        await openRunDetail("Tue 12 Jan");
    });

    test("Run Detail shows the share of each zone, from Zone 5 down", () => {
        const shares = screen.getAllByText(/^[\d.]+%$/).map((share) => share.props.children);

        expect(shares).toEqual(["0.0%", "0.0%", "16.7%", "16.7%", "66.7%"]);
    });

    test("the character is mixed", () => {
        expect(screen.getByText("Mixed")).toBeVisible();
    });
});

describe("4. Hard run", () => {
    test("a run with 20% in Zone 4 fills its day with the hard colour", async () => {
        await renderOnboardedApp([
            buildRecording("2027-01-12T08:00", { zoneMinutes: [40, 0, 0, 10, 0] }),
        ]);

        await openTab("Calendar");

        const day = screen.getByLabelText("Tue 12 Jan, Hard");
        const [, tile] = day.findAllByType("View");
        expect(tile).toHaveStyle({ backgroundColor: "#E11D48" });
    });
});

describe("5. Exclusion", () => {
    beforeEach(async () => {
        await renderOnboardedApp([
            buildRecording("2027-01-11T08:00", { zoneMinutes: [40, 0, 0, 0, 0] }),
            buildRecording("2027-01-12T08:00", { zoneMinutes: [15, 0, 0, 0, 0] }),
        ]);
        await openRunDetail("Tue 12 Jan");
        await toggleSwitch("Exclude from analysis");
        await navigateBack();
        await navigateBack();
    });

    test("the Balance totals drop by the minutes of the run", () => {
        expect(screen.getByText(/^1 run · 40 min · /)).toBeVisible();
        expect(screen.getByLabelText(/^Zone 1, 40 minutes, 100 percent/)).toBeVisible();
    });

    test("Calendar hatches the day", async () => {
        await openTab("Calendar");

        const day = screen.getByLabelText("Tue 12 Jan, Excluded");
        expect(within(day).getByTestId("hatching")).toBeVisible();
    });
});

describe("6. Note", () => {
    let device;

    beforeEach(async () => {
        device = await renderOnboardedApp([buildRecording("2027-01-12T08:00")]);
        await openRunDetail("Tue 12 Jan");
    });

    test("input stops at 500 characters", async () => {
        replaceText("Note", "a".repeat(498));

        await typeText("Note", "bcd");

        expect(screen.getByLabelText("Note")).toHaveDisplayValue(`${"a".repeat(498)}bc`);
    });

    test("the note persists", async () => {
        await typeText("Note", "Windy");

        await restartApp(device);
        await openRunDetail("Tue 12 Jan");

        expect(screen.getByLabelText("Note")).toHaveDisplayValue("Windy");
    });

    test("deleting the note empties the field", async () => {
        await typeText("Note", "Windy");

        await pressButton("Delete note");

        expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
    });
});

describe("8. No zone data", () => {
    beforeEach(() =>
        renderOnboardedApp([
            buildRecording("2027-01-11T08:00", { zoneMinutes: [40, 0, 0, 0, 0] }),
            buildRecording("2027-01-12T08:00", {
                zoneMinutes: [15, 0, 0, 0, 0],
                zoneBoundsBpm: null,
            }),
        ]),
    );

    test("a run without zone bounds is listed with the label", async () => {
        await openPeriodDetail();

        const row = screen.getByRole("button", { name: /^Tue 12 Jan/ });
        expect(within(row).getByText("No zone data")).toBeVisible();
    });

    test("it is absent from the Balance totals", () => {
        expect(screen.getByText(/^1 run · 40 min · /)).toBeVisible();
    });

    test("it is absent from the Volume totals", async () => {
        await openTab("Volume");

        expect(screen.getByLabelText(/^11 – 17 Jan 2027, 40 minutes,/)).toBeVisible();
    });
});

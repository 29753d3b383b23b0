import { screen } from "@testing-library/react-native";

import { buildRecording } from "@/tests/support/builders";
import { pressElement, renderOnboardedApp } from "@/tests/support/renderApp";
import { selectOption } from "@/tests/support/userActions";

const DRIFT_WARNING = "Easy runs may be drifting into Zone 3";

describe("a Middle-heavy week of 15/45/35/3/0 minutes", () => {
    beforeEach(() =>
        renderOnboardedApp([
            buildRecording("2027-01-11T08:00", { zoneMinutes: [10, 25, 10, 0, 0] }),
            buildRecording("2027-01-12T08:00", { zoneMinutes: [5, 20, 25, 3, 0] }),
        ]),
    );

    test("the summary gives the totals so far", () => {
        expect(screen.getByText("2 runs · 1 h 38 min so far")).toBeVisible();
    });

    test("the pyramid's labels give each zone against its ideal, from the top", () => {
        const rows = screen.getAllByLabelText(/ideal \d+ percent$/);
        expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
            "Zone 5, 0 minutes, 0 percent, ideal 3 percent",
            "Zone 4, 3 minutes, 3 percent, ideal 5 percent",
            "Zone 3, 35 minutes, 36 percent, ideal 12 percent",
            "Zone 2, 45 minutes, 46 percent, ideal 30 percent",
            "Zone 1, 15 minutes, 15 percent, ideal 50 percent",
        ]);
    });

    test("the verdict has a reason", () => {
        expect(screen.getByText(/^Zone 3 took 36% of your time/)).toBeVisible();
    });

    test("the low figure is compared with the target", () => {
        expect(
            screen.getByLabelText("Low intensity, 61.2 percent, target 80 percent"),
        ).toBeVisible();
    });

    test("the gap is given in minutes", () => {
        expect(
            screen.getByText("Running 19 of your harder minutes easy would have reached 80%."),
        ).toBeVisible();
    });

    test("the breakdown has a Zone 1 + Zone 2 subtotal", () => {
        expect(screen.getByLabelText(/^Low \(Z1/)).toHaveTextContent(/60.*61\.2%.*−18\.8 pp/);
    });

    test("the largest Zone 3 source is first and opens its run", async () => {
        await pressElement(screen.getAllByText(/min in Z3$/)[0]);
        expect(screen.getByText("47.2%")).toBeVisible();
    });

    test("in a month, the drift warning names this week", async () => {
        await selectOption("Month");
        expect(screen.getByText(DRIFT_WARNING)).toBeVisible();
        expect(screen.getByText("This week")).toBeVisible();
    });
});

describe("a week with the ideal shape", () => {
    beforeEach(() =>
        renderOnboardedApp([
            buildRecording("2027-01-12T08:00", { zoneMinutes: [50, 30, 12, 5, 3] }),
        ]),
    );

    test("the verdict matches the target", () => {
        expect(screen.getByLabelText("Verdict: Pyramidal, matches your target")).toBeVisible();
    });

    test("there is no gap", () => {
        expect(screen.getByText("At or above the 80% target.")).toBeVisible();
    });

    test("nothing reports drift", () => {
        expect(screen.queryByText(DRIFT_WARNING)).toBeNull();
        expect(screen.queryByText("Where Zone 3 came from")).toBeNull();
    });
});

test("a past Middle-heavy week has no drift warning", async () => {
    await renderOnboardedApp([
        buildRecording("2027-01-05T08:00", { zoneMinutes: [10, 10, 20, 0, 0] }),
        buildRecording("2027-01-12T08:00", { zoneMinutes: [10, 10, 20, 0, 0] }),
    ]);
    await pressElement(screen.getByLabelText("Previous week"));
    expect(screen.queryByText(DRIFT_WARNING)).toBeNull();
});

test("the summary names what the totals omit", async () => {
    await renderOnboardedApp([
        buildRecording("2027-01-11T08:00", { zoneMinutes: [31, 0, 0, 0, 0], durationSec: 3000 }),
        buildRecording("2027-01-12T08:00", { zoneBoundsBpm: null }),
    ]);
    expect(screen.getByText("1 without zone data, 62% heart rate coverage")).toBeVisible();
});

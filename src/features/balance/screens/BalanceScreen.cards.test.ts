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

    test("the easy share is compared with the target", () => {
        expect(screen.getByLabelText("61.2% easy, target 80%")).toBeVisible();
    });

    test("the next step reads as sentences with the limit of easy running", () => {
        expect(
            screen.getByLabelText("Easy running raises this share. Easy is under 140 bpm."),
        ).toBeVisible();
    });

    test("the breakdown gives minutes, share and the difference from the ideal", () => {
        expect(screen.getByLabelText(/^Zone 3.*from ideal$/)).toHaveTextContent(
            "Zone 33535.7%+23.7 pp",
        );
    });

    test("the verdict opens its explanation", async () => {
        await pressElement(screen.getByLabelText("Verdict: Middle-heavy"));
        expect(screen.getByText("Over 20% in Zone 3.")).toBeVisible();
    });

    test("the largest Zone 3 source is first and opens its run", async () => {
        await pressElement(screen.getAllByText(/min in Z3$/)[0]);
        expect(screen.getByText("47.2%")).toBeVisible();
    });

    test("in a month, the drift warning opens the current week", async () => {
        await selectOption("Month");
        await pressElement(screen.getByText(DRIFT_WARNING));
        expect(screen.getByText("11 – 17 Jan 2027")).toBeVisible();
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

    test("nothing reports drift", () => {
        expect(screen.queryByText(DRIFT_WARNING)).toBeNull();
        expect(screen.queryByText("Where Zone 3 came from")).toBeNull();
    });
});

test.each([DRIFT_WARNING, "Easy is under 140 bpm."])(
    "a past Middle-heavy week does not say: %s",
    async (text) => {
        await renderOnboardedApp([
            buildRecording("2027-01-05T08:00", { zoneMinutes: [10, 10, 20, 0, 0] }),
            buildRecording("2027-01-12T08:00", { zoneMinutes: [10, 10, 20, 0, 0] }),
        ]);
        await pressElement(screen.getByLabelText("Previous week"));
        expect(screen.queryByText(text)).toBeNull();
    },
);

test("the zone ranges are those of the period's newest run", async () => {
    await renderOnboardedApp([
        buildRecording("2027-01-11T08:00"),
        buildRecording("2027-01-12T08:00", { zoneBoundsBpm: [94, 114, 133, 152, 171, 190] }),
    ]);
    expect(screen.getByText("under 114 bpm")).toBeVisible();
});

test("the period line gives active time and distance", async () => {
    await renderOnboardedApp([
        buildRecording("2027-01-11T08:00", { durationSec: 3000, distanceM: 10_400 }),
    ]);
    expect(screen.getByText("1 run · 50 min · 10 km ›")).toBeVisible();
});

test("the summary names what the totals omit", async () => {
    await renderOnboardedApp([
        buildRecording("2027-01-11T08:00", { zoneMinutes: [31, 0, 0, 0, 0], durationSec: 3000 }),
        buildRecording("2027-01-12T08:00", { zoneBoundsBpm: null }),
    ]);
    expect(screen.getByText("1 without zone data, 62% heart rate coverage")).toBeVisible();
});

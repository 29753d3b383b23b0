import { act, screen } from "@testing-library/react-native";

import { buildRecording, DAY_MS, parseTime } from "@/tests/support/builders";
import { pressButton, pressElement, renderOnboardedApp } from "@/tests/support/renderApp";
import { changeAppState } from "@/tests/support/systemEvents";
import { openTab, selectOption } from "@/tests/support/userActions";

const RECORDINGS = [
    buildRecording("2026-12-29T08:00", { zoneMinutes: [29, 0, 0, 0, 0] }),
    buildRecording("2027-01-05T08:00", { zoneMinutes: [30, 0, 10, 0, 0] }),
    buildRecording("2027-01-12T08:00", { zoneMinutes: [36, 0, 4, 0, 0] }),
];

function listTrendLabels() {
    return screen
        .getAllByLabelText(/20\d\d: /)
        .map((bar) => bar.props.accessibilityLabel.replaceAll("\u00A0", " "));
}

describe("a trend of three weeks", () => {
    beforeEach(() => renderOnboardedApp(RECORDINGS));

    test("starts at the first run and reads as sentences", () => {
        expect(listTrendLabels()).toEqual([
            "28 Dec 2026 – 3 Jan 2027: too little data.",
            "4 – 10 Jan 2027: 75% easy, 25% in Zone 3 and 0% hard.",
            "11 – 17 Jan 2027: 90% easy, 10% in Zone 3 and 0% hard.",
        ]);
    });

    test("selects and names the period of a pressed bar", async () => {
        await pressElement(screen.getByLabelText(/: 75% easy/));
        expect(screen.getByText("4 – 10 Jan 2027: 75% easy")).toBeVisible();
    });

    test("has no total for the weeks before it", () => {
        expect(screen.queryByText("The 3 before")).toBeNull();
    });
});

describe("a trend in a longer history", () => {
    beforeEach(() =>
        renderOnboardedApp([
            buildRecording("2026-07-28T08:00"),
            buildRecording("2026-08-04T08:00", { zoneMinutes: [20, 0, 20, 0, 0] }),
            ...RECORDINGS,
        ]),
    );

    test.each(["These 12 weeks: 87% easy · 1 h 49 min", "The 12 before: 50% easy · 40 min"])(
        "gives the total %s",
        (label) => {
            expect(screen.getByLabelText(label)).toBeVisible();
        },
    );

    test.each([
        [[], "26 Oct"],
        [["Previous week"], "19 – 25 Oct"],
        [["Previous week", "Next week"], "19 – 25 Oct"],
        [["Previous week", "Current week"], "26 Oct"],
    ])(
        "after a press on its first bar and on %j, starts at %s",
        async (buttonNames, expectedStart) => {
            await pressElement(screen.getByLabelText(/^26 Oct/));
            for (const name of buttonNames) await pressButton(name);
            expect(listTrendLabels()[0]).toContain(expectedStart);
        },
    );
});

test("the previous arrow stops at the oldest run", async () => {
    await renderOnboardedApp([RECORDINGS[1]]);
    await pressButton("Previous week");
    expect(screen.getByLabelText("Previous week")).toBeDisabled();
});

test("the next arrow stops at the current period", async () => {
    await renderOnboardedApp(RECORDINGS);
    expect(screen.getByLabelText("Next week")).toBeDisabled();
});

test.each([
    ["2027-01-05T08:00", "Last week: 100% easy, Pyramidal"],
    ["2026-11-03T08:00", "Latest week: 100% easy, Pyramidal"],
])("after a run on %s, an empty week opens it from the row %s", async (start, rowName) => {
    await renderOnboardedApp([buildRecording(start)]);
    await pressButton(rowName);
    expect(screen.getByLabelText("100.0% easy, target 80%")).toBeVisible();
});

describe("with the week of 30 November to 6 December selected", () => {
    beforeEach(async () => {
        await renderOnboardedApp([buildRecording("2026-11-03T08:00")]);
        await pressElement(screen.getByLabelText(/^30 Nov/));
    });

    test("Month shows December", async () => {
        await selectOption("Month");
        expect(screen.getByHintText("Lists the runs")).toHaveTextContent(/^December 2026/);
    });

    test("a new week start keeps the week that overlaps it most", async () => {
        await openTab("Settings");
        await selectOption("Sunday");
        await openTab("Balance");
        expect(screen.getByText("29 Nov – 5 Dec 2026")).toBeVisible();
    });
});

test("the week changes at midnight while the app is open", async () => {
    jest.setSystemTime(parseTime("2027-01-17T23:59"));
    await renderOnboardedApp(RECORDINGS);
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(screen.getByText("18 – 24 Jan 2027")).toBeVisible();
});

describe("on a return to the app five days later", () => {
    async function returnAfterFiveDays() {
        jest.setSystemTime(Date.now() + 5 * DAY_MS);
        await changeAppState("active");
    }

    beforeEach(() => renderOnboardedApp(RECORDINGS));

    test("a selection on the current week follows it", async () => {
        await returnAfterFiveDays();
        expect(screen.getByText("18 – 24 Jan 2027")).toBeVisible();
    });

    test("a selection on a past week stays", async () => {
        await pressButton("Previous week");
        await returnAfterFiveDays();
        expect(screen.getByText("4 – 10 Jan 2027")).toBeVisible();
    });
});

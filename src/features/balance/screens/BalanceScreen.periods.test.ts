import { act, screen } from "@testing-library/react-native";

import { buildRecording, DAY_MS, parseTime } from "@/tests/support/builders";
import { pressButton, pressElement, renderOnboardedApp } from "@/tests/support/renderApp";
import { changeAppState } from "@/tests/support/systemEvents";

const RECORDINGS = [
    buildRecording("2026-12-29T08:00", { zoneMinutes: [29, 0, 0, 0, 0] }),
    buildRecording("2027-01-05T08:00", { zoneMinutes: [30, 0, 10, 0, 0] }),
    buildRecording("2027-01-12T08:00", { zoneMinutes: [36, 0, 4, 0, 0] }),
];

function listTrendLabels() {
    return screen
        .getAllByLabelText(/, (too little data|[\d.]+ percent low intensity)$/)
        .map((bar) => bar.props.accessibilityLabel.split(", ")[1]);
}

describe("the trend", () => {
    const EXPECTED_LABELS = [
        ...Array(10).fill("too little data"),
        "75 percent low intensity",
        "90 percent low intensity",
    ];

    beforeEach(() => renderOnboardedApp(RECORDINGS));

    test("has 12 periods, with gaps for those under 30 minutes", () => {
        expect(listTrendLabels()).toEqual(EXPECTED_LABELS);
    });

    test("selects the period of a pressed bar", async () => {
        await pressElement(screen.getByLabelText(/75 percent low intensity/));
        expect(screen.getByText("4 Jan – 10 Jan 2027")).toBeVisible();
    });

    test("does not shift when a bar is pressed", async () => {
        await pressElement(screen.getByLabelText(/75 percent low intensity/));
        expect(listTrendLabels()).toEqual(EXPECTED_LABELS);
    });
});

test("the arrows stop at the oldest run and at the current period", async () => {
    await renderOnboardedApp([RECORDINGS[2]]);
    expect(screen.getByLabelText("Previous week")).toBeDisabled();
    expect(screen.getByLabelText("Next week")).toBeDisabled();
});

test("an empty period leads to the latest one with data", async () => {
    await renderOnboardedApp([buildRecording("2026-11-03T08:00")]);
    await pressButton("Go to latest week with data");
    expect(screen.getByText("2 Nov – 8 Nov 2026")).toBeVisible();
});

test("the week changes at midnight while the app is open", async () => {
    jest.setSystemTime(parseTime("2027-01-17T23:59"));
    await renderOnboardedApp(RECORDINGS);
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(screen.getByText("18 Jan – 24 Jan 2027")).toBeVisible();
});

describe("on a return to the app five days later", () => {
    async function returnAfterFiveDays() {
        jest.setSystemTime(Date.now() + 5 * DAY_MS);
        await changeAppState("active");
    }

    beforeEach(() => renderOnboardedApp(RECORDINGS));

    test("a selection on the current week follows it", async () => {
        await returnAfterFiveDays();
        expect(screen.getByText("18 Jan – 24 Jan 2027")).toBeVisible();
    });

    test("a selection on a past week stays", async () => {
        await pressButton("Previous week");
        await returnAfterFiveDays();
        expect(screen.getByText("4 Jan – 10 Jan 2027")).toBeVisible();
    });
});

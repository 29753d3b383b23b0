import { screen } from "@testing-library/react-native";

import { buildRecording } from "@/tests/support/builders";
import { pressButton, pressElement, renderOnboardedApp } from "@/tests/support/renderApp";
import { openTab, selectOption } from "@/tests/support/userActions";

beforeEach(() =>
    renderOnboardedApp([
        buildRecording("2017-01-12T08:00"),
        buildRecording("2027-01-12T08:00", { zoneMinutes: [20, 20, 7, 0, 0] }),
    ]),
);

test("ten years by day mount only the bars near the viewport", async () => {
    await openTab("Volume");
    await selectOption("Day");
    expect(screen.getAllByLabelText(/^\w{3},? \d+ \w{3} \d{4}, /).length).toBeLessThan(30);
});

test("the period is shared with Balance", async () => {
    await pressButton("Previous week");
    await openTab("Volume");
    expect(screen.getByLabelText(/^4 – 10 Jan 2027, /)).toBeSelected();
});

test("Balance shows the week of a day that is selected on Volume", async () => {
    await openTab("Volume");
    await selectOption("Day");
    await openTab("Balance");
    expect(screen.getByText("11 – 17 Jan 2027")).toBeVisible();
});

describe("after a press on Zone 3 of the pyramid", () => {
    beforeEach(() => pressElement(screen.getByLabelText(/^Zone 3.*ideal 12 percent$/)));

    test("a bar shows its Zone 3 minutes", () => {
        expect(screen.getByText("7")).toBeVisible();
    });

    test("clearing the highlight shows its total", async () => {
        await pressButton("Show all zones");
        expect(screen.getByText("47")).toBeVisible();
    });
});

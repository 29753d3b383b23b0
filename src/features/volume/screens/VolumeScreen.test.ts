import { fireEvent, screen } from "@testing-library/react-native";
import { FlatList } from "react-native";

import { buildRecording } from "@/tests/support/builders";
import {
    flushUpdates,
    pressButton,
    pressElement,
    renderOnboardedApp,
} from "@/tests/support/renderApp";
import { changeAppState } from "@/tests/support/systemEvents";
import { openTab, selectOption } from "@/tests/support/userActions";

const SLOT_WIDTH = 24;

let device;

async function scrollBack(barCount) {
    fireEvent.scroll(screen.getByTestId("volume-bars"), {
        nativeEvent: {
            contentOffset: { x: barCount * SLOT_WIDTH, y: 0 },
            contentSize: { width: 100_000, height: 400 },
            layoutMeasurement: { width: 12 * SLOT_WIDTH, height: 400 },
        },
    });
    await flushUpdates();
}

function pressZone3OnBalance() {
    return pressElement(screen.getByLabelText(/^Zone 3.*ideal 12 percent$/));
}

beforeEach(async () => {
    device = await renderOnboardedApp([
        buildRecording("2017-01-12T08:00"),
        buildRecording("2027-01-12T08:00", { zoneMinutes: [200, 200, 37, 0, 0] }),
    ]);
});

test("Week opens on 12 bars", async () => {
    await openTab("Volume");
    expect(screen.getByText("26 Oct 2026 – 17 Jan 2027")).toBeVisible();
});

test("a swipe ends on whole bars", async () => {
    await openTab("Volume");
    expect(screen.getByTestId("volume-bars")).toHaveProp("snapToInterval", SLOT_WIDTH);
});

test("the total of a bar that the edge cuts is hidden", async () => {
    await openTab("Volume");
    await scrollBack(0.5);
    expect(screen.getByText("437")).not.toBeVisible();
});

test("the days in view are named with their year", async () => {
    await openTab("Volume");
    await selectOption("Day");
    await scrollBack(1096);
    expect(screen.getByText("3 – 14 Jan 2024")).toBeVisible();
});

describe("scrolled back by 52 weeks", () => {
    beforeEach(async () => {
        await openTab("Volume");
        await scrollBack(52);
    });

    test("the chart stays when an older run is imported", async () => {
        device.healthData.recordings.push(buildRecording("2015-01-12T08:00"));
        await changeAppState("active");
        expect(screen.getByText("27 Oct 2025 – 18 Jan 2026")).toBeVisible();
    });

    test("an arrow scrolls to the new selection", async () => {
        const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset");
        await pressButton("Previous week");
        expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: SLOT_WIDTH, animated: false });
    });

    test("a press on a zone on Balance returns to the selected period", async () => {
        await openTab("Balance");
        await pressZone3OnBalance();
        expect(screen.getByText("26 Oct 2026 – 17 Jan 2027")).toBeVisible();
    });
});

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
    beforeEach(pressZone3OnBalance);

    test("a bar shows its Zone 3 minutes", () => {
        expect(screen.getByText("37")).toBeVisible();
    });

    test("the axis fits that zone", () => {
        expect(screen.getByText("40", { includeHiddenElements: true })).toBeOnTheScreen();
    });

    test("the legend marks that zone", () => {
        expect(screen.getByRole("radio", { name: "Zone 3" })).toBeChecked();
    });

    test.each([
        ["Zone 1", "200"],
        ["All zones", "437"],
    ])("the legend switches to %s", async (name, expectedTotal) => {
        await selectOption(name);
        expect(screen.getByText(expectedTotal)).toBeVisible();
    });
});

import { screen } from "@testing-library/react-native";

import { buildRecording } from "@/tests/support/builders";
import { pressElement, renderOnboardedApp } from "@/tests/support/renderApp";
import { openTab, swipeElement } from "@/tests/support/userActions";

beforeEach(async () => {
    await renderOnboardedApp([
        buildRecording("2026-12-15T08:00"),
        buildRecording("2027-01-14T08:00", { distanceM: 12_300 }),
    ]);
    await openTab("Calendar");
});

test.each([
    ["a swipe to the right", [100], "December 2026"],
    ["a swipe to the right and back", [100, -100], "January 2027"],
    ["a short swipe", [47], "January 2027"],
    ["a swipe past the current month", [-100], "January 2027"],
    ["a swipe past the oldest run", [100, 100], "December 2026"],
])("%s of %j points shows %s", (_, distances, expectedTitle) => {
    for (const x of distances) swipeElement(screen.getByTestId("month-grid"), { x });
    expect(screen.getByText(expectedTitle)).toBeVisible();
});

test("a mostly vertical drag keeps the month", () => {
    swipeElement(screen.getByTestId("month-grid"), { x: 100, y: 150 });
    expect(screen.getByText("January 2027")).toBeVisible();
});

test("one control returns to the current month", async () => {
    await pressElement(screen.getByLabelText("Previous month"));
    await pressElement(screen.getByLabelText("Current month"));
    expect(screen.getByText("January 2027")).toBeVisible();
});

test("a press on a day lists its runs", async () => {
    await pressElement(screen.getByLabelText("Today, Thu 14 Jan, Easy"));
    expect(screen.getByRole("button", { name: /12\.3 km/ })).toBeVisible();
});

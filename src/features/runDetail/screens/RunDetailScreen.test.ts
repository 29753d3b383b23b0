import { screen } from "@testing-library/react-native";

import { buildRecording } from "@/tests/support/builders";
import { rejectCalls } from "@/tests/support/device";
import { pressButton, renderOnboardedApp } from "@/tests/support/renderApp";
import { changeAppState } from "@/tests/support/systemEvents";
import {
    navigateBack,
    openRunDetail,
    replaceText,
    toggleSwitch,
    typeText,
} from "@/tests/support/userActions";

const ANNOTATION_KEY = "mostly-easy:annotation:watch";

let device;

function readStoredNote() {
    return JSON.parse(device.storedValues.get(ANNOTATION_KEY)).note;
}

beforeEach(async () => {
    device = await renderOnboardedApp([
        buildRecording("2027-01-12T08:00", {
            zoneMinutes: [31, 0, 0, 0, 0],
            id: "watch",
            durationSec: 3000,
        }),
        buildRecording("2027-01-12T08:00", { zoneMinutes: [20, 0, 0, 0, 0], id: "copy" }),
    ]);
    await openRunDetail("Tue 12 Jan");
});

test.each([
    "Zones recorded with this run",
    "Heart rate covers 62% of this run",
    "Recorded 2 times, counted once",
])("the screen says: %s", (expectedText) => {
    expect(screen.getByText(expectedText)).toBeVisible();
});

test.each([
    ["the screen closes", navigateBack],
    ["the app enters the background", () => changeAppState("background")],
])("a note is saved as typed when %s", async (_, leaveScreen) => {
    replaceText("Note", ' 007 <b>"hills"</b> 🏃\n');
    await leaveScreen();
    expect(readStoredNote()).toBe(' 007 <b>"hills"</b> 🏃\n');
});

test("a note whose write failed is written by Save again", async () => {
    const restoreWrites = rejectCalls(device.keyValueStore.multiSet);
    await typeText("Note", "Windy");
    restoreWrites();
    await pressButton("Save again");
    expect(readStoredNote()).toBe("Windy");
});

test("an exclusion writes one annotation and nothing else", async () => {
    device.keyValueStore.multiSet.mockClear();
    await toggleSwitch("Exclude from analysis");
    const writtenKeys = device.keyValueStore.multiSet.mock.calls.flat(2).map(([key]) => key);
    expect(writtenKeys).toEqual([ANNOTATION_KEY]);
});

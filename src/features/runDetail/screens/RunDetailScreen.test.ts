import { screen } from "@testing-library/react-native";

import { buildRecording } from "@/tests/support/builders";
import { listWrittenKeys, rejectCalls } from "@/tests/support/device";
import { pressButton, renderOnboardedApp, restartApp } from "@/tests/support/renderApp";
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
    "under 120 bpm",
    "180 bpm and up",
    "6:15",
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
    await pressButton(/tap to save again/);
    expect(readStoredNote()).toBe("Windy");
});

test("a deleted note is saved before the field loses focus", async () => {
    await typeText("Note", "Windy");
    await pressButton("Delete note");
    expect(readStoredNote()).toBe("");
});

test("an exclusion writes one annotation and nothing else", async () => {
    device.keyValueStore.multiSet.mockClear();
    await toggleSwitch("Exclude from analysis");
    expect(listWrittenKeys(device)).toEqual([ANNOTATION_KEY]);
});

test("the header shows an excluded run as excluded", async () => {
    await toggleSwitch("Exclude from analysis");
    expect(screen.getByText("Excluded")).toBeVisible();
});

test("the screen follows a better duplicate that arrives while it is open", async () => {
    device.healthData.recordings.push(
        buildRecording("2027-01-12T08:00", { id: "long", zoneMinutes: [61, 0, 0, 0, 0] }),
    );
    await changeAppState("active");
    expect(screen.getByLabelText("Duration, 1:01:00")).toBeVisible();
});

test("the note of a duplicate has its own field", async () => {
    await typeText("Note", "Windy");
    const annotation = {
        ...JSON.parse(device.storedValues.get(ANNOTATION_KEY)),
        runId: "copy",
        note: "Hills",
    };
    device.storedValues.set("mostly-easy:annotation:copy", JSON.stringify(annotation));
    await restartApp(device);
    await openRunDetail("Tue 12 Jan");
    expect(screen.getAllByLabelText(/^Note \d$/).map((field) => field.props.value)).toEqual([
        "Windy",
        "Hills",
    ]);
});

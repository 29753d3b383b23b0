import { screen } from "@testing-library/react-native";

import { buildRecording, NOW_MS } from "@/tests/support/builders";
import { interceptCall, rejectCalls } from "@/tests/support/device";
import { renderOnboardedApp } from "@/tests/support/renderApp";
import { openRunDetail } from "@/tests/support/userActions";

let device;

beforeEach(async () => {
    device = await renderOnboardedApp([
        buildRecording("2027-01-12T08:00", { zoneMinutes: [20, 0, 10, 4, 0], intervalSec: 120 }),
    ]);
});

test("the trace reads as sentences with its values", async () => {
    await openRunDetail("Tue 12 Jan");
    expect(screen.getByRole("img")).toHaveAccessibleName(
        "Heart rate ranged from 110 to 170 bpm, and peaked after 30 minutes. It first reached Zone 3 after 20 minutes.",
    );
});

test("a sparse run says that it is estimated", async () => {
    await openRunDetail("Tue 12 Jan");
    expect(screen.getByText("Estimated from a reading about every 2 min")).toBeVisible();
});

test.each([
    [
        "while the read is pending",
        () => interceptCall(device.healthSource.readHeartRate, 1, () => new Promise(() => {})),
        /^Reading heart rate/,
    ],
    [
        "after a failed read",
        () => rejectCalls(device.healthSource.readHeartRate),
        /^Couldn’t read the chart/,
    ],
    ["without access", () => (device.healthData.status = "denied"), /^The chart needs access/],
    [
        "before the history limit",
        () => (device.healthData.historyLimitsMs.workout = NOW_MS - 60_000),
        /^The chart needs access/,
    ],
    ["without samples", () => (device.healthData.recordings = []), /no longer in your health data/],
])("%s, one line stands above the zone times", async (_, injectFault, expectedText) => {
    injectFault();
    await openRunDetail("Tue 12 Jan");
    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.getByText("20 min")).toBeVisible();
});

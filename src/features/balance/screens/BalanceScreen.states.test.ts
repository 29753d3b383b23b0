import { screen } from "@testing-library/react-native";

import { computePyramidGeometry } from "@/src/utils/charts/pyramidGeometry";
import { buildDailyRecordings } from "@/tests/support/builders";
import { createDevice, interceptCall, rejectCalls } from "@/tests/support/device";
import { completeOnboarding, pressButton, renderOnboardedApp } from "@/tests/support/renderApp";
import { changeAppState } from "@/tests/support/systemEvents";
import { pullToRefresh } from "@/tests/support/userActions";

// Each render of the pyramid calls this function once.
jest.mock("@/src/utils/charts/pyramidGeometry", () => ({
    computePyramidGeometry: jest.fn(
        jest.requireActual("@/src/utils/charts/pyramidGeometry").computePyramidGeometry,
    ),
}));

const WEEK_SUMMARY = "3 runs · 1 h 30 min so far";

async function startImportBlockedAt(readNumber) {
    const device = createDevice({ recordings: buildDailyRecordings(30) });
    interceptCall(device.healthSource.readHeartRate, readNumber, () => new Promise(() => {}));
    await completeOnboarding(device);
}

test("an empty health store asks for a run", async () => {
    await renderOnboardedApp([]);
    expect(screen.getByText("Record a run with your watch")).toBeVisible();
});

test("before the first batch, the import is shown in place of an empty state", async () => {
    await startImportBlockedAt(1);
    expect(screen.getByText("Importing your runs")).toBeVisible();
});

test("after the first batch, the week is shown under the progress", async () => {
    await startImportBlockedAt(21);
    expect(screen.getByText("Importing 20 of 30")).toBeVisible();
    expect(screen.getByText(WEEK_SUMMARY)).toBeVisible();
});

test.each([
    ["unknown", "Can’t see your health data"],
    ["unavailable", "Health data isn’t available"],
])("the access status %s is explained", async (status, expectedTitle) => {
    await renderOnboardedApp(buildDailyRecordings(3), { status });
    expect(screen.getByText(expectedTitle)).toBeVisible();
});

test("a return to the app after granting access starts the import", async () => {
    const device = await renderOnboardedApp(buildDailyRecordings(3), { status: "denied" });
    device.healthData.status = "granted";
    await changeAppState("active");
    expect(screen.getByText(WEEK_SUMMARY)).toBeVisible();
});

describe("with cached runs", () => {
    let device;

    beforeEach(async () => {
        device = await renderOnboardedApp(buildDailyRecordings(3));
    });

    test("revoked access shows a banner above them", async () => {
        device.healthData.status = "denied";
        await pullToRefresh();
        expect(screen.getByText(/^Your imported runs are kept/)).toBeVisible();
        expect(screen.getByText(WEEK_SUMMARY)).toBeVisible();
    });

    test("a failed sync shows a banner until Retry succeeds", async () => {
        const restoreListing = rejectCalls(device.healthSource.listWorkoutIds);
        await pullToRefresh();
        expect(screen.getByText("Couldn’t finish syncing")).toBeVisible();

        restoreListing();
        await pressButton("Retry");
        expect(screen.queryByText("Couldn’t finish syncing")).toBeNull();
    });

    test("a sync with nothing new does not render the pyramid again", async () => {
        expect(computePyramidGeometry).toHaveBeenCalled();
        computePyramidGeometry.mockClear();
        await changeAppState("active");
        expect(computePyramidGeometry).not.toHaveBeenCalled();
    });
});

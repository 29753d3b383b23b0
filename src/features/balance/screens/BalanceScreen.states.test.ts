import { screen } from "@testing-library/react-native";

import { computePyramidGeometry } from "@/src/utils/charts/pyramidGeometry";
import { buildDailyRecordings, DAY_MS, NOW_MS } from "@/tests/support/builders";
import { createDevice, interceptCall, rejectCalls } from "@/tests/support/device";
import { completeOnboarding, pressButton, renderOnboardedApp } from "@/tests/support/renderApp";
import { changeAppState } from "@/tests/support/systemEvents";
import {
    navigateBack,
    openTab,
    pullToRefresh,
    selectOption,
    toggleSwitch,
} from "@/tests/support/userActions";

// Each render of the pyramid calls this function once.
jest.mock("@/src/utils/charts/pyramidGeometry", () => ({
    computePyramidGeometry: jest.fn(
        jest.requireActual("@/src/utils/charts/pyramidGeometry").computePyramidGeometry,
    ),
}));

const WEEK_SUMMARY = /^3 runs · 1 h 30 min · /;

async function startImportBlockedAt(readNumber) {
    const device = createDevice({ recordings: buildDailyRecordings(80) });
    interceptCall(device.healthSource.readHeartRate, readNumber, () => new Promise(() => {}));
    await completeOnboarding(device);
    return device;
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
    await startImportBlockedAt(39);
    expect(screen.getByText("Importing 8 of 50")).toBeVisible();
    expect(screen.getByText(WEEK_SUMMARY)).toBeVisible();
});

test("the screen stays awake until a long import ends", async () => {
    const device = await startImportBlockedAt(39);
    await changeAppState("background");
    expect(device.systemActions.setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

test("the inactive state does not cancel an import", async () => {
    await startImportBlockedAt(39);
    await changeAppState("inactive");
    expect(screen.getByText("Importing 8 of 50")).toBeVisible();
});

describe("when two runs cannot be read", () => {
    beforeEach(async () => {
        const device = createDevice({ recordings: buildDailyRecordings(2) });
        rejectCalls(device.healthSource.readHeartRate);
        await completeOnboarding(device);
    });

    test("the banner stays after Retry", async () => {
        await pressButton("Retry");
        expect(screen.getByText("Couldn’t read 2 runs")).toBeVisible();
    });

    test("the banner leads to a run, whose exclusion lowers the count", async () => {
        await pressButton("Show the latest");
        await toggleSwitch("Exclude from analysis");
        await navigateBack();
        expect(screen.getByText("Couldn’t read 1 run")).toBeVisible();
    });

    test("Settings shows the text of the error", async () => {
        await openTab("Settings");
        expect(screen.getByText("Last error: Injected failure")).toBeVisible();
    });
});

describe("without the history permission of Health Connect", () => {
    const NOTICE = "Only runs since 15 Dec 2026 can be read";

    beforeEach(() =>
        renderOnboardedApp(buildDailyRecordings(3), {
            store: "health-connect",
            historyLimitsMs: { workout: NOW_MS - 30 * DAY_MS },
        }),
    );

    test("the current week has no notice", () => {
        expect(screen.queryByText(NOTICE)).toBeNull();
    });

    test("Settings gives the limit", async () => {
        await openTab("Settings");
        expect(screen.getByText(NOTICE)).toBeVisible();
    });
});

test("a year that starts before the history limit gives the limit", async () => {
    await renderOnboardedApp(buildDailyRecordings(3), {
        historyLimitsMs: { workout: NOW_MS - 9 * DAY_MS },
    });
    await selectOption("Year");
    expect(screen.getByText("Only runs since 5 Jan 2027 can be read")).toBeVisible();
});

test.each([
    ["denied", "Can’t see your health data"],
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

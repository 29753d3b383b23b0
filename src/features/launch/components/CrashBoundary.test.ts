import { screen } from "@testing-library/react-native";

import { createSystemActions } from "@/src/services/system/systemActions.bridge";
import { buildDailyRecordings } from "@/tests/support/builders";
import { createDevice } from "@/tests/support/device";
import { completeOnboarding, pressButton } from "@/tests/support/renderApp";
import { openTab, toggleSwitch } from "@/tests/support/userActions";

const mockError = new TypeError("Sore knee on 2027-01-12 at 163 bpm");
mockError.stack = `${mockError}\n    at buildMonthGrid (address at /private/A1B2/main.jsbundle:1:500)`;

jest.mock("@/src/utils/periods/monthGrid", () => ({
    buildMonthGrid() {
        throw mockError;
    },
}));

const CRASH_EVENT = { type: "crash", errorName: "TypeError", frames: [{ line: 1, column: 500 }] };

let events;
let defaultErrorHandler;

beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation(() => {});
    defaultErrorHandler = jest.fn();
    ErrorUtils.setGlobalHandler(defaultErrorHandler);
    const device = createDevice({ recordings: buildDailyRecordings(3) });
    events = device.diagnostics.events;
    await completeOnboarding({ ...device, systemActions: createSystemActions(jest.fn()) });
});

test("by default, an import and both kinds of crash send nothing", async () => {
    ErrorUtils.reportFatalError(mockError);
    await openTab("Calendar");
    expect(events).toEqual([]);
});

test("a render error shows the error screen", async () => {
    await openTab("Calendar");
    expect(screen.getByText("Something went wrong")).toBeVisible();
});

test("an uncaught error still reaches React Native's handler", () => {
    ErrorUtils.reportFatalError(mockError);
    expect(defaultErrorHandler).toHaveBeenCalledWith(mockError, true);
});

describe("with diagnostics on", () => {
    beforeEach(async () => {
        await openTab("Settings");
        await toggleSwitch("Share diagnostics");
    });

    test("a full import sends only its duration", async () => {
        await pressButton("Re-import all runs");
        expect(events).toEqual([
            { type: "timing", operation: "sync", durationMs: expect.any(Number) },
        ]);
    });

    test("a render error sends only its class and positions", async () => {
        await openTab("Calendar");
        expect(events).toEqual([CRASH_EVENT]);
    });

    test("an uncaught error sends only its class and positions", () => {
        ErrorUtils.reportFatalError(mockError);
        expect(events).toEqual([CRASH_EVENT]);
    });
});

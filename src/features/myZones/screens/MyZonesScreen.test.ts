import { screen } from "@testing-library/react-native";

import { buildDailyRecordings, buildRecording } from "@/tests/support/builders";
import { pressButton, renderOnboardedApp, restartApp } from "@/tests/support/renderApp";
import {
    navigateBack,
    openRunDetail,
    openTab,
    replaceText,
    selectOption,
    toggleSwitch,
} from "@/tests/support/userActions";

const OVERRIDE_LABEL = "Use instead of my watch’s zones";
const ZONE_CHECK_TITLE = "Your zones may be set too low";

let device;

async function saveAge(text) {
    replaceText(/^Age/, text);
    await pressButton("Save zones");
}

async function openFromSettings() {
    await openTab("Settings");
    await pressButton(/^My zones/);
}

describe("with three runs at 150 bpm and no recorded bounds", () => {
    beforeEach(async () => {
        device = await renderOnboardedApp(
            buildDailyRecordings(3, { zoneMinutes: [0, 0, 30, 0, 0], zoneBoundsBpm: null }),
        );
        await pressButton("Set my zones");
    });

    test("an age alone gives a pyramid", async () => {
        await saveAge("25");
        expect(screen.getByLabelText(/^Zone 2.* 90 minutes, .*ideal 30/)).toBeVisible();
    });

    test("the form shows the maximum that it uses", () => {
        replaceText(/^Age/, "40");
        expect(screen.getByLabelText(/^Maximum heart rate/)).toHaveProp("placeholder", "180");
    });

    test("an impossible age shows an error", async () => {
        await saveAge("3");
        expect(screen.getByRole("alert")).toHaveTextContent("Enter a number from 10 to 100.");
    });

    test("an impossible age is not saved", async () => {
        await saveAge("3");
        expect(JSON.parse(device.storedValues.get("mostly-easy:settings")).myZones).toBeNull();
    });

    test("the override is not offered", () => {
        expect(screen.queryByText(OVERRIDE_LABEL)).toBeNull();
    });

    test("the method and its input are shown again after a restart", async () => {
        await selectOption("Threshold");
        replaceText(/^Threshold heart rate/, "168");
        await pressButton("Save zones");
        await restartApp(device);
        await openFromSettings();
        expect(screen.getByLabelText(/^Threshold heart rate/)).toHaveDisplayValue("168");
    });

    test("typed values stay when the runner declines to discard them", async () => {
        device.systemActions.confirmAction.mockResolvedValue(false);
        replaceText(/^Age/, "41");
        await navigateBack();
        expect(screen.getByLabelText(/^Age/)).toHaveDisplayValue("41");
    });

    test.each([
        ["clears the zones", true, null],
        ["keeps the zones", false, expect.anything()],
    ])("Clear my zones %s when its confirmation resolves %s", async (_, isConfirmed, expected) => {
        await saveAge("25");
        await openFromSettings();
        device.systemActions.confirmAction.mockResolvedValue(isConfirmed);
        await pressButton("Clear my zones");
        expect(JSON.parse(device.storedValues.get("mostly-easy:settings")).myZones).toEqual(
            expected,
        );
    });
});

describe("with a watch whose zones are too low", () => {
    beforeEach(async () => {
        device = await renderOnboardedApp(
            buildDailyRecordings(2, { zoneMinutes: [0, 10, 35, 0, 5] }),
        );
    });

    test("Keep them dismisses the zone check for good", async () => {
        await pressButton("Keep them");
        await restartApp(device);
        expect(screen.queryByText(ZONE_CHECK_TITLE)).toBeNull();
    });

    describe("after Check my zones", () => {
        beforeEach(() => pressButton("Check my zones"));

        test("the override is on", () => {
            expect(screen.getByRole("switch", { name: OVERRIDE_LABEL })).toBeChecked();
        });

        test("the preview follows the typed age", () => {
            replaceText(/^Age/, "35");
            expect(screen.getByLabelText("With these zones: 90% easy")).toBeVisible();
        });

        test("Custom starts from the zones in effect", async () => {
            await selectOption("Custom");
            const texts = screen.getAllByLabelText(/starts at/).map((field) => field.props.value);
            expect(texts).toEqual(["120", "140", "160", "180"]);
        });

        test("saving the same zones dismisses the zone check", async () => {
            await selectOption("Custom");
            await pressButton("Save zones");
            expect(
                screen.queryByText(ZONE_CHECK_TITLE, { includeHiddenElements: true }),
            ).toBeNull();
        });
    });

    test("the override is off when the form opens from Settings", async () => {
        await openFromSettings();
        expect(screen.getByRole("switch", { name: OVERRIDE_LABEL })).not.toBeChecked();
    });
});

describe("with a watch run and an older run without bounds", () => {
    beforeEach(() =>
        renderOnboardedApp([
            buildRecording("2027-01-11T08:00", { zoneBoundsBpm: null }),
            buildRecording("2027-01-12T08:00"),
        ]),
    );

    test("one tap applies the watch's zones to the older run", async () => {
        await pressButton("Use my watch’s zones");
        expect(screen.getByText(/^2 runs · 1 h/)).toBeVisible();
    });

    test("Balance still leads to the watch run after its exclusion", async () => {
        await openRunDetail("Tue 12 Jan");
        await toggleSwitch("Exclude from analysis");
        await navigateBack();
        await navigateBack();
        expect(screen.getByRole("button", { name: /^1 excluded/ })).toBeVisible();
    });
});

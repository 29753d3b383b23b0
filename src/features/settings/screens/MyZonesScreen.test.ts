import { screen } from "@testing-library/react-native";

import { createFakeHealthConnectClient } from "@/dev/fakes/fakeHealthConnectClient";
import { createHealthConnectSource } from "@/src/services/health/healthConnect/healthConnect.service";
import { buildDailyRecordings, buildRecording } from "@/tests/support/builders";
import { createDevice } from "@/tests/support/device";
import { completeOnboarding, pressButton, renderOnboardedApp } from "@/tests/support/renderApp";
import { navigateBack, openTab, replaceText, typeText } from "@/tests/support/userActions";

function listThresholdTexts() {
    return screen.getAllByLabelText(/starts at/).map((field) => field.props.value);
}

describe("a new Health Connect user with 40 runs", () => {
    let readRecords;

    async function saveMaxHeartRate(text) {
        await pressButton("Set my zones");
        await typeText(/^Maximum heart rate/, text);
        await pressButton("Save zones");
    }

    beforeEach(async () => {
        const device = createDevice({ recordings: buildDailyRecordings(40) });
        const client = createFakeHealthConnectClient(device.healthData);
        readRecords = jest.spyOn(client, "readRecords");
        await completeOnboarding({ ...device, healthSource: createHealthConnectSource(client) });
        readRecords.mockClear();
    });

    test("is asked for zones", () => {
        expect(screen.getByText("40 runs need your zones")).toBeVisible();
    });

    test("gets a pyramid from a maximum heart rate, with no second read", async () => {
        await saveMaxHeartRate("180");
        expect(
            screen.getByLabelText("Zone 2, 90 minutes, 100 percent, ideal 30 percent"),
        ).toBeVisible();
        expect(readRecords).not.toHaveBeenCalled();
    });

    test("is asked again after clearing the zones", async () => {
        await saveMaxHeartRate("180");
        await openTab("Settings");
        await pressButton(/^My zones/);
        await pressButton("Clear my zones");
        await openTab("Balance");
        expect(screen.getByText("40 runs need your zones")).toBeVisible();
    });
});

describe("with one run that has recorded bounds", () => {
    let device;

    beforeEach(async () => {
        device = await renderOnboardedApp([
            buildRecording("2027-01-11T08:00"),
            buildRecording("2027-01-12T08:00", { zoneBoundsBpm: null }),
        ]);
        await pressButton("Set my zones");
    });

    test("the form starts from those bounds", () => {
        expect(listThresholdTexts()).toEqual(["120", "140", "160", "180"]);
    });

    test("descending values show an error and are not saved", async () => {
        replaceText(/^Zone 3 starts at/, "110");
        await pressButton("Save zones");
        expect(screen.getByText("Zone 3 must start above Zone 2 (120 bpm).")).toBeVisible();
        expect(JSON.parse(device.storedValues.get("mostly-easy:settings"))).toMatchObject({
            myZones: null,
        });
    });

    test("typed values stay when the runner declines to discard them", async () => {
        device.systemActions.confirmAction.mockResolvedValue(false);
        replaceText(/^Zone 3 starts at/, "145");
        await navigateBack();
        expect(listThresholdTexts()).toEqual(["120", "145", "160", "180"]);
    });
});

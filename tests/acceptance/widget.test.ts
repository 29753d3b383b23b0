import { buildDailyRecordings, buildRecording } from "@/tests/support/builders";
import { createDevice } from "@/tests/support/device";
import { completeOnboarding } from "@/tests/support/renderApp";
import { pullToRefresh } from "@/tests/support/userActions";
import { createWidgetHost } from "@/tests/support/widgetHost";

describe("10. Widget", () => {
    let device;
    let host;

    beforeEach(async () => {
        device = createDevice({ recordings: buildDailyRecordings(5) });
        host = createWidgetHost(device.storage);
        await completeOnboarding({ ...device, widgetBridge: host.widgetBridge });
        await host.runPeriodicUpdate();
    });

    test("the small widget shows 5 after five running days", () => {
        expect(host.renderWidget("DaysRun").texts).toEqual(["5", "days run", "of 31 this month"]);
    });

    test("it shows 6 after the import of a run on a new day", async () => {
        device.healthData.recordings.push(buildRecording("2027-01-14T08:00"));

        await pullToRefresh();

        expect(host.renderWidget("DaysRun").texts).toEqual(["6", "days run", "of 31 this month"]);
    });
});

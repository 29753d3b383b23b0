import { createWidgetHost } from "@/tests/support/widgetHost";
import { SNAPSHOT } from "@/tests/support/widgetSnapshot";

let host;

beforeEach(() => {
    host = createWidgetHost();
});

describe.each([
    { widgetRenderingMode: "fullColor", hasFilledChip: true, trackOpacity: 1 },
    { widgetRenderingMode: "accented", hasFilledChip: false, trackOpacity: 0.3 },
])("in the $widgetRenderingMode mode", ({ widgetRenderingMode, hasFilledChip, trackOpacity }) => {
    beforeEach(() => host.widgetBridge.publishSnapshot(SNAPSHOT));

    test(`the verdict has ${hasFilledChip ? "a" : "no"} fill behind it`, () => {
        expect(host.renderWidget("WeekShape", { widgetRenderingMode }).hasFilledChip).toBe(
            hasFilledChip,
        );
    });

    test(`the track of the month bar has the opacity ${trackOpacity}`, () => {
        expect(host.renderWidget("DaysRun", { widgetRenderingMode }).opacities).toEqual([
            trackOpacity,
        ]);
    });
});

test("no figure is stored until it is excluded from backups", async () => {
    host.widgetBackup.excludePreferencesFromBackup.mockRejectedValue(new Error("Injected failure"));
    await expect(host.widgetBridge.publishSnapshot(SNAPSHOT)).rejects.toThrow("Injected failure");
    expect(host.renderWidget("DaysRun").texts).toEqual(["Open the app to update"]);
});

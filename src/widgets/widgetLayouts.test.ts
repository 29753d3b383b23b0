import { HOUR_MS, NOW_MS } from "@/tests/support/builders";
import { createDevice } from "@/tests/support/device";
import { wrapWithTimers } from "@/tests/support/fakeTimers";
import { createWidgetHost } from "@/tests/support/widgetHost";
import { SNAPSHOT } from "@/tests/support/widgetSnapshot";

const UPDATE_PROMPT = ["Open the app to update"];

let host;

async function renderTextsAt(timeMs, widgetName) {
    jest.setSystemTime(timeMs);
    await host.runPeriodicUpdate();
    return host.renderWidget(widgetName).texts;
}

beforeEach(() => {
    host = createWidgetHost(wrapWithTimers(createDevice().storage));
});

test("DaysRun fills a quarter of its track after 7 of 28 days", async () => {
    await host.widgetBridge.publishSnapshot(SNAPSHOT);
    expect(host.renderWidget("DaysRun").barWidths).toEqual([96, 24]);
});

test("WeekShape draws the zones from Zone 5 down", async () => {
    await host.widgetBridge.publishSnapshot(SNAPSHOT);
    expect(host.renderWidget("WeekShape").barWidths).toEqual([8, 16, 40, 80, 120]);
});

test("WeekShape marks a verdict that matches the target", async () => {
    await host.widgetBridge.publishSnapshot(SNAPSHOT);
    expect(host.renderWidget("WeekShape").texts).toContain("✓ Pyramidal");
});

test("WeekShape does not round 20.4% down beside Middle-heavy", async () => {
    await host.widgetBridge.publishSnapshot({
        ...SNAPSHOT,
        weekZonePct: [49.6, 30, 20.4, 0, 0],
        weekVerdict: "middleHeavy",
    });
    expect(host.renderWidget("WeekShape").texts).toContain("20.4%");
});

describe.each([
    ["DaysRun", "monthEndMs"],
    ["WeekShape", "weekEndMs"],
])("%s", (widgetName, periodEndField) => {
    test("links to Balance", async () => {
        await host.widgetBridge.publishSnapshot(SNAPSHOT);
        expect(host.renderWidget(widgetName).url).toBe("mostlyeasy://balance");
    });

    test.each([
        ["light", "#F9FAFB"],
        ["dark", "#121214"],
    ])("has a %s background", async (colorScheme, expectedColor) => {
        await host.widgetBridge.publishSnapshot(SNAPSHOT);
        expect(host.renderWidget(widgetName, { colorScheme }).backgroundColor).toBe(expectedColor);
    });

    test("expires just after 48 hours", async () => {
        await host.widgetBridge.publishSnapshot(SNAPSHOT);
        expect(await renderTextsAt(NOW_MS + 48 * HOUR_MS, widgetName)).not.toEqual(UPDATE_PROMPT);
        expect(await renderTextsAt(NOW_MS + 48 * HOUR_MS + 1, widgetName)).toEqual(UPDATE_PROMPT);
    });

    test(`expires at ${periodEndField}`, async () => {
        await host.widgetBridge.publishSnapshot({
            ...SNAPSHOT,
            [periodEndField]: NOW_MS + HOUR_MS,
        });
        expect(await renderTextsAt(NOW_MS + HOUR_MS, widgetName)).toEqual(UPDATE_PROMPT);
    });

    test("prompts for an update before the first snapshot", async () => {
        expect(await renderTextsAt(NOW_MS, widgetName)).toEqual(UPDATE_PROMPT);
    });

    test("prompts for an update after the snapshot is cleared", async () => {
        await host.widgetBridge.publishSnapshot(SNAPSHOT);
        await host.widgetBridge.clearSnapshot();
        expect(host.renderWidget(widgetName).texts).toEqual(UPDATE_PROMPT);
    });
});

// Writes the README's screenshots.
import { expect, test } from "@playwright/test";

import { completeOnboarding, openNewestRun, openTab } from "@/e2e/userActions";

async function openZoneEstimate(page) {
    await page.getByText("Change", { exact: true }).click();
    await page.getByLabel(/^Age/).fill("35");
    await page.getByText("Resting heart rate").click();
}

const SCREENSHOTS = [
    { name: "balance", colorScheme: "light", expectedText: "On target so far" },
    { name: "run", colorScheme: "dark", openScreen: openNewestRun, expectedText: "Peak" },
    {
        name: "my-zones",
        colorScheme: "light",
        openScreen: openZoneEstimate,
        expectedText: "With these zones",
    },
    {
        name: "volume",
        colorScheme: "dark",
        openScreen: (page) => openTab(page, "Volume"),
        expectedText: "Minutes per week",
    },
];

for (const { name, colorScheme, openScreen, expectedText } of SCREENSHOTS) {
    test(name, async ({ page }) => {
        await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
        await completeOnboarding(page);
        await openScreen?.(page);
        await expect(page.getByText(expectedText).first()).toBeVisible();
        await page.screenshot({ path: `docs/images/${name}.png` });
    });
}

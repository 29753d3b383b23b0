// Writes the README's screenshots.
import { expect, test } from "@playwright/test";

import { completeOnboarding, openTab } from "@/e2e/userActions";

const SCREENSHOTS = [
    { tabName: "Balance", colorScheme: "light", expectedText: "Low intensity" },
    { tabName: "Balance", colorScheme: "dark", expectedText: "Low intensity" },
    { tabName: "Volume", colorScheme: "light", expectedText: "Minutes per week" },
    { tabName: "Calendar", colorScheme: "dark", expectedText: "January 2027" },
];

for (const { tabName, colorScheme, expectedText } of SCREENSHOTS) {
    test(`${tabName}, ${colorScheme}`, async ({ page }) => {
        await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
        await completeOnboarding(page);
        await openTab(page, tabName);
        await expect(page.getByText(expectedText).first()).toBeVisible();
        await page.screenshot({ path: `docs/images/${tabName.toLowerCase()}-${colorScheme}.png` });
    });
}

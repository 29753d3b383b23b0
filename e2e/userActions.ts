import { expect } from "@playwright/test";

// A Sunday evening, so that the generated history fills the current week.
const CURRENT_TIME = "2027-01-24T20:00:00+01:00";

/** Opens the preview, connects, and waits for the end of the import. */
export async function completeOnboarding(page) {
    await page.clock.setSystemTime(CURRENT_TIME);
    await page.goto("/");
    await page.getByRole("button", { name: "Connect health data" }).click();
    await openTab(page, "Settings");
    await expect(page.getByText(/^Last synced/)).toBeVisible();
    await openTab(page, "Balance");
}

export async function openNewestRun(page) {
    await page.getByRole("button", { name: /runs? · .*›/ }).click();
    await page
        .getByRole("button", { name: /^\w{3}\s\d+\sJan.*km/ })
        .first()
        .click();
}

export function openTab(page, name) {
    return page.getByRole("tab", { name }).click();
}

import { expect, test } from "@playwright/test";

import { completeOnboarding, openTab } from "@/e2e/userActions";

async function openNewestRun(page) {
    await openTab(page, "Balance");
    await page.getByRole("button", { name: /so far/ }).click();
    await page
        .getByRole("button", { name: /^\w{3} \d+ Jan.* km/ })
        .first()
        .click();
}

test("a new user's exclusion survives a reload, with no console error", async ({ page }) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    const exclusionSwitch = page.getByRole("switch", { name: "Exclude from analysis" });

    await completeOnboarding(page);
    await expect(page.getByLabel(/^Verdict: /)).toBeVisible();
    await openTab(page, "Volume");
    await expect(page.getByText("Minutes per week")).toBeVisible();
    await openTab(page, "Calendar");
    await expect(page.getByText("January 2027")).toBeVisible();

    await openNewestRun(page);
    await expect(exclusionSwitch).not.toBeChecked();
    await exclusionSwitch.check();
    await page.reload();
    await openNewestRun(page);

    await expect(exclusionSwitch).toBeChecked();
    expect(errors).toEqual([]);
});

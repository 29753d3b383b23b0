import { expect, test } from "@playwright/test";

import { completeOnboarding, openNewestRun, openTab } from "@/e2e/userActions";

let errors;

test.beforeEach(async ({ page }) => {
    errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    await completeOnboarding(page);
});

test.afterEach(() => expect(errors).toEqual([]));

test("a new user gets a pyramid", async ({ page }) => {
    await expect(page.getByLabel("Verdict: Pyramidal, matches your target")).toBeVisible();
});

test("Volume names the weeks in view after a scroll", async ({ page }) => {
    await openTab(page, "Volume");
    await page.getByTestId("volume-bars").evaluate((list) => (list.scrollLeft = list.clientWidth));
    await expect(page.getByText("10 Aug – 1 Nov 2026")).toBeVisible();
});

test("an exclusion survives a reload", async ({ page }) => {
    await openNewestRun(page);
    await page.getByRole("switch", { name: "Exclude from analysis" }).check();
    await page.reload();
    await openTab(page, "Calendar");
    await expect(page.getByLabel(/^Today, .*Excluded$/)).toBeVisible();
});

test("Period Detail keeps its scroll position on the return from a run", async ({ page }) => {
    await page.getByRole("radio", { name: "Year" }).click();
    await page.getByLabel("Previous year").click();
    await page.getByRole("button", { name: /^2026.*runs/ }).click();
    await page.mouse.wheel(0, 1500);
    const row = page.getByRole("button", { name: /^Sun\s22\sNov/ });
    await row.hover();
    const { y } = await row.boundingBox();

    await row.click();
    await page.getByLabel(/back/i).filter({ visible: true }).click();

    await expect.poll(async () => (await row.boundingBox())?.y).toBe(y);
});

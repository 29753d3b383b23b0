import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/findChromium";

const PORT = 8097;

export default defineConfig({
    testDir: "e2e",
    outputDir: "build/e2e",
    // The first page load includes a cold Metro build.
    timeout: 240_000,
    expect: { timeout: 30_000 },
    projects: [
        { name: "smoke", testMatch: "smoke.test.ts" },
        { name: "screenshots", testMatch: "screenshots.test.ts" },
    ],
    use: {
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: 2,
        locale: "en-GB",
        timezoneId: "Europe/Berlin",
        launchOptions: { executablePath: findChromium() },
    },
    webServer: {
        command: `npm run dev -- --port ${PORT}`,
        port: PORT,
        env: { EXPO_PUBLIC_SCENARIO: "training" },
        timeout: 120_000,
    },
});

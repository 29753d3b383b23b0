// Tests that need another time zone set it through tests/support/timeZoneEnvironment.js.
process.env.TZ = "Europe/Berlin";

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };
const ENVIRONMENT_SETUP = "<rootDir>/tests/support/setupEnvironment.ts";
const RENDERING_SETUP = "<rootDir>/tests/support/setupRendering.ts";

const PLATFORM_DIRECTORIES = ["<rootDir>/tests/acceptance", "<rootDir>/src/widgets"];
const UI_DIRECTORIES = [...PLATFORM_DIRECTORIES, "<rootDir>/src/features", "<rootDir>/src/hooks"];

module.exports = {
    projects: [
        {
            displayName: "Logic",
            roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/tests"],
            testPathIgnorePatterns: UI_DIRECTORIES,
            setupFilesAfterEnv: [ENVIRONMENT_SETUP],
            moduleNameMapper,
        },
        {
            preset: "jest-expo/ios",
            roots: UI_DIRECTORIES,
            setupFilesAfterEnv: [ENVIRONMENT_SETUP, RENDERING_SETUP],
            moduleNameMapper,
        },
        {
            preset: "jest-expo/android",
            roots: PLATFORM_DIRECTORIES,
            setupFilesAfterEnv: [ENVIRONMENT_SETUP, RENDERING_SETUP],
            moduleNameMapper,
        },
    ],
    maxWorkers: "100%",
    // The first render in a worker includes the transformation of lazily loaded modules.
    testTimeout: 60_000,
};

// Tests that need another time zone set it through tests/support/timeZoneEnvironment.js.
process.env.TZ = "Europe/Berlin";

const SHARED_OPTIONS = {
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/tests"],
};

// The platform presets replace `fetch`, so a test that needs a real socket runs without them.
const NODE_TEST_PATTERN = "\\.node\\.test\\.ts$";

function createPlatformProject(platform) {
    return {
        ...SHARED_OPTIONS,
        preset: `jest-expo/${platform}`,
        setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
        testPathIgnorePatterns: [NODE_TEST_PATTERN],
    };
}

module.exports = {
    projects: [
        createPlatformProject("ios"),
        createPlatformProject("android"),
        { ...SHARED_OPTIONS, displayName: "Node", testRegex: NODE_TEST_PATTERN },
    ],
    // The first render in a worker includes the transformation of lazily loaded modules.
    testTimeout: 60_000,
};

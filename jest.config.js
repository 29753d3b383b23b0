// Tests that need another time zone set it through tests/support/timeZoneEnvironment.js.
process.env.TZ = "Europe/Berlin";

function createProject(platform) {
    return {
        preset: `jest-expo/${platform}`,
        moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
        roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/tests"],
        setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
    };
}

module.exports = {
    projects: [createProject("ios"), createProject("android")],
    // The first render in a worker includes the transformation of lazily loaded modules.
    testTimeout: 60_000,
};

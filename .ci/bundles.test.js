// Checks the output of `expo export`.
const assert = require("node:assert/strict");
const { readFileSync, statSync } = require("node:fs");
const { describe, test } = require("node:test");

const EXPORT_DIRECTORY = "build/export";

function readJson(filePath) {
    return JSON.parse(readFileSync(filePath, "utf8"));
}

for (const platform of ["ios", "android"]) {
    describe(`the ${platform} production bundle`, () => {
        const { fileMetadata } = readJson(`${EXPORT_DIRECTORY}/metadata.json`);
        const bundlePath = `${EXPORT_DIRECTORY}/${fileMetadata[platform].bundle}`;
        const { sources } = readJson(`${bundlePath}.map`);

        test("contains the real dependencies", () => {
            assert.ok(sources.includes(`/src/platform/createDependencies.${platform}.ts`));
        });

        test("contains nothing from dev/", () => {
            const devSources = sources.filter((source) => source.startsWith("/dev/"));
            assert.deepEqual(devSources, []);
        });

        test("is at most 4 MB", () => {
            const { size } = statSync(bundlePath);
            assert.ok(size <= 4_000_000, `${bundlePath} is ${size} bytes`);
        });
    });
}

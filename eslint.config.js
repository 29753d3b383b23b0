const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.*", "tests/**", "e2e/**"];
const ANY_PACKAGE = [".*"];

/**
 * Restricts the imports of `files` to `directories` under src/ and, at run time, to `packages`.
 * Both are lists of regular expressions. A later call overrides an earlier one for the same file.
 */
function restrictImports(files, directories, packages) {
    const patterns = [
        { regex: "^\\.", message: "Use an @/ import path." },
        {
            regex: `^@/(?!src/(${directories.join("|")}))`,
            message: `${files} may import only from src/: ${directories.join(", ")}.`,
        },
        {
            regex: `^(?!@/|\\.|(${packages.join("|")})(/|$))`,
            allowTypeImports: true,
            message: `${files} may load only these packages: ${packages.join(", ") || "none"}.`,
        },
    ];
    return {
        files: [files],
        ignores: TEST_FILES,
        rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
    };
}

const FEATURES = [
    "balance",
    "calendar",
    "components",
    "guide",
    "launch",
    "myZones",
    "onboarding",
    "periodDetail",
    "runDetail",
    "settings",
    "volume",
];

module.exports = defineConfig([
    globalIgnores(["build", "ios", "android", "**/.expo"]),
    expoConfig,
    {
        settings: {
            "import/internal-regex": "^@/",
            "import/resolver": {
                typescript: { extensions: [".ts", ".tsx", ".d.ts", ".js", ".json", ".ios.ts"] },
            },
        },
    },
    { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
    {
        files: ["**/*.ts", "**/*.tsx"],
        ignores: TEST_FILES,
        languageOptions: { parserOptions: { project: "./tsconfig.json" } },
        rules: {
            "@typescript-eslint/consistent-type-imports": "error",
            "@typescript-eslint/explicit-function-return-type": [
                "error",
                { allowExpressions: true },
            ],
            "@typescript-eslint/no-explicit-any": "error",
            "@typescript-eslint/no-floating-promises": "error",
            "no-restricted-properties": [
                "error",
                { property: "toSorted", message: "Hermes does not implement it." },
            ],
        },
    },
    {
        rules: {
            "import/order": [
                "error",
                {
                    groups: [
                        ["builtin", "external"],
                        ["internal", "parent", "sibling"],
                    ],
                    alphabetize: { order: "asc", caseInsensitive: true },
                    "newlines-between": "always",
                },
            ],
        },
    },
    restrictImports("index.ts", ["App", "platform/"], ANY_PACKAGE),
    restrictImports("src/**", ["types/"], []),
    restrictImports("src/utils/**", ["utils/", "types/"], ["date-fns", "fast-deep-equal"]),
    restrictImports("src/theme/**", ["theme/", "types/"], ANY_PACKAGE),
    restrictImports(
        "src/services/**",
        ["services/(?!.*\\.bridge)", "utils/", "types/"],
        ["@date-fns/tz", "date-fns", "fast-deep-equal", "p-timeout", "zod"],
    ),
    restrictImports("src/services/**/*.bridge.ts", ["services/", "utils/", "types/"], ANY_PACKAGE),
    restrictImports(
        "src/store/**",
        ["store/", "services/(?!.*\\.bridge)", "utils/", "types/"],
        ["date-fns", "memoize-one", "p-limit", "zustand"],
    ),
    restrictImports(
        "src/{providers,hooks}/**",
        ["store/", "providers/", "hooks/", "utils/", "types/"],
        ANY_PACKAGE,
    ),
    ...FEATURES.map((feature) =>
        restrictImports(
            `src/features/${feature}/**`,
            [
                `features/${feature}/`,
                "features/components/",
                "hooks/",
                "theme/",
                "utils/",
                "types/",
            ],
            ANY_PACKAGE,
        ),
    ),
    restrictImports(
        "src/{App.tsx,navigation/**}",
        ["navigation/", "features/", "hooks/", "providers/", "theme/", "types/"],
        ANY_PACKAGE,
    ),
    restrictImports("src/widgets/**", ["widgets/", "theme/", "utils/", "types/"], ANY_PACKAGE),
    restrictImports(
        "src/platform/**",
        ["platform/", "services/", "widgets/", "types/"],
        ANY_PACKAGE,
    ),
]);

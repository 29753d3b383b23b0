// Checks the output of `expo prebuild`.
const { IOSConfig } = require("expo/config-plugins");
const assert = require("node:assert/strict");
const { existsSync, readFileSync } = require("node:fs");
const { describe, test } = require("node:test");

function readText(filePath) {
    return readFileSync(filePath, "utf8");
}

function listCaptures(text, pattern) {
    return [...text.matchAll(pattern)].map(([, capture]) => capture).sort();
}

describe("the Android project", () => {
    const manifest = readText("android/app/src/main/AndroidManifest.xml");

    test("requests exactly four health permissions, all for reading", () => {
        assert.deepEqual(listCaptures(manifest, /android\.permission\.health\.(\w+)/g), [
            "READ_DISTANCE",
            "READ_EXERCISE",
            "READ_HEALTH_DATA_HISTORY",
            "READ_HEART_RATE",
        ]);
    });

    for (const action of ["ACTION_SHOW_PERMISSIONS_RATIONALE", "VIEW_PERMISSION_USAGE"]) {
        test(`receives the ${action} intent`, () => {
            assert.match(manifest, new RegExp(`<action android:name="[\\w.]+${action}"`));
        });
    }

    test("converts the rationale intent before React Native reads it", () => {
        const activity = readText("android/app/src/main/java/app/mostlyeasy/MainActivity.kt");
        assert.deepEqual(
            listCaptures(activity, /convertRationaleIntent\(intent\)[^{}]+super\.(\w+)/g),
            ["onCreate", "onNewIntent"],
        );
    });

    test("has a receiver for each widget", () => {
        assert.deepEqual(listCaptures(manifest, /<receiver android:name="\.widget\.(\w+)"/g), [
            "DaysRun",
            "WeekShape",
        ]);
    });

    for (const resourceName of ["daysrun", "weekshape"]) {
        const provider = readText(
            `android/app/src/main/res/xml/widgetprovider_${resourceName}.xml`,
        );

        test(`lets the ${resourceName} widget resize`, () => {
            assert.match(provider, /android:resizeMode="horizontal\|vertical"/);
        });

        test(`has a gallery preview of the ${resourceName} widget`, () => {
            const [imageName] = listCaptures(provider, /android:previewImage="@drawable\/(\w+)"/g);
            assert.ok(existsSync(`android/app/src/main/res/drawable/${imageName}.png`));
        });
    }

    test("builds the widget library with the patch that randomizes its image names", () => {
        const source = readText(
            "node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java",
        );
        assert.match(source, /String fileName = .*UUID\.randomUUID\(\)/);
    });

    test("disables right-to-left layout", () => {
        assert.match(manifest, /android:supportsRtl="false"/);
    });

    test("disables cloud backup", () => {
        assert.match(manifest, /android:allowBackup="false"/);
    });

    test("disables device transfer", () => {
        assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
        assert.match(
            readText("android/app/src/main/res/xml/data_extraction_rules.xml"),
            /<device-transfer>.*<exclude domain="database"/,
        );
    });

    test("raises the storage limit to 128 MB", () => {
        assert.match(readText("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=128$/m);
    });
});

describe("the iOS project", () => {
    const infoPlist = readText("ios/MostlyEasy/Info.plist");
    const entitlements = readText("ios/MostlyEasy/MostlyEasy.entitlements");

    test("has the HealthKit and App Group entitlements and no other", () => {
        assert.deepEqual(listCaptures(entitlements, /<key>(.+)<\/key>/g), [
            "com.apple.developer.healthkit",
            "com.apple.security.application-groups",
        ]);
    });

    test("has both HealthKit usage descriptions", () => {
        assert.deepEqual(listCaptures(infoPlist, /NSHealth(\w+)UsageDescription/g), [
            "Share",
            "Update",
        ]);
    });

    test("supports scenes", () => {
        assert.match(infoPlist, /UIApplicationSceneManifest/);
    });

    for (const target of ["MostlyEasy", "ExpoWidgetsTarget"]) {
        const project = IOSConfig.XcodeUtils.getPbxproj(process.cwd());
        const [, { buildPhases, buildConfigurationList }] = IOSConfig.Target.findNativeTargetByName(
            project,
            target,
        );

        test(`builds ${target} for iOS 18`, () => {
            const versions = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
                project,
                buildConfigurationList,
            ).map(([, { buildSettings }]) =>
                IOSConfig.XcodeUtils.unquote(buildSettings.IPHONEOS_DEPLOYMENT_TARGET),
            );
            assert.deepEqual(versions, ["18.0", "18.0"]);
        });

        test(`declares the App Group preferences in the privacy manifest of ${target}`, () => {
            assert.match(
                readText(`ios/${target}/PrivacyInfo.xcprivacy`),
                /<string>1C8F\.1<\/string>/,
            );
        });

        test(`bundles the privacy manifest of ${target}`, () => {
            const { PBXResourcesBuildPhase, PBXBuildFile, PBXFileReference } =
                project.hash.project.objects;
            const resourcePaths = buildPhases
                .flatMap(({ value }) => PBXResourcesBuildPhase[value]?.files ?? [])
                .map(({ value }) =>
                    IOSConfig.XcodeUtils.unquote(
                        PBXFileReference[PBXBuildFile[value].fileRef].path,
                    ),
                );
            assert.ok(
                resourcePaths.includes(`${target}/PrivacyInfo.xcprivacy`),
                `Resources: ${resourcePaths}`,
            );
        });

        test(`adds ${target} to the App Group`, () => {
            assert.match(
                readText(`ios/${target}/${target}.entitlements`),
                /group\.app\.mostlyeasy/,
            );
        });
    }

    for (const widgetName of ["DaysRun", "WeekShape"]) {
        test(`has the ${widgetName} widget in its extension`, () => {
            const source = readText(`ios/ExpoWidgetsTarget/${widgetName}.swift`);
            assert.match(source, new RegExp(`struct ${widgetName}: Widget`));
        });
    }
});

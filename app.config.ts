import type { ExpoConfig } from "expo/config";
import type { WithAndroidWidgetsParams } from "react-native-android-widget";

const APPLICATION_ID = "app.mostlyeasy";
const ICON_BACKGROUND_COLOR = "#111827";

const DAYS_RUN_WIDGET = { name: "DaysRun", description: "The days you have run this month." };
const DAYS_RUN_LABEL = "Days run";
const WEEK_SHAPE_WIDGET = { name: "WeekShape", description: "This week’s pyramid and verdict." };
const WEEK_SHAPE_LABEL = "This week’s shape";

// The shortest period that Android allows. The task handler checks the snapshot's expiry.
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const androidWidgets: WithAndroidWidgetsParams = {
    widgets: [
        {
            ...DAYS_RUN_WIDGET,
            label: DAYS_RUN_LABEL,
            previewImage: "./assets/days-run-preview.png",
            resizeMode: "horizontal|vertical",
            minWidth: "120dp",
            minHeight: "120dp",
            targetCellWidth: 2,
            targetCellHeight: 2,
            updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
        },
        {
            ...WEEK_SHAPE_WIDGET,
            label: WEEK_SHAPE_LABEL,
            previewImage: "./assets/week-shape-preview.png",
            resizeMode: "horizontal|vertical",
            minWidth: "250dp",
            minHeight: "120dp",
            targetCellWidth: 4,
            targetCellHeight: 2,
            updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
        },
    ],
};

const iosWidgets = {
    bundleIdentifier: `${APPLICATION_ID}.widgets`,
    groupIdentifier: `group.${APPLICATION_ID}`,
    widgets: [
        { ...DAYS_RUN_WIDGET, displayName: DAYS_RUN_LABEL, supportedFamilies: ["systemSmall"] },
        {
            ...WEEK_SHAPE_WIDGET,
            displayName: WEEK_SHAPE_LABEL,
            supportedFamilies: ["systemMedium"],
        },
    ],
};

// `pod install` adds the APIs that React Native and the libraries use.
const privacyManifests = {
    NSPrivacyTracking: false,
    NSPrivacyAccessedAPITypes: [
        {
            NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
            // The widget timeline is in the App Group's preferences.
            NSPrivacyAccessedAPITypeReasons: ["1C8F.1"],
        },
    ],
    NSPrivacyCollectedDataTypes: ["CrashData", "PerformanceData"].map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
    })),
};

const config: ExpoConfig = {
    name: "Mostly Easy",
    slug: "mostly-easy",
    scheme: "mostlyeasy",
    version: "1.1.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    ios: {
        bundleIdentifier: APPLICATION_ID,
        // Built with Xcode 27, react-native-nitro-modules 0.35 aborts at launch below iOS 18.
        deploymentTarget: "18.0",
        supportsTablet: false,
        privacyManifests,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APPLICATION_ID,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: "./assets/adaptive-icon.png",
            monochromeImage: "./assets/monochrome-icon.png",
            backgroundColor: ICON_BACKGROUND_COLOR,
        },
        permissions: [
            "android.permission.health.READ_EXERCISE",
            "android.permission.health.READ_HEART_RATE",
            "android.permission.health.READ_DISTANCE",
            "android.permission.health.READ_HEALTH_DATA_HISTORY",
        ],
        blockedPermissions: [
            "android.permission.READ_EXTERNAL_STORAGE",
            "android.permission.WRITE_EXTERNAL_STORAGE",
            "android.permission.SYSTEM_ALERT_WINDOW",
            "android.permission.VIBRATE",
        ],
    },
    plugins: [
        [
            "expo-build-properties",
            { ios: { enableSceneSupport: true }, android: { minSdkVersion: 26 } },
        ],
        [
            "expo-splash-screen",
            {
                image: "./assets/adaptive-icon.png",
                imageWidth: 240,
                backgroundColor: "#FFFFFF",
                dark: { image: "./assets/adaptive-icon.png", backgroundColor: "#0A0A0B" },
            },
        ],
        [
            "@kingstinct/react-native-healthkit",
            {
                background: false,
                NSHealthShareUsageDescription:
                    "Mostly Easy reads your runs and heart rate to show your time in each zone. The data stays on this phone.",
                // App Store validation requires this key even in a read-only app.
                NSHealthUpdateUsageDescription: "Mostly Easy never writes to Health.",
            },
        ],
        "react-native-health-connect",
        "./plugins/withPrivacyDeepLink",
        "./plugins/withoutDataExtraction",
        ["./plugins/withStorageLimit", { sizeMb: 128 }],
        "./plugins/withoutRtlLayout",
        "./plugins/withoutPushEntitlement",
        "./plugins/withWidgetPrivacyManifest",
        ["expo-widgets", iosWidgets],
        ["react-native-android-widget", androidWidgets],
    ],
};

export default config;

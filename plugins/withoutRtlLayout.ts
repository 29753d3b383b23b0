import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

/** The app is English only, so a right-to-left system language must not mirror it. */
const withoutRtlLayout: ConfigPlugin = (config) =>
    withAndroidManifest(config, (manifestConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            manifestConfig.modResults,
        );
        application.$["android:supportsRtl"] = "false";
        return manifestConfig;
    });

export default withoutRtlLayout;

import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/** Raises the AsyncStorage database limit on Android from its default of 6 MB. */
const withStorageLimit: ConfigPlugin<{ sizeMb: number }> = (config, { sizeMb }) =>
    withGradleProperties(config, (gradleConfig) => {
        gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradleConfig.modResults,
            "AsyncStorage_db_size_in_MB",
            String(sizeMb),
        );
        return gradleConfig;
    });

export default withStorageLimit;

import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withDangerousMod,
} from "expo/config-plugins";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
    .map((domain) => `<exclude domain="${domain}" path="." />`)
    .join("");

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

const withRulesFile: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        "android",
        async (modConfig) => {
            const directory = path.join(
                modConfig.modRequest.platformProjectRoot,
                "app/src/main/res/xml",
            );
            await mkdir(directory, { recursive: true });
            await writeFile(path.join(directory, "data_extraction_rules.xml"), RULES_XML);
            return modConfig;
        },
    ]);

/** From Android 12, `allowBackup: false` does not stop a device-to-device transfer. */
const withoutDataExtraction: ConfigPlugin = (config) =>
    withAndroidManifest(withRulesFile(config), (manifestConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
            manifestConfig.modResults,
        );
        application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
        return manifestConfig;
    });

export default withoutDataExtraction;

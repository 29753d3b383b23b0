import { type ConfigPlugin, IOSConfig, withXcodeProject } from "expo/config-plugins";
import { copyFile } from "node:fs/promises";
import path from "node:path";

const TARGET_NAME = "ExpoWidgetsTarget";
const GROUP_NAME = "WidgetResources";
const SOURCE_PATH = "plugins/WidgetPrivacyInfo.xcprivacy";
const MANIFEST_PATH = `${TARGET_NAME}/PrivacyInfo.xcprivacy`;

/** Prebuild writes a manifest for the app only. Mods run in reverse, so list this before expo-widgets. */
const withWidgetPrivacyManifest: ConfigPlugin = (config) =>
    withXcodeProject(config, async (projectConfig) => {
        const { projectRoot, platformProjectRoot } = projectConfig.modRequest;
        await copyFile(
            path.join(projectRoot, SOURCE_PATH),
            path.join(platformProjectRoot, MANIFEST_PATH),
        );

        const project = projectConfig.modResults;
        if (!project.hasFile(MANIFEST_PATH)) {
            const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
            project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
            IOSConfig.XcodeUtils.ensureGroupRecursively(project, GROUP_NAME);
            IOSConfig.XcodeUtils.addResourceFileToGroup({
                project,
                targetUuid,
                filepath: MANIFEST_PATH,
                groupName: GROUP_NAME,
                isBuildFile: true,
            });
        }
        return projectConfig;
    });

export default withWidgetPrivacyManifest;

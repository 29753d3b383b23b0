import { type ConfigPlugin, withMainActivity } from "expo/config-plugins";

const CLASS_DECLARATION = "class MainActivity : ReactActivity() {";
const SUPER_ON_CREATE = "super.onCreate(null)";

const KOTLIN_MEMBERS = `
  private fun convertRationaleIntent(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("mostlyeasy://privacy")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    convertRationaleIntent(intent)
    super.onNewIntent(intent)
  }
`;

function replaceRequired(source: string, search: string, replacement: string): string {
    if (!source.includes(search)) throw new Error(`MainActivity.kt does not contain "${search}"`);
    return source.replace(search, replacement);
}

/** React Native passes only ACTION_VIEW intents to JavaScript, so the rationale intent becomes one. */
const withPrivacyDeepLink: ConfigPlugin = (config) =>
    withMainActivity(config, (activityConfig) => {
        let source = activityConfig.modResults.contents;
        if (source.includes(KOTLIN_MEMBERS)) return activityConfig;

        source = replaceRequired(source, CLASS_DECLARATION, CLASS_DECLARATION + KOTLIN_MEMBERS);
        source = replaceRequired(
            source,
            SUPER_ON_CREATE,
            `convertRationaleIntent(intent)\n    ${SUPER_ON_CREATE}`,
        );
        activityConfig.modResults.contents = source;
        return activityConfig;
    });

export default withPrivacyDeepLink;

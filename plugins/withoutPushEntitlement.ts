import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

/** expo-widgets always adds the entitlement. Mods run in reverse, so list this plugin before it. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
    withEntitlementsPlist(config, (entitlementsConfig) => {
        delete entitlementsConfig.modResults["aps-environment"];
        return entitlementsConfig;
    });

export default withoutPushEntitlement;

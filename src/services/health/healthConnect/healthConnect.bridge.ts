import { openURL } from "expo-linking";
import { type Permission, PermissionsAndroid } from "react-native";
import * as HealthConnect from "react-native-health-connect";

import type { HealthConnectClient } from "@/src/services/health/healthConnect/healthConnect.types";

const STORE_LISTING_URL =
    "https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata";

// The library never reports this permission. React Native checks any name, but does not type this one.
const HISTORY_PERMISSION = "android.permission.health.READ_HEALTH_DATA_HISTORY" as Permission;

export const healthConnectClient: HealthConnectClient = {
    ...HealthConnect,
    hasHistoryPermission: () => PermissionsAndroid.check(HISTORY_PERMISSION),
};

/** Without a usable Health Connect, its settings activity does not exist and starting it throws. */
export async function openHealthConnect(): Promise<void> {
    const status = await HealthConnect.getSdkStatus();
    if (status === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) {
        HealthConnect.openHealthConnectSettings();
    } else {
        await openURL(STORE_LISTING_URL);
    }
}

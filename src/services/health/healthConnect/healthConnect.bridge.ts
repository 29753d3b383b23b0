import { openURL } from "expo-linking";
import * as HealthConnect from "react-native-health-connect";

import type { HealthConnectClient } from "@/src/services/health/healthConnect/healthConnect.types";

const STORE_LISTING_URL =
    "https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata";

export const healthConnectClient: HealthConnectClient = HealthConnect;

/** Without a usable Health Connect, its settings activity does not exist and starting it throws. */
export async function openHealthConnect(): Promise<void> {
    const status = await HealthConnect.getSdkStatus();
    if (status === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) {
        HealthConnect.openHealthConnectSettings();
    } else {
        await openURL(STORE_LISTING_URL);
    }
}

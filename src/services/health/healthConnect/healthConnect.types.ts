import type * as HealthConnect from "react-native-health-connect";

export type HealthConnectClient = Pick<
    typeof HealthConnect,
    "getSdkStatus" | "initialize" | "requestPermission" | "getGrantedPermissions" | "readRecords"
> & {
    aggregateRecord: typeof HealthConnect.aggregateRecord<"Distance">;
    /** Always false before Android 14, where the permission can still be held. */
    hasHistoryPermission(): Promise<boolean>;
};

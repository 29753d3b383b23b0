import type * as HealthConnect from "react-native-health-connect";

export type HealthConnectClient = Pick<
    typeof HealthConnect,
    "getSdkStatus" | "initialize" | "requestPermission" | "getGrantedPermissions" | "readRecords"
> & { aggregateRecord: typeof HealthConnect.aggregateRecord<"Distance"> };

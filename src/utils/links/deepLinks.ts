/** Opened by the widgets. */
export const BALANCE_URL = "mostlyeasy://balance";

/** Opened by Health Connect, through plugins/withPrivacyDeepLink.ts. */
export const PRIVACY_URL = "mostlyeasy://privacy";

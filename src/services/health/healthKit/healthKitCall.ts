import type { HealthKitClient } from "@/src/services/health/healthKit/healthKit.types";
import { applyTimeout } from "@/src/services/health/nativeCall";
import { SyncError } from "@/src/services/sync/syncError";

// HKError.errorDatabaseInaccessible. The library and the local module put it in the message.
const DATABASE_INACCESSIBLE_PATTERN = /com\.apple\.healthkit Code=6\b/;
const RETRY_DELAY_MS = 1000;

/** Applies the timeout. Retries once while the database is inaccessible, as it is just after an unlock. */
export async function callHealthKit<Result>(
    client: HealthKitClient,
    startCall: () => Promise<Result>,
    remainingRetryCount = 1,
): Promise<Result> {
    try {
        return await applyTimeout(startCall());
    } catch (error) {
        const isUnlocked = await applyTimeout(client.isProtectedDataAvailableAsync());
        if (!isUnlocked) throw new SyncError("deviceLocked", error);
        if (!DATABASE_INACCESSIBLE_PATTERN.test(String(error))) throw error;
        if (remainingRetryCount === 0) throw new SyncError("deviceLocked", error);
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return callHealthKit(client, startCall, remainingRetryCount - 1);
}

import type { HealthKitClient } from "@/src/services/health/healthKit/healthKit.types";
import { SyncError } from "@/src/services/sync/syncError";

// HKError.errorDatabaseInaccessible. The library passes only the description to JavaScript.
const DATABASE_INACCESSIBLE_PATTERN = /com\.apple\.healthkit Code=6\b/;
const RETRY_DELAY_MS = 1000;

/** Retries once, because the database stays inaccessible for a moment after an unlock. */
export async function queryWithLockRetry<Result>(
    client: HealthKitClient,
    query: () => Promise<Result>,
    remainingRetryCount = 1,
): Promise<Result> {
    try {
        return await query();
    } catch (error) {
        if (!(await client.isProtectedDataAvailableAsync()))
            throw new SyncError("deviceLocked", error);
        if (!DATABASE_INACCESSIBLE_PATTERN.test(String(error))) throw error;
        if (remainingRetryCount === 0) throw new SyncError("deviceLocked", error);
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return queryWithLockRetry(client, query, remainingRetryCount - 1);
}

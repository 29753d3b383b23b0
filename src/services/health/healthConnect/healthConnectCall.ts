import { applyTimeout } from "@/src/services/health/nativeCall";
import { SyncError } from "@/src/services/sync/syncError";

/** Applies the timeout, and makes an exceeded quota stop the sync. */
export async function callHealthConnect<Result>(nativeCall: Promise<Result>): Promise<Result> {
    try {
        return await applyTimeout(nativeCall);
    } catch (error) {
        // A rate limit has no `code` of its own in this library version.
        throw /quota/i.test(String(error)) ? new SyncError("quotaExceeded", error) : error;
    }
}

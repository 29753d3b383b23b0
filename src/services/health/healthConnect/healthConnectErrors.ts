import { SyncError } from "@/src/services/sync/syncError";

export function isPermissionError(error: unknown): boolean {
    return error instanceof Error && "code" in error && error.code === "PERMISSION_ERROR";
}

/** A rate limit has no `code` of its own in this library version; only the message identifies it. */
export function rethrowReadError(error: unknown): never {
    throw /quota/i.test(String(error)) ? new SyncError("quotaExceeded", error) : error;
}

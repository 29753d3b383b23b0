import type { SyncFailure } from "@/src/types/sync.types";

/** Stops the whole sync. Any other error from the read of one run affects only that run. */
export class SyncError extends Error {
    readonly outcome: SyncFailure | "noAccess" | "cancelled";

    constructor(outcome: SyncError["outcome"], cause?: unknown) {
        super(cause instanceof Error ? cause.message : `Sync stopped with outcome "${outcome}"`, {
            cause,
        });
        this.name = "SyncError";
        this.outcome = outcome;
    }
}

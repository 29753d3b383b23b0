import type { SyncOutcome } from "@/src/types/sync.types";

/** Stops the whole sync. Any other error from the read of one run affects only that run. */
export class SyncError extends Error {
    readonly outcome: Exclude<SyncOutcome, "success">;

    constructor(outcome: SyncError["outcome"], cause?: unknown) {
        super(`Sync stopped with outcome "${outcome}"`, { cause });
        this.outcome = outcome;
    }
}

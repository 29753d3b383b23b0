import type { HealthAccessStatus } from "@/src/types/health.types";

/** The stored state of synchronization. */
export type SyncRecord = {
    healthAccess: HealthAccessStatus;
    /** The history limit at the last check of granted access. `null` means no limit. */
    readableSinceMs: number | null;
    /** Start time of the last sync that succeeded. */
    lastSyncAtMs: number | null;
    /** Start time of the last sync that listed and stored the recent workouts. */
    lastListingAtMs: number | null;
    /** Each re-import increments it. A run of another generation is read again. */
    importGeneration: number;
    isReimportPending: boolean;
};

export type SyncFailure = "readFailed" | "quotaExceeded" | "deviceLocked" | "storageFailed";

export type SyncOutcome = "success" | "noAccess" | SyncFailure;

export type SyncProgress = { completedCount: number; totalCount: number };

import type { HealthAccessStatus } from "@/src/types/health.types";

/** The stored state of synchronization. */
export type SyncRecord = {
    healthAccess: HealthAccessStatus;
    /** The history limit at the last check of access. `null` means no limit. */
    readableSinceMs: number | null;
    /** Start time of the last sync that succeeded. */
    lastSyncAtMs: number | null;
    /** Start time of the last sync that listed and stored the recent workouts. */
    lastListingAtMs: number | null;
    /** Each re-import increments it. A run of another generation is read again. */
    importGeneration: number;
    isReimportPending: boolean;
};

/** `runReadFailed` is a sync that reached its end without the data of some runs. */
export type SyncFailure =
    "readFailed" | "runReadFailed" | "quotaExceeded" | "deviceLocked" | "storageFailed";

export type SyncProgress = { completedCount: number; totalCount: number };

export type SyncStatus = {
    record: SyncRecord;
    isSyncing: boolean;
    progress: SyncProgress | null;
    /** The result of the last sync that was not cancelled. It stays during the next one. */
    failure: SyncFailure | null;
    errorMessage: string | null;
    canRequestAccess: boolean;
    /** The syncs that the runner asked for and no finished sync has served. */
    pendingRefreshCount: number;
    /** Set when a re-import finishes. */
    reimportedRunCount: number | null;
};

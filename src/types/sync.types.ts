export type SyncFailure = "read" | "quota" | "locked" | "storage";

export type SyncOutcome = "success" | "noAccess" | SyncFailure;

export type SyncProgress = { completedCount: number; totalCount: number };

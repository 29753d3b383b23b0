import type { HealthAccess, HealthSource } from "@/src/types/health.types";
import type { StoredRun } from "@/src/types/runs.types";
import type { SyncRecord, SyncProgress } from "@/src/types/sync.types";

/** `record` and `cachedRuns` are the values at the start of the sync. */
export type SyncContext = {
    healthSource: HealthSource;
    record: SyncRecord;
    cachedRuns: ReadonlyMap<string, StoredRun>;
    signal: AbortSignal;
    saveRuns(updates: StoredRun[]): Promise<void>;
    removeRuns(runIds: string[]): Promise<void>;
    onAccess(access: HealthAccess): void;
    onProgress(progress: SyncProgress): void;
};

import type { HealthAccess, HealthSource } from "@/src/types/health.types";
import type { Run, RunUpdate } from "@/src/types/runs.types";
import type { Settings } from "@/src/types/settings.types";
import type { SyncProgress } from "@/src/types/sync.types";

/** `settings` and `cachedRuns` are the values at the start of the sync. */
export type SyncContext = {
    healthSource: HealthSource;
    settings: Settings;
    cachedRuns: ReadonlyMap<string, Run>;
    signal: AbortSignal;
    saveRuns(updates: RunUpdate[]): Promise<void>;
    removeRuns(runIds: string[]): Promise<void>;
    onAccess(access: HealthAccess): void;
    onProgress(progress: SyncProgress): void;
};

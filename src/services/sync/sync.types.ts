import type { HealthAccess, HealthSource } from "@/src/types/health.types";
import type { StoredRun } from "@/src/types/runs.types";
import type { SyncProgress } from "@/src/types/sync.types";
import type { SyncInputs } from "@/src/utils/sync/syncDecisions";

/** What one sync reads and changes. After `signal` aborts, its writes of runs are dropped. */
export type SyncContext = SyncInputs & {
    healthSource: HealthSource;
    signal: AbortSignal;
    saveRuns(runs: StoredRun[]): Promise<void>;
    removeRuns(runIds: string[]): Promise<void>;
    saveAccess(access: HealthAccess): void;
    saveListingTime(): void;
    setProgress(progress: SyncProgress): void;
    reportError(error: unknown): void;
};

type SyncScheduler = {
    /** Starts a sync, or queues one more after the running one. Resolves when none is left. */
    requestSync(): Promise<void>;
    /** Aborts the running sync and drops the queued one. The next request does not wait for it. */
    cancelSync(): void;
};

/** `executeSync` must not reject. */
export function createSyncScheduler(
    executeSync: (signal: AbortSignal) => Promise<void>,
    setSyncing: (isSyncing: boolean) => void,
): SyncScheduler {
    let activeLoop: { controller: AbortController; completion: Promise<void> } | null = null;
    let isRequested = false;

    async function executeRequests(signal: AbortSignal): Promise<void> {
        setSyncing(true);
        while (isRequested) {
            isRequested = false;
            await executeSync(signal);
            if (signal.aborted) return;
        }
        activeLoop = null;
        setSyncing(false);
    }

    return {
        requestSync() {
            isRequested = true;
            if (!activeLoop) {
                const controller = new AbortController();
                activeLoop = { controller, completion: executeRequests(controller.signal) };
            }
            return activeLoop.completion;
        },
        cancelSync() {
            activeLoop?.controller.abort();
            activeLoop = null;
            setSyncing(false);
        },
    };
}

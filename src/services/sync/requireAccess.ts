import type { SyncContext } from "@/src/services/sync/sync.types";
import { SyncError } from "@/src/services/sync/syncError";
import type { HealthAccess } from "@/src/types/health.types";

export function requireActiveSync({ signal }: SyncContext): void {
    if (signal.aborted) throw new SyncError("cancelled");
}

/** Saves the current access, and stops the sync unless it is granted. */
export async function requireAccess(context: SyncContext): Promise<HealthAccess> {
    const access = await context.healthSource.getAccess();
    requireActiveSync(context);
    context.saveAccess(access);
    if (access.status !== "granted") throw new SyncError("noAccess");
    return access;
}

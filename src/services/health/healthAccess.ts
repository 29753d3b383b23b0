import type { HealthAccess, HealthAccessStatus } from "@/src/types/health.types";

export function buildAccess(
    status: HealthAccessStatus,
    overrides: Partial<HealthAccess> = {},
): HealthAccess {
    return {
        status,
        canRequestAccess: false,
        readableSinceMs: null,
        minQueryStartMs: 0,
        canQueryDistance: false,
        ...overrides,
    };
}

import { mapCrashEvent } from "@/src/services/diagnostics/crashEvent.mapper";
import type { Diagnostics, DiagnosticsReporter } from "@/src/types/diagnostics.types";

export function createDiagnosticsReporter(
    diagnostics: Diagnostics,
    isEnabled: () => boolean,
): DiagnosticsReporter {
    return {
        reportCrash(error) {
            if (isEnabled()) diagnostics.send(mapCrashEvent(error));
        },
        reportTiming(operation, durationMs) {
            if (isEnabled()) diagnostics.send({ type: "timing", operation, durationMs });
        },
    };
}

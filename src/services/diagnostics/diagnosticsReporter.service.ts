import isEqual from "fast-deep-equal";

import { sanitizeError } from "@/src/services/diagnostics/sanitizeError";
import type {
    Diagnostics,
    DiagnosticsReporter,
    SanitizedError,
} from "@/src/types/diagnostics.types";

export function createDiagnosticsReporter(
    diagnostics: Diagnostics,
    isEnabled: () => boolean,
): DiagnosticsReporter {
    let lastSentError: SanitizedError | null = null;
    return {
        reportCrash(error) {
            if (isEnabled()) diagnostics.send({ type: "crash", ...sanitizeError(error) });
        },
        reportError(error) {
            console.warn(error);
            const sanitizedError = sanitizeError(error);
            // One fault can fail the read of every run, and an event for each would reveal their count.
            if (!isEnabled() || isEqual(sanitizedError, lastSentError)) return;
            lastSentError = sanitizedError;
            diagnostics.send({ type: "error", ...sanitizedError });
        },
        reportTiming(operation, durationMs) {
            if (isEnabled()) diagnostics.send({ type: "timing", operation, durationMs });
        },
    };
}

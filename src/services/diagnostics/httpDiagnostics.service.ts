import type { Diagnostics } from "@/src/types/diagnostics.types";

/** Posts each event to `url` as JSON, and drops it on any failure. Without `url` it sends nothing. */
export function createHttpDiagnostics(url: string | undefined, timeoutMs = 5000): Diagnostics {
    return {
        send(event) {
            if (!url) return;
            const controller = new AbortController();
            const timer = setTimeout(() => controller.abort(), timeoutMs);
            const clearTimer = (): void => clearTimeout(timer);
            fetch(url, {
                method: "POST",
                headers: { "Content-Type": "application/json" },
                body: JSON.stringify(event),
                credentials: "omit",
                signal: controller.signal,
            }).then(clearTimer, clearTimer);
        },
    };
}

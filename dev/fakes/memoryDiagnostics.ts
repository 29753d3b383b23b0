import type { DiagnosticEvent, Diagnostics } from "@/src/types/diagnostics.types";

export function createMemoryDiagnostics(): Diagnostics & { events: DiagnosticEvent[] } {
    const events: DiagnosticEvent[] = [];
    return {
        events,
        send(event) {
            events.push(event);
        },
    };
}

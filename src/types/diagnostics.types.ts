/** A position in the JavaScript bundle. The source map of the build resolves it. */
export type StackFrame = { line: number; column: number };

export type TimedOperation = "sync";

export type SanitizedError = { errorName: string; frames: StackFrame[] };

export type DiagnosticEvent =
    | ({ type: "crash" | "error" } & SanitizedError)
    | { type: "timing"; operation: TimedOperation; durationMs: number };

/** `send` returns at once and never throws. */
export type Diagnostics = { send(event: DiagnosticEvent): void };

export type DiagnosticsReporter = {
    reportCrash(error: unknown): void;
    /** Reports an error that the app handled. */
    reportError(error: unknown): void;
    reportTiming(operation: TimedOperation, durationMs: number): void;
};

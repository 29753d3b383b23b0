import type { SanitizedError, StackFrame } from "@/src/types/diagnostics.types";

const MAX_FRAME_COUNT = 30;
const FRAME_PATTERN = /^\s+at .+:(\d+):(\d+)\)?$/gm;
const CLASS_NAME_PATTERN = /^[A-Za-z]{1,40}Error$/;

function parseStackFrames({ stack = "", message }: Error): StackFrame[] {
    // The stack starts with the message, whose own lines can look like frames.
    const frameText = stack.replace(`: ${message}`, "");
    return [...frameText.matchAll(FRAME_PATTERN)]
        .slice(0, MAX_FRAME_COUNT)
        .map(([, line, column]) => ({ line: Number(line), column: Number(column) }));
}

/** Omits the message, which can hold user data, and file paths, which identify an iOS install. */
export function sanitizeError(error: unknown): SanitizedError {
    if (!(error instanceof Error)) return { errorName: "NonError", frames: [] };
    const errorName = CLASS_NAME_PATTERN.test(error.name) ? error.name : "Error";
    return { errorName, frames: parseStackFrames(error) };
}

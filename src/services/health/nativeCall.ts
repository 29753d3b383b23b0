import pTimeout from "p-timeout";

const CALL_TIMEOUT_MS = 30_000;

/** Rejects with a `TimeoutError` if `nativeCall` does not settle. */
export function applyTimeout<Result>(nativeCall: Promise<Result>): Promise<Result> {
    return pTimeout(
        nativeCall,
        CALL_TIMEOUT_MS,
        `A health store call timed out after ${CALL_TIMEOUT_MS} ms`,
    );
}

import { setImmediate as flushMicrotasks } from "node:timers/promises";

const MAX_TIMER_COUNT = 100_000;

/** Fires the fake timers one at a time until `promise` settles, and returns its result. */
export async function runTimersUntil(promise) {
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => (isSettled = true));
    for (let timerCount = 0; timerCount < MAX_TIMER_COUNT; timerCount++) {
        await flushMicrotasks();
        if (isSettled) return promise;
        jest.advanceTimersToNextTimer();
    }
    throw new Error(`The promise is still pending after ${MAX_TIMER_COUNT} timers`);
}

/** Wraps each of the asynchronous `methods` in `runTimersUntil`. */
export function wrapWithTimers(methods) {
    return Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
            name,
            (...args) => runTimersUntil(method(...args)),
        ]),
    );
}

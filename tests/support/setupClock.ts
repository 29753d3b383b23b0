import { NOW_MS } from "@/tests/support/builders";

beforeEach(() => {
    jest.useFakeTimers({ now: NOW_MS, doNotFake: ["nextTick", "queueMicrotask"] });
});

import { NOW_MS } from "@/tests/support/builders";

beforeEach(() => {
    jest.useFakeTimers({ now: NOW_MS, doNotFake: ["nextTick", "queueMicrotask"] });
    // The reporter logs each error that a test injects.
    jest.spyOn(console, "warn")
        .mockClear()
        .mockImplementation(() => {});
});

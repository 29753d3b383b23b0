import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

import { createHttpDiagnostics } from "@/src/services/diagnostics/httpDiagnostics.service";

const EVENT = { type: "timing", operation: "sync", durationMs: 420 };

let server;
let url;
let fetchSpy;

beforeEach(async () => {
    jest.useRealTimers();
    fetchSpy = jest.spyOn(globalThis, "fetch");
    server = createServer().listen(0, "127.0.0.1");
    await once(server, "listening");
    url = `http://127.0.0.1:${server.address().port}/events`;
});

afterEach(() => {
    fetchSpy.mockRestore();
    server.close();
    server.closeAllConnections();
});

test("an event is posted as JSON", async () => {
    createHttpDiagnostics(url).send(EVENT);
    const [request] = await once(server, "request");
    expect(request).toMatchObject({ method: "POST", url: "/events" });
    expect(await json(request)).toEqual(EVENT);
});

test("without a URL, no request is made", () => {
    createHttpDiagnostics(undefined).send(EVENT);
    expect(fetchSpy).not.toHaveBeenCalled();
});

test("a request without a response is aborted after the timeout", async () => {
    createHttpDiagnostics(url, 50).send(EVENT);
    await expect(fetchSpy.mock.results[0].value).rejects.toMatchObject({ name: "AbortError" });
});

test.each([
    ["a response of 500", () => fetchSpy.mockResolvedValue(new Response(null, { status: 500 }))],
    ["a network error", () => fetchSpy.mockRejectedValue(new TypeError("Network request failed"))],
])("after %s, no retry is made or scheduled", async (_, injectFault) => {
    jest.useFakeTimers();
    injectFault();
    createHttpDiagnostics(url).send(EVENT);
    await jest.advanceTimersByTimeAsync(1);
    expect(fetchSpy).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
});

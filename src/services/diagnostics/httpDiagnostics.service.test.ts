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
    [
        "responds with 500",
        () => server.on("request", (_, response) => response.writeHead(500).end()),
    ],
    ["is closed", () => server.close()],
])("an event is dropped without a retry when the server %s", async (_, configureServer) => {
    configureServer();
    createHttpDiagnostics(url).send(EVENT);
    await Promise.allSettled([fetchSpy.mock.results[0].value]);
    expect(fetchSpy).toHaveBeenCalledTimes(1);
});

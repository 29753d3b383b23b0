import { createFakeHealthConnectClient } from "@/dev/fakes/fakeHealthConnectClient";
import { createFakeHealthKitClient } from "@/dev/fakes/fakeHealthKitClient";
import { createFakeHealthSource } from "@/dev/fakes/fakeHealthSource";
import { createFakeHealthData } from "@/dev/fakes/healthData";
import { createHealthConnectSource } from "@/src/services/health/healthConnect/healthConnect.service";
import { createHealthKitSource } from "@/src/services/health/healthKit/healthKit.service";
import {
    buildDailyRecordings,
    buildRecording,
    DAY_MS,
    HOUR_MS,
    MINUTE_MS,
    NOW_MS,
} from "@/tests/support/builders";
import { createDevice } from "@/tests/support/device";
import { launchStores } from "@/tests/support/launchStores";

const START_MS = NOW_MS - 2 * HOUR_MS;
const END_MS = START_MS + 30 * MINUTE_MS;

describe.each([
    ["fake", createFakeHealthSource, "denied"],
    ["HealthKit", (data) => createHealthKitSource(createFakeHealthKitClient(data)), "unknown"],
    [
        "Health Connect",
        (data) => createHealthConnectSource(createFakeHealthConnectClient(data)),
        "denied",
    ],
])("%s source", (_, createSource, statusAfterDenial) => {
    async function connectSource(recordings, overrides = {}) {
        const data = createFakeHealthData({ recordings, ...overrides });
        const source = createSource(data);
        return { data, source, status: await source.requestAccess() };
    }

    async function importFromSource(recordings) {
        const { data, source } = await connectSource(recordings);
        const app = await launchStores({ ...createDevice(), healthSource: source });
        await app.setMyZones([120, 140, 160, 180]);
        await app.connectHealthData();
        return { data, app };
    }

    test.each([
        ["granted", "granted"],
        ["denied", statusAfterDenial],
        ["unavailable", "unavailable"],
    ])("reports %s access as %s", async (status, expected) => {
        expect((await connectSource(buildDailyRecordings(1), { status })).status).toBe(expected);
    });

    test("lists a workout with its interval, active time and pauses", async () => {
        const pauses = [{ startMs: START_MS + MINUTE_MS, endMs: START_MS + 3 * MINUTE_MS }];
        const { source } = await connectSource([
            buildRecording(START_MS, { id: "a", pauses, durationSec: 1680 }),
        ]);
        expect(await source.listRunningWorkouts(null)).toMatchObject([
            {
                id: "a",
                sourceId: "com.example.watch",
                startMs: START_MS,
                endMs: END_MS,
                durationSec: 1680,
                pauses,
            },
        ]);
    });

    test("omits workouts before sinceMs", async () => {
        const { source } = await connectSource(buildDailyRecordings(3));
        expect(await source.listRunningWorkouts(NOW_MS - DAY_MS)).toMatchObject([{ id: "day-0" }]);
    });

    test("lists all of 2,500 workout ids", async () => {
        const recordings = Array.from({ length: 2500 }, (_, index) =>
            buildRecording(START_MS - index * DAY_MS, { zoneMinutes: [0.25, 0, 0, 0, 0] }),
        );
        const { source } = await connectSource(recordings);
        expect(new Set(await source.listWorkoutIds()).size).toBe(2500);
    });

    test("returns only the samples inside the range", async () => {
        const { source } = await connectSource([buildRecording(START_MS)]);
        expect(await source.listHeartRateSamples(START_MS + 5000, START_MS + 15_000)).toEqual([
            { timestampMs: START_MS + 5000, bpm: 110 },
            { timestampMs: START_MS + 10_000, bpm: 110 },
        ]);
    });

    test("returns the samples of the densest heart rate source", async () => {
        const watch = buildRecording(START_MS);
        const ring = buildRecording(START_MS, {
            zoneMinutes: [0, 0, 0, 0, 1],
            id: "ring",
            sourceId: "com.example.ring",
        });
        const { source } = await connectSource([ring, watch]);
        expect(await source.listHeartRateSamples(START_MS, END_MS)).toEqual(watch.listSamples());
    });

    test("a run recorded by two apps counts once, with the distance of one", async () => {
        const { app } = await importFromSource([
            buildRecording(START_MS, { id: "a" }),
            buildRecording(START_MS, { id: "b", sourceId: "com.example.phone" }),
        ]);
        expect(app.getRunLog()).toMatchObject([
            { recordingCount: 2, run: { distanceM: 8000, zoneSec: [1800, 0, 0, 0, 0] } },
        ]);
    });

    test("a backdated run is imported", async () => {
        const { data, app } = await importFromSource(buildDailyRecordings(1));
        data.recordings.push(buildRecording("2025-01-14T08:00"));
        await app.startSync();
        expect(app.getTotals().runCount).toBe(2);
    });

    test("heart rate that another app writes later is added", async () => {
        const withoutSamples = {
            ...buildRecording(START_MS, { id: "a" }),
            listSamples: () => [],
        };
        const { data, app } = await importFromSource([...buildDailyRecordings(1), withoutSamples]);
        data.recordings.push(buildRecording(START_MS, { id: "b", sourceId: "com.example.strap" }));
        await app.startSync();
        expect(app.getEntry("a").run.zoneSec).toEqual([1800, 0, 0, 0, 0]);
    });

    test("a deleted run is removed", async () => {
        const { data, app } = await importFromSource(buildDailyRecordings(2));
        data.recordings.pop();
        await app.startSync();
        expect(app.listRunIds()).toEqual(["day-0"]);
    });

    test.each([
        ["revoked access", { status: "denied" }],
        ["limited history", { readableSinceMs: NOW_MS - 30 * DAY_MS }],
    ])("%s removes no run", async (_, change) => {
        const { data, app } = await importFromSource([
            buildRecording("2026-01-14T08:00"),
            buildRecording(START_MS),
        ]);
        Object.assign(data, change);
        await app.startSync();
        expect(app.getTotals().runCount).toBe(2);
    });
});

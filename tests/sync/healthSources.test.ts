import { waitForDelay } from "@/dev/fakes/healthData";
import { HEALTH_STORES } from "@/dev/fakes/healthSources";
import {
    buildDailyRecordings,
    buildRecording,
    DAY_MS,
    HOUR_MS,
    MINUTE_MS,
    NOW_MS,
} from "@/tests/support/builders";
import { createDevice } from "@/tests/support/device";
import { wrapWithTimers } from "@/tests/support/fakeTimers";

const START_MS = NOW_MS - 2 * HOUR_MS;

describe.each(HEALTH_STORES)("the %s source", (store) => {
    function createSource(options) {
        return wrapWithTimers(createDevice({ store, ...options }).healthSource);
    }

    async function connectSource(recordings) {
        const source = createSource({ recordings });
        await source.requestAccess();
        return source;
    }

    test.each([
        ["granted", "granted"],
        ["denied", store === "healthkit" ? "unknown" : "denied"],
        ["unavailable", "unavailable"],
    ])("reports %s access as %s", async (status, expected) => {
        expect(await createSource({ status }).requestAccess()).toBe(expected);
    });

    test.each([
        ["workout", false],
        ["heartRate", false],
        ["distance", true],
    ])("with %s denied, whether access is granted is %s", async (type, expected) => {
        const { status } = await createSource({ deniedTypes: [type] }).getAccess();
        expect(status === "granted").toBe(expected);
    });

    test("lists a workout with its interval, active time, pauses and UTC offset", async () => {
        const fields = {
            id: "a",
            sourceId: "com.example.watch",
            endMs: START_MS + 30 * MINUTE_MS,
            durationSec: 1680,
            pauses: [{ startMs: START_MS + MINUTE_MS, endMs: START_MS + 3 * MINUTE_MS }],
            utcOffsetSec: -5 * 3600,
        };
        const source = await connectSource([buildRecording(START_MS, fields)]);
        expect(await source.listRunningWorkouts(0)).toMatchObject([
            { ...fields, startMs: START_MS },
        ]);
    });

    test("omits workouts before sinceMs", async () => {
        const source = await connectSource(buildDailyRecordings(3));
        expect(await source.listRunningWorkouts(NOW_MS - DAY_MS)).toMatchObject([{ id: "day-0" }]);
    });

    test("lists all of 2,500 workout ids", async () => {
        const source = await connectSource(buildDailyRecordings(2500, { intervalSec: 1800 }));
        expect(new Set(await source.listWorkoutIds(0)).size).toBe(2500);
    });

    test("rejects 30 s after a call that never settles", async () => {
        const source = createSource({ delayCall: () => new Promise(() => {}) });
        await expect(source.getAccess()).rejects.toThrow("timed out");
        expect(Date.now()).toBe(NOW_MS + 30_000);
    });

    test("waits for a permission prompt that stays open for an hour", async () => {
        const source = createSource({
            delayCall: (methodName) => waitForDelay(methodName.startsWith("request") ? HOUR_MS : 1),
        });
        expect(await source.requestAccess()).toBe("granted");
    });
});

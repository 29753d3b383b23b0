import { createNativeError } from "@/dev/fakes/fakeHealthConnectClient";
import { removeHeartRate } from "@/dev/scenarios/writers";
import {
    buildDailyRecordings,
    buildRecording,
    DAY_MS,
    HOUR_MS,
    NOW_MS,
} from "@/tests/support/builders";
import { createDevice } from "@/tests/support/device";
import { connectSource, RECORDING } from "@/tests/support/healthConnectSource";
import { importRecordings, launchStores } from "@/tests/support/launchStores";

function buildSession(id, overrides = {}) {
    return {
        metadata: { id },
        exerciseType: 56,
        startTime: "2027-01-12T07:00:00Z",
        endTime: "2027-01-12T08:00:00Z",
        ...overrides,
    };
}

describe("access", () => {
    test("requests the history permission", async () => {
        const { client, source } = await connectSource();
        const request = jest.spyOn(client, "requestPermission");
        await source.requestAccess();
        expect(request.mock.calls[0][0]).toContainEqual({
            accessType: "read",
            recordType: "ReadHealthDataHistory",
        });
    });

    test("is unavailable when the provider needs an update", async () => {
        const { client, source } = await connectSource();
        jest.spyOn(client, "getSdkStatus").mockResolvedValue(2);
        expect((await source.getAccess()).status).toBe("unavailable");
    });

    test("offers the prompt until the second denial", async () => {
        const { source, access } = await connectSource({ status: "denied" });
        await source.requestAccess();
        expect([access, await source.getAccess()]).toMatchObject([
            { canRequestAccess: true },
            { canRequestAccess: false },
        ]);
    });

    test("has no limit with the history permission", async () => {
        expect((await connectSource()).access.readableSinceMs).toBeNull();
    });

    test.each([
        [5, 30],
        [400, 400],
    ])(
        "without that permission, an oldest session of %i days gives %i readable days",
        async (ageDays, expectedDays) => {
            const { access } = await connectSource({
                recordings: [buildRecording(NOW_MS - ageDays * DAY_MS)],
                historyLimitsMs: { workout: NOW_MS - 500 * DAY_MS },
            });
            expect((NOW_MS - access.readableSinceMs) / DAY_MS).toBeCloseTo(expectedDays);
        },
    );

    test("a sync stays inside the last 30 days where an older read fails", async () => {
        const limitMs = NOW_MS - 30 * DAY_MS;
        const { app } = await importRecordings(
            [removeHeartRate(buildRecording(limitMs + HOUR_MS))],
            {
                store: "health-connect",
                historyLimitsMs: { workout: limitMs },
                healthConnect: { rejectsOldReads: true },
            },
        );
        expect(app.getRunLog()).toMatchObject([{ run: { readStatus: "complete" } }]);
    });
});

describe("sessions", () => {
    test("lists outdoor and treadmill runs only", async () => {
        const { client, source } = await connectSource();
        const records = [
            buildSession("outdoor"),
            buildSession("treadmill", { exerciseType: 57 }),
            buildSession("walk", { exerciseType: 79 }),
        ];
        jest.spyOn(client, "readRecords").mockResolvedValue({ records });
        expect(await source.listWorkoutIds(0)).toEqual(["outdoor", "treadmill"]);
    });

    test("a rest segment is active time", async () => {
        const { client, source } = await connectSource();
        const segments = [
            { segmentType: 44, startTime: "2027-01-12T07:10:00Z", endTime: "2027-01-12T07:20:00Z" },
        ];
        jest.spyOn(client, "readRecords").mockResolvedValue({
            records: [buildSession("a", { segments })],
        });
        expect(await source.listRunningWorkouts(0)).toMatchObject([
            { durationSec: 3600, pauses: [] },
        ]);
    });

    test.each(["", null, undefined])("paging stops at the token %j", async (pageToken) => {
        const { client, source } = await connectSource();
        jest.spyOn(client, "readRecords")
            .mockResolvedValueOnce({ records: [buildSession("a")], pageToken: "next" })
            .mockResolvedValueOnce({ records: [buildSession("b")], pageToken });
        expect(await source.listWorkoutIds(0)).toEqual(["a", "b"]);
    });

    test("a failed page rejects the whole id list", async () => {
        const { client, source } = await connectSource();
        jest.spyOn(client, "readRecords")
            .mockResolvedValueOnce({ records: [buildSession("a")], pageToken: "next" })
            .mockRejectedValueOnce(createNativeError("ARGUMENT_VALIDATION_ERROR"));
        await expect(source.listWorkoutIds(0)).rejects.toThrow("ARGUMENT_VALIDATION_ERROR");
    });
});

test.each([
    ["getAccess", []],
    ["listWorkoutIds", [0]],
    ["readHeartRate", [RECORDING.workout]],
    ["getDistanceM", [RECORDING.workout]],
])("an exceeded quota in %s stops the sync", async (methodName, args) => {
    const { data, source, access } = await connectSource();
    data.healthConnect.remainingQuota = 0;
    await expect(source[methodName](...args, access)).rejects.toMatchObject({
        outcome: "quotaExceeded",
    });
});

describe("distance", () => {
    test("is absent without a record", async () => {
        const { source } = await connectSource({
            recordings: buildDailyRecordings(1, { distanceM: null }),
        });
        expect(await source.getDistanceM(RECORDING.workout)).toBeNull();
    });

    test("is the sum of the writer's own records where the aggregate is empty", async () => {
        const [copy] = buildDailyRecordings(1, { id: "copy", sourceId: "com.example.phone" });
        const { data, source } = await connectSource({ recordings: [RECORDING, copy] });
        data.healthConnect.hasPriorityList = false;
        expect(await source.getDistanceM(RECORDING.workout)).toBe(8000);
    });

    test("is absent, without a failure, when its permission is denied", async () => {
        const { app } = await importRecordings([RECORDING], {
            store: "health-connect",
            deniedTypes: ["distance"],
        });
        expect(app.getEntry("day-0").run).toMatchObject({
            distanceM: null,
            readStatus: "provisional",
        });
    });

    test("its permission is not checked for each run", async () => {
        async function countPermissionChecks(runCount) {
            const device = createDevice({
                store: "health-connect",
                recordings: buildDailyRecordings(runCount),
            });
            const delayCall = jest.spyOn(device.healthData, "delayCall");
            await (await launchStores(device)).connectHealthData();
            return delayCall.mock.calls.filter(([name]) => name === "getGrantedPermissions").length;
        }
        expect(await countPermissionChecks(20)).toBe(await countPermissionChecks(1));
    });
});

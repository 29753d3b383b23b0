import type {
    Permission,
    ReadRecordsOptions,
    ReadRecordsResult,
    RecordResult,
    RecordType,
} from "react-native-health-connect";

import {
    type FakeHealthData,
    listReadableRecordings,
    type Recording,
} from "@/dev/fakes/healthData";
import type { HealthConnectClient } from "@/src/services/health/healthConnect/healthConnect.types";
import type { TimeInterval } from "@/src/types/time.types";
import { sumValues } from "@/src/utils/collections/arrays";

const DEFAULT_PAGE_SIZE = 1000;

function formatInterval({ startMs, endMs }: TimeInterval): { startTime: string; endTime: string } {
    return { startTime: new Date(startMs).toISOString(), endTime: new Date(endMs).toISOString() };
}

function buildSession({ workout }: Recording): RecordResult<"ExerciseSession"> {
    return {
        ...formatInterval(workout),
        exerciseType: 56,
        metadata: { id: workout.id, dataOrigin: workout.sourceId },
        segments: workout.pauses.map((pause) => ({
            ...formatInterval(pause),
            segmentType: 39,
            repetitions: 0,
        })),
    };
}

function buildHeartRateRecord({ workout, listSamples }: Recording): RecordResult<"HeartRate"> {
    return {
        ...formatInterval(workout),
        metadata: { dataOrigin: workout.sourceId },
        samples: listSamples().map(({ timestampMs, bpm }) => ({
            time: new Date(timestampMs).toISOString(),
            beatsPerMinute: bpm,
        })),
    };
}

/** Health Connect tests only the start of a record. */
function matchesTimeFilter(
    startMs: number,
    filter: ReadRecordsOptions["timeRangeFilter"],
): boolean {
    return (
        (filter.operator === "before" || startMs >= Date.parse(filter.startTime)) &&
        (filter.operator === "after" || startMs < Date.parse(filter.endTime))
    );
}

export function createNativeError(code: string, message = code): Error {
    return Object.assign(new Error(message), { code });
}

/** Serves `data` as react-native-health-connect would. */
export function createFakeHealthConnectClient(data: FakeHealthData): HealthConnectClient {
    let isInitialized = false;

    async function getGrantedPermissions(): Promise<Permission[]> {
        if (!isInitialized) throw createNativeError("CLIENT_NOT_INITIALIZED");
        if (data.status !== "granted") return [];
        const recordTypes = ["ExerciseSession", "HeartRate", "Distance"] as const;
        return recordTypes.map((recordType) => ({ accessType: "read", recordType }));
    }

    function listRecords(type: RecordType): RecordResult<"ExerciseSession" | "HeartRate">[] {
        if (data.status !== "granted") throw createNativeError("PERMISSION_ERROR");
        const recordings = listReadableRecordings(data);
        return type === "HeartRate"
            ? recordings.map(buildHeartRateRecord)
            : recordings.map(buildSession);
    }

    return {
        getSdkStatus: async () => (data.status === "unavailable" ? 1 : 3),
        async initialize() {
            if (data.status === "unavailable") throw createNativeError("SERVICE_UNAVAILABLE");
            isInitialized = true;
            return true;
        },
        requestPermission: getGrantedPermissions,
        getGrantedPermissions,
        async readRecords<Type extends RecordType>(type: Type, options: ReadRecordsOptions) {
            const records = listRecords(type)
                .filter(({ startTime }) =>
                    matchesTimeFilter(Date.parse(startTime), options.timeRangeFilter),
                )
                .sort(
                    (first, second) => Date.parse(first.startTime) - Date.parse(second.startTime),
                );
            const startIndex = Number(options.pageToken ?? 0);
            const endIndex = startIndex + (options.pageSize ?? DEFAULT_PAGE_SIZE);
            return {
                records: records.slice(startIndex, endIndex),
                pageToken: endIndex < records.length ? String(endIndex) : "",
            } as unknown as ReadRecordsResult<Type>;
        },
        async aggregateRecord({ timeRangeFilter, dataOriginFilter }) {
            const distancesM = listReadableRecordings(data)
                .filter(({ workout }) => matchesTimeFilter(workout.startMs, timeRangeFilter))
                .filter(({ workout }) => dataOriginFilter?.includes(workout.sourceId) ?? true)
                .map(({ workout }) => workout.distanceM ?? 0);
            const inMeters = sumValues(distancesM);
            return {
                dataOrigins: dataOriginFilter ?? [],
                DISTANCE: {
                    inMeters,
                    inKilometers: inMeters / 1000,
                    inMiles: inMeters / 1609.344,
                    inFeet: inMeters / 0.3048,
                    inInches: inMeters / 0.0254,
                },
            };
        },
    };
}

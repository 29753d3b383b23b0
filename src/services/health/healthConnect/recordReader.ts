import { millisecondsInDay } from "date-fns/constants";
import type { ReadRecordsOptions, RecordResult, RecordType } from "react-native-health-connect";

import type { HealthConnectClient } from "@/src/services/health/healthConnect/healthConnect.types";
import {
    isPermissionError,
    rethrowReadError,
} from "@/src/services/health/healthConnect/healthConnectErrors";

// Readable without the history permission, which the library never reports as granted.
const GUARANTEED_HISTORY_MS = 30 * millisecondsInDay;

type RecordReader = {
    /** Returns the time from which records are certain to be readable. Call it before reading. */
    probeReadableSinceMs(): Promise<number>;
    /** Reads every page of the records that start in the range. */
    readAllRecords<Type extends RecordType>(
        type: Type,
        startMs: number,
        endMs?: number,
    ): Promise<RecordResult<Type>[]>;
};

export function buildTimeFilter(
    startMs: number,
    endMs?: number,
): ReadRecordsOptions["timeRangeFilter"] {
    const startTime = new Date(startMs).toISOString();
    if (endMs === undefined) return { operator: "after", startTime };
    return { operator: "between", startTime, endTime: new Date(endMs).toISOString() };
}

export function createRecordReader(client: HealthConnectClient): RecordReader {
    // Above 0 where a read before the history limit fails instead of being truncated.
    let minStartMs = 0;

    async function readOldestSessionMs(startMs: number): Promise<number> {
        const timeRangeFilter = buildTimeFilter(startMs);
        const { records } = await client
            .readRecords("ExerciseSession", { timeRangeFilter, ascendingOrder: true, pageSize: 1 })
            .catch(rethrowReadError);
        minStartMs = startMs;
        return records.length > 0 ? Date.parse(records[0].startTime) : Infinity;
    }

    return {
        async probeReadableSinceMs() {
            const guaranteedMs = Date.now() - GUARANTEED_HISTORY_MS;
            const oldestMs = await readOldestSessionMs(0).catch((error: unknown) => {
                if (!isPermissionError(error)) throw error;
                return readOldestSessionMs(guaranteedMs);
            });
            return Math.min(oldestMs, guaranteedMs);
        },
        async readAllRecords(type, startMs, endMs) {
            const timeRangeFilter = buildTimeFilter(Math.max(startMs, minStartMs), endMs);
            const records = [];
            let pageToken: string | undefined;
            do {
                const page = await client
                    .readRecords(type, { timeRangeFilter, pageToken })
                    .catch(rethrowReadError);
                records.push(...page.records);
                // The last page has a null or an empty token.
                pageToken = page.pageToken;
            } while (pageToken);
            return records;
        },
    };
}

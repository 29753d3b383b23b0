import type { SourceRevision, WorkoutActivityType } from "@kingstinct/react-native-healthkit";
import { millisecondsInHour } from "date-fns/constants";

import type { Recording } from "@/dev/fakes/healthData";
import type { HeartRateRecord } from "@/dev/fakes/heartRateRecords";
import type {
    HealthKitSample,
    HealthKitWorkout,
    RecordedZone,
} from "@/src/services/health/healthKit/healthKit.types";
import { sumValues } from "@/src/utils/collections/arrays";

const ACTIVITY_TYPES = { running: 37, cycling: 13, triathlon: 82 };

export type FakeWorkout = Omit<HealthKitWorkout, "dispose"> & {
    workoutActivityType: WorkoutActivityType;
    zones: RecordedZone[];
};

function buildSourceRevision(bundleIdentifier: string): SourceRevision {
    return { source: { name: bundleIdentifier, bundleIdentifier }, operatingSystemVersion: "27.0" };
}

/** The sign in an Etc name is the opposite of its offset, which is in whole hours. */
function getTimeZoneName(utcOffsetSec: number): string {
    const hours = Math.round(utcOffsetSec / 3600);
    return hours === 0 ? "GMT" : `Etc/GMT${hours > 0 ? "-" : "+"}${Math.abs(hours)}`;
}

export function buildWorkout({ workout, sport = "running" }: Recording): FakeWorkout {
    const { avgHr, distanceM, utcOffsetSec } = workout;
    const boundsBpm = (workout.zoneBoundsBpm ?? []).map((bpm) => bpm ?? undefined);
    const fields: FakeWorkout = {
        uuid: workout.id,
        workoutActivityType: ACTIVITY_TYPES[sport],
        startDate: new Date(workout.startMs),
        endDate: new Date(workout.endMs),
        duration: { unit: "s", quantity: workout.durationSec },
        totalDistance: distanceM === null ? undefined : { unit: "meters", quantity: distanceM },
        sourceRevision: buildSourceRevision(workout.sourceId),
        metadata: utcOffsetSec === null ? {} : { HKTimeZone: getTimeZoneName(utcOffsetSec) },
        events: workout.pauses.flatMap(({ startMs, endMs }) => [
            { type: 1, startDate: new Date(startMs), endDate: new Date(startMs) },
            { type: 2, startDate: new Date(endMs), endDate: new Date(endMs) },
        ]),
        zones: boundsBpm
            .slice(1)
            .map((maximumBpm, index) => ({ minimumBpm: boundsBpm[index], maximumBpm })),
        async getStatistic() {
            if (avgHr === null) return undefined;
            return { averageQuantity: { unit: "count/min", quantity: avgHr }, sources: [] };
        },
    };
    return sport === "triathlon" ? addCyclingActivity(fields) : fields;
}

function addCyclingActivity(run: FakeWorkout): FakeWorkout {
    const { uuid, startDate, endDate, duration } = run;
    const rideStartDate = new Date(startDate.getTime() - millisecondsInHour);
    return {
        ...run,
        uuid: `${uuid}-triathlon`,
        startDate: rideStartDate,
        duration: { unit: "s", quantity: duration.quantity + 3600 },
        activities: [
            {
                uuid: `${uuid}-ride`,
                activityType: ACTIVITY_TYPES.cycling,
                startDate: rideStartDate,
                endDate: startDate,
                duration: 3600,
            },
            {
                uuid,
                activityType: ACTIVITY_TYPES.running,
                startDate,
                endDate,
                duration: duration.quantity,
            },
        ],
    };
}

export function getSampleUuid(sourceId: string, startMs: number): string {
    return `${sourceId}-${startMs}`;
}

/** The library returns a series, like an average, as one value that spans all of its entries. */
export function buildSamples({ sourceId, kind, samples }: HeartRateRecord): HealthKitSample[] {
    const sourceRevision = buildSourceRevision(sourceId);
    const groups = kind === "samples" ? samples.map((sample) => [sample]) : [samples];
    return groups.map((group) => ({
        uuid: getSampleUuid(sourceId, group[0].timestampMs),
        startDate: new Date(group[0].timestampMs),
        endDate: new Date(group[group.length - 1].timestampMs),
        quantity: sumValues(group.map(({ bpm }) => bpm)) / group.length,
        sourceRevision,
    }));
}

import { isTuesday } from "date-fns/isTuesday";

import {
    type FakeHealthData,
    type HeartRateStream,
    type Recording,
    waitForDelay,
} from "@/dev/fakes/healthData";
import type { HealthStore } from "@/dev/fakes/healthSources";
import { generateEdgeCases } from "@/dev/scenarios/edgeCases";
import { parseRecordings } from "@/dev/scenarios/recordingsFile";
import { generateTraining } from "@/dev/scenarios/training";
import {
    createAllDayStream,
    DAY_LAYOUT,
    removeHeartRate,
    removeZoneBounds,
    thinRecording,
} from "@/dev/scenarios/writers";
import type { HealthSource } from "@/src/types/health.types";

type Scenario = {
    createRecordings(): Recording[];
    createStreams?(): HeartRateStream[];
    /** Set where only one store can produce the scenario. */
    store?: HealthStore;
    status?: FakeHealthData["status"];
    historyLimitDays?: number;
    overrideSource?(source: HealthSource): Partial<HealthSource>;
    /** Completes onboarding and an import before `status` and `overrideSource` take effect. */
    isPreloaded?: boolean;
};

const SLOW_READ_MS = 600;

function loadRecordingFiles(): Recording[] {
    // Unlike an import, a context lets the bundle build while the git-ignored directory is empty.
    const context = require.context("../recordings", false, /\.json$/);
    if (context.keys().length === 0) {
        throw new Error('Scenario "recordings" requires a JSON file in dev/recordings/');
    }
    return context.keys().flatMap((fileName) => parseRecordings(context(fileName)));
}

/** Like Garmin Connect in Apple Health: a reading every 2 minutes, all day, apart from the workouts. */
function createSparseStreams(): HeartRateStream[] {
    const recordings = generateTraining().map((recording) => thinRecording(recording, 120));
    return [
        createAllDayStream(recordings, {
            sourceId: "dev.watch",
            restingIntervalSec: 120,
            recordLayout: DAY_LAYOUT,
        }),
    ];
}

const SCENARIOS: Record<string, Scenario> = {
    training: { createRecordings: generateTraining },
    "edge-cases": { createRecordings: generateEdgeCases },
    "no-bounds": { createRecordings: () => generateTraining().slice(0, 40).map(removeZoneBounds) },
    sparse: {
        createRecordings: () => generateTraining().map(removeHeartRate).map(removeZoneBounds),
        createStreams: createSparseStreams,
    },
    "limited-history": { createRecordings: generateTraining, historyLimitDays: 30 },
    empty: { createRecordings: () => [] },
    denied: { createRecordings: generateTraining, store: "health-connect", status: "denied" },
    unknown: { createRecordings: generateTraining, store: "healthkit", status: "denied" },
    unavailable: { createRecordings: generateTraining, status: "unavailable" },
    revoked: { createRecordings: generateTraining, isPreloaded: true, status: "denied" },
    slow: {
        createRecordings: generateTraining,
        overrideSource: (source) => ({
            async readHeartRate(workout, access) {
                await waitForDelay(SLOW_READ_MS);
                return source.readHeartRate(workout, access);
            },
        }),
    },
    failing: {
        isPreloaded: true,
        createRecordings: generateTraining,
        overrideSource: () => ({
            listWorkoutIds: () => Promise.reject(new Error("Simulated listing failure")),
        }),
    },
    unreadable: {
        createRecordings: () => generateTraining().slice(0, 40),
        overrideSource: (source) => ({
            async readHeartRate(workout, access) {
                if (isTuesday(workout.startMs))
                    throw new Error("Simulated heart rate read failure");
                return source.readHeartRate(workout, access);
            },
        }),
    },
    recordings: { createRecordings: loadRecordingFiles },
};

export function getScenario(name: string): Scenario {
    if (name in SCENARIOS) return SCENARIOS[name];
    throw new Error(
        `EXPO_PUBLIC_SCENARIO is "${name}"; expected one of ${Object.keys(SCENARIOS).join(", ")}`,
    );
}

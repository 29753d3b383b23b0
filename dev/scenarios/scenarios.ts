import type { Recording } from "@/dev/fakes/healthData";
import { generateEdgeCases } from "@/dev/scenarios/edgeCases";
import { parseRecordings } from "@/dev/scenarios/recordingsFile";
import { generateTraining } from "@/dev/scenarios/training";
import type { HealthAccessStatus, HealthSource } from "@/src/types/health.types";

type Scenario = {
    createRecordings(): Recording[];
    status?: HealthAccessStatus;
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

function removeZoneBounds({ workout, listSamples }: Recording): Recording {
    return { workout: { ...workout, zoneBoundsBpm: null }, listSamples };
}

const SCENARIOS: Record<string, Scenario> = {
    training: { createRecordings: generateTraining },
    "edge-cases": { createRecordings: generateEdgeCases },
    "no-bounds": { createRecordings: () => generateTraining().slice(0, 40).map(removeZoneBounds) },
    empty: { createRecordings: () => [] },
    denied: { createRecordings: generateTraining, status: "denied" },
    unknown: { createRecordings: generateTraining, status: "unknown" },
    unavailable: { createRecordings: generateTraining, status: "unavailable" },
    revoked: { createRecordings: generateTraining, isPreloaded: true, status: "denied" },
    slow: {
        createRecordings: generateTraining,
        overrideSource: (source) => ({
            async listHeartRateSamples(startMs, endMs) {
                await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
                return source.listHeartRateSamples(startMs, endMs);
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
    recordings: { createRecordings: loadRecordingFiles },
};

export function getScenario(name: string): Scenario {
    if (name in SCENARIOS) return SCENARIOS[name];
    throw new Error(
        `EXPO_PUBLIC_SCENARIO is "${name}"; expected one of ${Object.keys(SCENARIOS).join(", ")}`,
    );
}

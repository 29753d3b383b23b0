import type { MeasuredHeartRate, Workout } from "@/src/types/health.types";
import type { TimeInterval } from "@/src/types/time.types";
import type { ZoneThresholds, ZoneValues } from "@/src/types/zones.types";

export type RunCharacter = "easy" | "mixed" | "moderate" | "hard";

/** Time in the zones of the run's recorded bounds. It cannot be split by other bounds. */
export type FixedZoneTime = { fixedZoneSec: ZoneValues };

/** `provisional` means read so soon after the workout that more data can still arrive. */
export type ReadStatus = "complete" | "provisional" | "failed";

/** A workout with what was measured in it. No field depends on a setting. */
export type StoredRun = Workout & {
    heartRate: MeasuredHeartRate | FixedZoneTime;
    readStatus: ReadStatus;
    /** The value of `SyncRecord.importGeneration` at the last read. */
    importGeneration: number;
};

export type RunZones = {
    hasZoneData: true;
    zoneSec: ZoneValues;
    thresholdsBpm: ZoneThresholds;
    thresholdSource: "workout" | "myZones";
    character: RunCharacter;
};

export type RunLocalTime = {
    /** The time that reads, in the phone's time zone, as the start did on the runner's clock. */
    localStartMs: number;
    /** Assigns the run to its periods: `localStartMs`, but no later than today. */
    periodTimeMs: number;
};

/** A stored run under the zones and the time zone in effect. */
export type Run = StoredRun &
    RunLocalTime & { heartRateSec: number } & (RunZones | { hasZoneData: false });

export type ZonedRun = Extract<Run, RunZones>;

/** The interval is that of the run, so that the annotation also applies under another run id. */
export type RunAnnotation = TimeInterval & { runId: string; note: string; excluded: boolean };

/** A run as screens show it: once, with the annotations of its duplicates. */
export type RunEntry = {
    run: Run;
    excluded: boolean;
    /** The annotations whose note appears on this run, ascending by start. */
    notes: readonly RunAnnotation[];
    duplicateIds: readonly string[];
};

/** Totals, shapes and day colours use counted entries only. */
export type CountedEntry = RunEntry & { run: ZonedRun; excluded: false };

/** Every run that screens show, ascending by `periodTimeMs`. */
export type RunLog = readonly RunEntry[];

export type PeriodSummary = {
    /** `zoneSec`, `runCount`, `durationSec` and `distanceM` cover counted runs only. */
    zoneSec: ZoneValues;
    runCount: number;
    durationSec: number;
    distanceM: number;
    excludedCount: number;
    noZoneDataCount: number;
};

export type DayStatus = RunCharacter | "rest" | "excluded" | "noZoneData";

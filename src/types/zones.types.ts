/** 0 is Zone 1 and 4 is Zone 5. */
export type ZoneIndex = 0 | 1 | 2 | 3 | 4;

/** One value per zone, indexed by `ZoneIndex`. */
export type ZoneValues = [number, number, number, number, number];

/** Inclusive lower bounds of Zones 2 to 5, in bpm. */
export type ZoneThresholds = [number, number, number, number];

/** Lower bounds of Zones 1 to 5 and the upper bound of Zone 5, in bpm. `null` is an open end. */
export type ZoneBounds = [number | null, ...ZoneThresholds, number | null];

/** `durationsSec[index]` is the weighted time at `minBpm + index`, in whole seconds. */
export type HeartRateHistogram = { minBpm: number; durationsSec: number[] };

/** What the runner entered in My zones. `null` is a field left empty. */
export type ZoneInput =
    | {
          method: "estimate";
          ageYears: number | null;
          maxBpm: number | null;
          restingBpm: number | null;
      }
    | { method: "threshold"; thresholdBpm: number }
    | { method: "custom" };

/** `thresholdsBpm` is stored because an estimate also depends on the runs at the time of saving. */
export type MyZones = {
    input: ZoneInput;
    thresholdsBpm: ZoneThresholds;
    overridesRecordedBounds: boolean;
};

export type TargetModel = "pyramidal" | "polarized";

export type Verdict = TargetModel | "tooLittleData" | "topHeavy" | "middleHeavy" | "unbalanced";

export type VerdictTone = "success" | "warning" | "neutral";

/** 0 is Zone 1 and 4 is Zone 5. */
export type ZoneIndex = 0 | 1 | 2 | 3 | 4;

/** One value per zone, indexed by `ZoneIndex`. */
export type ZoneValues = [number, number, number, number, number];

/** Inclusive lower bounds of Zones 2 to 5, in bpm. */
export type ZoneThresholds = [number, number, number, number];

/** Lower bounds of Zones 1 to 5 and the upper bound of Zone 5, in bpm. `null` is an open end. */
export type ZoneBounds = [number | null, ...ZoneThresholds, number | null];

/** `durationsMs[index]` is the weighted time at `minBpm + index`. */
export type HeartRateHistogram = { minBpm: number; durationsMs: number[] };

export type TargetModel = "pyramidal" | "polarized";

export type Verdict = TargetModel | "tooLittleData" | "topHeavy" | "middleHeavy" | "unbalanced";

export type VerdictTone = "success" | "warning" | "neutral";

/** Half-open interval in Unix milliseconds. */
export type TimeInterval = { startMs: number; endMs: number };

export type Granularity = "day" | "week" | "month" | "year";

export type WeekStart = "mon" | "sun";

/** A calendar day, week, month or year in the local time zone. */
export type Period = TimeInterval & { granularity: Granularity };

import type { DayStatus, RunEntry } from "@/src/types/runs.types";

const STATUS_PRECEDENCE: readonly DayStatus[] = [
    "hard",
    "moderate",
    "mixed",
    "easy",
    "noZoneData",
    "excluded",
];

export function getEntryStatus({ run, excluded }: RunEntry): DayStatus {
    if (excluded) return "excluded";
    return run.hasZoneData ? run.character : "noZoneData";
}

/** A day takes the character of its hardest counted run. */
export function getDayStatus(entries: RunEntry[]): DayStatus {
    const statuses = entries.map(getEntryStatus);
    return STATUS_PRECEDENCE.find((status) => statuses.includes(status)) ?? "rest";
}

import { NOW_MS, parseTime } from "@/tests/support/builders";

export const SNAPSHOT = {
    monthDaysRun: 7,
    monthDays: 28,
    monthEndMs: parseTime("2027-02-01"),
    weekZonePct: [45, 30, 15, 6, 3],
    weekVerdict: "pyramidal",
    weekEndMs: parseTime("2027-01-18"),
    targetModel: "pyramidal",
    requiredSetup: null,
    listedAtMs: NOW_MS,
    writtenAtMs: NOW_MS,
};

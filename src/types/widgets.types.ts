import type { TargetModel, Verdict, ZoneValues } from "@/src/types/zones.types";

export type WidgetSnapshot = {
    monthDaysRun: number;
    monthDays: number;
    monthEndMs: number;
    weekZonePct: ZoneValues;
    weekVerdict: Verdict;
    weekEndMs: number;
    targetModel: TargetModel;
    /** What the runner must do before the figures mean anything. Only the week depends on zones. */
    requiredSetup: "connect" | "zones" | null;
    /** The figures are as old as the last successful listing of workouts. */
    listedAtMs: number | null;
    writtenAtMs: number;
};

export type WidgetBridge = {
    publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
    clearSnapshot(): Promise<void>;
};

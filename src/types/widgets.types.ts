import type { TargetModel, Verdict, ZoneValues } from "@/src/types/zones.types";

export type WidgetSnapshot = {
    monthDaysRun: number;
    monthDays: number;
    monthEndMs: number;
    weekZonePct: ZoneValues;
    weekVerdict: Verdict;
    weekEndMs: number;
    targetModel: TargetModel;
    writtenAtMs: number;
};

export type WidgetBridge = {
    publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
    clearSnapshot(): Promise<void>;
};

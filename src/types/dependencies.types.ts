import type { Diagnostics } from "@/src/types/diagnostics.types";
import type { HealthSource } from "@/src/types/health.types";
import type { Region } from "@/src/types/settings.types";
import type { AppStorage } from "@/src/types/storage.types";
import type { WidgetBridge } from "@/src/types/widgets.types";

export type Confirmation = { title: string; message: string; confirmLabel: string };

export type SystemActions = {
    openHealthSettings(): Promise<void>;
    setKeepAwake(isEnabled: boolean): Promise<void>;
    /** Asks before a destructive action. Resolves false when the runner cancels. */
    confirmAction(confirmation: Confirmation): Promise<boolean>;
    /** Returns the function that removes `listener`. */
    subscribeToUncaughtErrors(listener: (error: unknown) => void): () => void;
};

export type AppDependencies = {
    healthSource: HealthSource;
    storage: AppStorage;
    widgetBridge: WidgetBridge;
    diagnostics: Diagnostics;
    systemActions: SystemActions;
    region: Region;
};

import { createStore, type StoreApi } from "zustand/vanilla";

import type { FakeHealthData } from "@/dev/fakes/healthData";
import type { Confirmation, SystemActions } from "@/src/types/dependencies.types";

type FakeSystemState = {
    launchCount: number;
    dialog: (Confirmation & { closeDialog(isConfirmed: boolean): void }) | null;
};

export type FakeSystemStore = StoreApi<FakeSystemState>;

export function createFakeSystem(healthData: FakeHealthData): {
    systemActions: SystemActions;
    systemStore: FakeSystemStore;
} {
    const systemStore = createStore<FakeSystemState>(() => ({ launchCount: 0, dialog: null }));

    async function confirmAction(confirmation: Confirmation): Promise<boolean> {
        const isConfirmed = await new Promise<boolean>((closeDialog) => {
            systemStore.setState({ dialog: { ...confirmation, closeDialog } });
        });
        systemStore.setState({ dialog: null });
        return isConfirmed;
    }

    async function openHealthSettings(): Promise<void> {
        const isGranted = await confirmAction({
            title: "Simulated health settings",
            message: "Grants access to the fake health store and launches the app again.",
            confirmLabel: "Allow access",
        });
        if (!isGranted) return;
        healthData.status = "granted";
        systemStore.setState(({ launchCount }) => ({ launchCount: launchCount + 1 }));
    }

    // In development, uncaught errors go to the error overlay and are not reported.
    const subscribeToUncaughtErrors: SystemActions["subscribeToUncaughtErrors"] = () => () => {};

    return {
        systemStore,
        systemActions: {
            confirmAction,
            openHealthSettings,
            subscribeToUncaughtErrors,
            setKeepAwake: async () => {},
        },
    };
}

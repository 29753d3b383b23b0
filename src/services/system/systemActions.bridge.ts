import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Alert } from "react-native";

import type { SystemActions } from "@/src/types/dependencies.types";

export function createSystemActions(openHealthSettings: () => Promise<void>): SystemActions {
    return {
        openHealthSettings,
        setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
        confirmAction({ title, message, confirmLabel }) {
            return new Promise((resolve) => {
                Alert.alert(title, message, [
                    { text: "Cancel", style: "cancel", onPress: () => resolve(false) },
                    { text: confirmLabel, style: "destructive", onPress: () => resolve(true) },
                ]);
            });
        },
        subscribeToUncaughtErrors(listener) {
            const previousHandler = ErrorUtils.getGlobalHandler();
            ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
                listener(error);
                previousHandler(error, isFatal);
            });
            return () => ErrorUtils.setGlobalHandler(previousHandler);
        },
    };
}

import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Banner } from "@/src/features/components/Banner";
import { Button } from "@/src/features/components/Button";
import { IOS_PERMISSION_STEPS } from "@/src/features/components/status/statusMessages";
import { useSyncStore } from "@/src/hooks/useStores";
import { useDateFormatter, useSystemActions } from "@/src/hooks/useSystem";

const INSTRUCTIONS =
    Platform.OS === "android"
        ? "In Health Connect, go to App permissions › Mostly Easy › Additional access and allow past data."
        : `${IOS_PERMISSION_STEPS} and share your full history.`;

/** Shown if the health store hides runs from `startMs` on. */
export function HistoryLimitNotice({ startMs = 0 }: { startMs?: number }): ReactElement | null {
    const formatDate = useDateFormatter();
    const { openHealthSettings } = useSystemActions();
    const readableSinceMs = useSyncStore((state) => state.record.readableSinceMs);
    if (readableSinceMs === null || startMs >= readableSinceMs) return null;
    return (
        <Banner
            icon="history"
            tone="info"
            title={`Only runs since ${formatDate(readableSinceMs, "dayMonthYear")} can be read`}
            message={`Older runs may need one more permission. ${INSTRUCTIONS}`}
        >
            <Button label="Open settings" variant="secondary" onPress={openHealthSettings} />
        </Banner>
    );
}

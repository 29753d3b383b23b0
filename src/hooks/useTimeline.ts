import { useMemo } from "react";

import { useRunLog } from "@/src/hooks/useRunLog";
import { useSelectionStore, useSetting } from "@/src/hooks/useStores";
import type { Timeline } from "@/src/utils/periods/timeline";

export function useTimeline(): Timeline {
    const log = useRunLog();
    const todayMs = useSelectionStore((state) => state.todayMs);
    const weekStart = useSetting("weekStart");
    return useMemo(() => ({ log, todayMs, weekStart }), [log, todayMs, weekStart]);
}

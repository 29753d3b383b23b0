import { useMemo } from "react";

import { useRunLog } from "@/src/hooks/useRunLog";
import { useSelectionStore, useSetting } from "@/src/hooks/useStores";
import type { PeriodContext } from "@/src/utils/periods/periodContext";

export function usePeriodContext(): PeriodContext {
    const runLog = useRunLog();
    const todayMs = useSelectionStore((state) => state.todayMs);
    const weekStart = useSetting("weekStart");
    return useMemo(() => ({ runLog, todayMs, weekStart }), [runLog, todayMs, weekStart]);
}

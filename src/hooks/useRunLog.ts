import { useStore } from "zustand";

import { useAppContext } from "@/src/providers/AppProvider";
import type { RunLog } from "@/src/types/runs.types";

export function useRunLog(): RunLog {
    const { runsStore, annotationsStore, getRunLog } = useAppContext();
    // The log derives from both stores, so a change in either must render again.
    useStore(annotationsStore, getRunLog);
    return useStore(runsStore, getRunLog);
}

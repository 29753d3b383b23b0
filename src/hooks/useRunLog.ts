import { useFocusedSubscription } from "@/src/hooks/useFocusedSubscription";
import { useAppContext } from "@/src/providers/AppProvider";
import type { RunLog } from "@/src/types/runs.types";

export function useRunLog(): RunLog {
    const { subscribeToRunLog, getRunLog } = useAppContext();
    return useFocusedSubscription(subscribeToRunLog, getRunLog);
}

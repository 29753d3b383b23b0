import { useEffect, useState } from "react";

import { useAppContext } from "@/src/providers/AppProvider";
import type { HealthSource, Workout } from "@/src/types/health.types";
import { buildHeartRateTrace, type HeartRateTrace } from "@/src/utils/charts/heartRateTrace";
import { isReadable } from "@/src/utils/sync/syncDecisions";

export type TraceState =
    | { status: "ready"; trace: HeartRateTrace }
    | { status: "loading" | "noAccess" | "empty" | "failed" };

async function loadTrace(source: HealthSource, workout: Workout): Promise<TraceState> {
    const access = await source.getAccess();
    if (access.status !== "granted" || !isReadable(workout, access)) return { status: "noAccess" };
    const { samples } = await source.readHeartRate(workout, access);
    const trace = buildHeartRateTrace(workout, samples);
    return trace ? { status: "ready", trace } : { status: "empty" };
}

/** Reads from the health store, because the app stores no samples. */
export function useHeartRateTrace(workout: Workout): TraceState {
    const { healthSource, reporter } = useAppContext();
    const [state, setState] = useState<TraceState>({ status: "loading" });

    useEffect(() => {
        let isCurrent = true;
        void loadTrace(healthSource, workout)
            .catch((error: unknown): TraceState => {
                reporter.reportError(error);
                return { status: "failed" };
            })
            .then((result) => isCurrent && setState(result));
        return () => {
            isCurrent = false;
        };
    }, [healthSource, reporter, workout]);

    return state;
}

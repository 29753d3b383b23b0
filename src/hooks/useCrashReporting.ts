import { useEffect } from "react";

import { useAppContext } from "@/src/providers/AppProvider";

/** Reports uncaught errors while mounted. Returns the function that reports a caught one. */
export function useCrashReporting(): (error: unknown) => void {
    const { reporter, systemActions } = useAppContext();
    useEffect(
        () => systemActions.subscribeToUncaughtErrors(reporter.reportCrash),
        [reporter, systemActions],
    );
    return reporter.reportCrash;
}

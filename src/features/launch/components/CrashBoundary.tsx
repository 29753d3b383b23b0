import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { ErrorScreen } from "@/src/features/launch/screens/ErrorScreen";
import { useCrashReporting } from "@/src/hooks/useCrashReporting";

export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
    const reportCrash = useCrashReporting();
    return (
        <ErrorBoundary
            onError={reportCrash}
            fallbackRender={({ resetErrorBoundary }) => (
                <ErrorScreen cause="crash" onRetry={resetErrorBoundary} />
            )}
        >
            {children}
        </ErrorBoundary>
    );
}

import type { ReactElement } from "react";

import { Button } from "@/src/features/components/Button";
import { EmptyState } from "@/src/features/components/EmptyState";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import type { Run } from "@/src/types/runs.types";
import { needsMyZones } from "@/src/utils/runs/runZones";
import { hasValidLength } from "@/src/utils/runs/workoutLimits";

function formatCause(run: Run): string {
    if (needsMyZones(run)) return "No zones were recorded with this run.";
    if (run.readStatus === "failed") return "This run could not be read. Each sync tries it again.";
    if (!hasValidLength(run)) return "This run’s start and end times don’t look right.";
    return "This run has under a minute of heart rate.";
}

export function NoZoneDataSection({ run }: { run: Run }): ReactElement {
    const navigation = useAppNavigation();
    return (
        <EmptyState icon="heart-off-outline" title="No zone data" message={formatCause(run)}>
            {needsMyZones(run) && (
                <Button label="Set my zones" onPress={() => navigation.navigate("MyZones")} />
            )}
        </EmptyState>
    );
}

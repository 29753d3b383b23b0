import type { ReactElement } from "react";

import { Button } from "@/src/features/components/Button";
import { EmptyState } from "@/src/features/components/EmptyState";
import { MISSING_HEART_RATE_HINT } from "@/src/features/components/status/statusMessages";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import type { Run } from "@/src/types/runs.types";
import { needsMyZones } from "@/src/utils/runs/runZones";
import { hasValidLength } from "@/src/utils/runs/workoutLimits";

function getCause(run: Run): { title: string; message: string } {
    if (needsMyZones(run)) {
        return {
            title: "Recorded without zones",
            message: "This run counts once you set your own.",
        };
    }
    if (!hasValidLength(run)) {
        return {
            title: "Its times don’t look right",
            message: "It lasts over a week, or does not end after it starts.",
        };
    }
    return { title: "Too little heart rate", message: MISSING_HEART_RATE_HINT };
}

export function NoZoneDataSection({ run }: { run: Run }): ReactElement {
    const navigation = useAppNavigation();
    return (
        <EmptyState icon="heart-off-outline" {...getCause(run)}>
            {needsMyZones(run) && (
                <Button label="Set my zones" onPress={() => navigation.navigate("MyZones")} />
            )}
        </EmptyState>
    );
}

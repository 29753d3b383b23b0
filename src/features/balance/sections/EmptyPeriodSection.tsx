import type { ReactElement } from "react";

import { AppText } from "@/src/features/components/AppText";
import { Button } from "@/src/features/components/Button";
import { EmptyState } from "@/src/features/components/EmptyState";
import type { Period } from "@/src/types/time.types";

type Props = { latestPeriod: Period | null; onSelect(period: Period): void };

export function EmptyPeriodSection({ latestPeriod, onSelect }: Props): ReactElement {
    return (
        <EmptyState
            icon="run"
            title={latestPeriod ? "No shape to show" : "Record a run with your watch"}
            message="No runs with zone data in this period."
        >
            {latestPeriod ? (
                <Button
                    label={`Go to latest ${latestPeriod.granularity} with data`}
                    onPress={() => onSelect(latestPeriod)}
                />
            ) : (
                <AppText variant="caption" color="secondaryText" align="center">
                    Already have runs? Let your watch’s app share workouts and heart rate with your
                    phone’s health data, then pull down to refresh.
                </AppText>
            )}
        </EmptyState>
    );
}

import type { ReactElement } from "react";

import { EmptyState } from "@/src/features/components/EmptyState";
import { GranularityControl } from "@/src/features/components/periods/GranularityControl";
import { PeriodStepper } from "@/src/features/components/periods/PeriodStepper";
import { TabScreen } from "@/src/features/components/screen/TabScreen";
import { RunDataBoundary } from "@/src/features/components/status/RunDataBoundary";
import { VolumeChartSection } from "@/src/features/volume/sections/VolumeChartSection";
import { usePeriodContext } from "@/src/hooks/usePeriodContext";
import { useSelectionStore } from "@/src/hooks/useStores";
import { getClampedPeriod } from "@/src/utils/periods/periodContext";
import { isCounted } from "@/src/utils/runs/runQueries";

export function VolumeScreen(): ReactElement {
    const periodContext = usePeriodContext();
    const anchorMs = useSelectionStore((state) => state.anchorMs);
    const granularity = useSelectionStore((state) => state.granularity);
    const selectPeriod = useSelectionStore((state) => state.selectPeriod);
    const period = getClampedPeriod(periodContext, anchorMs, granularity);

    return (
        <TabScreen
            title="Volume"
            headerControl={
                periodContext.runLog.length > 0 && (
                    <GranularityControl
                        options={["day", "week", "month", "year"]}
                        value={granularity}
                    />
                )
            }
        >
            <RunDataBoundary>
                <PeriodStepper
                    periodContext={periodContext}
                    period={period}
                    onSelect={selectPeriod}
                />
                {periodContext.runLog.some(isCounted) ? (
                    <VolumeChartSection periodContext={periodContext} selectedPeriod={period} />
                ) : (
                    <EmptyState
                        icon="chart-bar-stacked"
                        title="No zone time yet"
                        message="Record a run with your watch. If your runs come without zones, set My zones in Settings."
                    />
                )}
            </RunDataBoundary>
        </TabScreen>
    );
}

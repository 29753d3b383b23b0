import type { ReactElement } from "react";

import { BalanceContent } from "@/src/features/balance/sections/BalanceContent";
import { GranularityControl } from "@/src/features/components/periods/GranularityControl";
import { TabScreen } from "@/src/features/components/screen/TabScreen";
import { RunDataBoundary } from "@/src/features/components/status/RunDataBoundary";
import { useBottomScrollAnchor } from "@/src/hooks/useBottomScrollAnchor";
import { usePeriodContext } from "@/src/hooks/usePeriodContext";
import { useSelectionStore } from "@/src/hooks/useStores";
import { getClampedPeriod } from "@/src/utils/periods/periodContext";

export function BalanceScreen(): ReactElement {
    const { scrollProps, anchorToBottom } = useBottomScrollAnchor();
    const periodContext = usePeriodContext();
    const anchorMs = useSelectionStore((state) => state.anchorMs);
    const granularity = useSelectionStore((state) =>
        state.granularity === "day" ? "week" : state.granularity,
    );
    return (
        <TabScreen
            title="Balance"
            headerControl={
                periodContext.runLog.length > 0 && (
                    <GranularityControl options={["week", "month", "year"]} value={granularity} />
                )
            }
            scrollProps={scrollProps}
        >
            <RunDataBoundary>
                <BalanceContent
                    periodContext={periodContext}
                    period={getClampedPeriod(periodContext, anchorMs, granularity)}
                    onTrendPress={anchorToBottom}
                />
            </RunDataBoundary>
        </TabScreen>
    );
}

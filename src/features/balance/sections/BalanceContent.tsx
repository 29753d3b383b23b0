import type { ReactElement } from "react";

import { BreakdownSection } from "@/src/features/balance/sections/BreakdownSection";
import { EmptyPeriodSection } from "@/src/features/balance/sections/EmptyPeriodSection";
import { LowIntensitySection } from "@/src/features/balance/sections/LowIntensitySection";
import { MissingZonesSection } from "@/src/features/balance/sections/MissingZonesSection";
import { TrendSection } from "@/src/features/balance/sections/TrendSection";
import { Zone3SourcesSection } from "@/src/features/balance/sections/Zone3SourcesSection";
import { ZoneCheckSection } from "@/src/features/balance/sections/ZoneCheckSection";
import { Banner } from "@/src/features/components/Banner";
import { PeriodPicker } from "@/src/features/components/periods/PeriodPicker";
import { HistoryLimitNotice } from "@/src/features/components/status/HistoryLimitNotice";
import { PyramidCard } from "@/src/features/components/zones/PyramidCard";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { usePeriodContext } from "@/src/hooks/usePeriodContext";
import { useSelectionStore, useSetting } from "@/src/hooks/useStores";
import type { Period } from "@/src/types/time.types";
import type { ZoneIndex } from "@/src/types/zones.types";
import { checkZones, findMissingZones } from "@/src/utils/balance/zoneAdvice";
import { buildBalance } from "@/src/utils/periods/balance";
import { getClampedPeriod } from "@/src/utils/periods/periodContext";

type Props = { onTrendPress(): void };

export function BalanceContent({ onTrendPress }: Props): ReactElement {
    const navigation = useAppNavigation();
    const periodContext = usePeriodContext();
    const targetModel = useSetting("targetModel");
    const zoneCheckDismissed = useSetting("zoneCheckDismissed");
    const selection = useSelectionStore((state) => state);

    const granularity = selection.granularity === "day" ? "week" : selection.granularity;
    const period = getClampedPeriod(periodContext, selection.anchorMs, granularity);
    const { summary, hasDriftWarning, zone3Sources, latestPeriodWithData } = buildBalance(
        periodContext,
        period,
    );
    const { zoneSec } = summary;

    function openZoneVolume(zoneIndex: ZoneIndex): void {
        selection.setHighlightedZone(zoneIndex);
        navigation.navigate("Tabs", { screen: "Volume" });
    }

    function selectTrendPeriod(trendPeriod: Period): void {
        onTrendPress();
        selection.selectPeriod(trendPeriod);
    }

    const missingZones = findMissingZones(periodContext.runLog);
    const zoneCheck = checkZones(periodContext.runLog, periodContext.todayMs);
    return (
        <>
            <PeriodPicker
                periodContext={periodContext}
                period={period}
                granularities={["week", "month", "year"]}
            />
            <HistoryLimitNotice startMs={period.startMs} />
            {hasDriftWarning && (
                <Banner
                    icon="trending-up"
                    tone="warning"
                    title="Easy runs may be drifting into Zone 3"
                    message={granularity === "week" ? undefined : "This week"}
                />
            )}
            {summary.runCount > 0 ? (
                <>
                    <PyramidCard
                        zoneSec={zoneSec}
                        granularity={granularity}
                        targetModel={targetModel}
                        onSelectZone={openZoneVolume}
                    />
                    <LowIntensitySection zoneSec={zoneSec} />
                </>
            ) : (
                <EmptyPeriodSection
                    latestPeriod={latestPeriodWithData}
                    onSelect={selection.selectPeriod}
                />
            )}
            {missingZones && <MissingZonesSection {...missingZones} />}
            {zoneCheck && !zoneCheckDismissed && <ZoneCheckSection {...zoneCheck} />}
            {zone3Sources.length > 0 && <Zone3SourcesSection runs={zone3Sources} />}
            {summary.runCount > 0 && (
                <BreakdownSection
                    zoneSec={zoneSec}
                    targetModel={targetModel}
                    onSelectZone={openZoneVolume}
                />
            )}
            <TrendSection
                runLog={periodContext.runLog}
                selectedPeriod={period}
                onSelect={selectTrendPeriod}
            />
        </>
    );
}

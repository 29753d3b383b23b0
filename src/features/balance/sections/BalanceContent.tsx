import type { ReactElement } from "react";

import { BreakdownSection } from "@/src/features/balance/sections/BreakdownSection";
import { DriftWarningSection } from "@/src/features/balance/sections/DriftWarningSection";
import { EmptyPeriodSection } from "@/src/features/balance/sections/EmptyPeriodSection";
import { MissingZonesSection } from "@/src/features/balance/sections/MissingZonesSection";
import { NextStepSection } from "@/src/features/balance/sections/NextStepSection";
import { TrendSection } from "@/src/features/balance/sections/TrendSection";
import { Zone3SourcesSection } from "@/src/features/balance/sections/Zone3SourcesSection";
import { ZoneCheckSection } from "@/src/features/balance/sections/ZoneCheckSection";
import { PeriodStepper } from "@/src/features/components/periods/PeriodStepper";
import { HistoryLimitNotice } from "@/src/features/components/status/HistoryLimitNotice";
import { PyramidCard } from "@/src/features/components/zones/PyramidCard";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useSelectionStore, useSetting } from "@/src/hooks/useStores";
import type { Period } from "@/src/types/time.types";
import type { ZoneIndex } from "@/src/types/zones.types";
import { buildBalance } from "@/src/utils/balance/balance";
import type { PeriodContext } from "@/src/utils/periods/periodContext";
import { findCurrentThresholds } from "@/src/utils/runs/runQueries";

type Props = { periodContext: PeriodContext; period: Period; onTrendPress(): void };

export function BalanceContent({ periodContext, period, onTrendPress }: Props): ReactElement {
    const navigation = useAppNavigation();
    const zoneCheckDismissed = useSetting("zoneCheckDismissed");
    const thresholdsBpm = findCurrentThresholds(periodContext.runLog, useSetting("myZones"));
    const selectPeriod = useSelectionStore((state) => state.selectPeriod);
    const setHighlightedZone = useSelectionStore((state) => state.setHighlightedZone);
    const requestScroll = useSelectionStore((state) => state.requestScroll);
    const { summary, hasDriftWarning, nextStep, zone3Sources } = buildBalance(
        periodContext,
        period,
    );
    const hasShape = summary.runCount > 0;
    const missingZones = <MissingZonesSection runLog={periodContext.runLog} />;

    function openZoneVolume(zoneIndex: ZoneIndex): void {
        setHighlightedZone(zoneIndex);
        requestScroll();
        navigation.navigate("Tabs", { screen: "Volume" });
    }

    function selectTrendPeriod(trendPeriod: Period): void {
        onTrendPress();
        selectPeriod(trendPeriod);
    }

    return (
        <>
            <PeriodStepper periodContext={periodContext} period={period} onSelect={selectPeriod} />
            <HistoryLimitNotice startMs={period.startMs} />
            {hasDriftWarning && <DriftWarningSection granularity={period.granularity} />}
            {hasShape ? (
                <PyramidCard
                    periodContext={periodContext}
                    period={period}
                    rowDetail="ideal"
                    onSelectZone={openZoneVolume}
                />
            ) : (
                <>
                    {missingZones}
                    <EmptyPeriodSection
                        periodContext={periodContext}
                        period={period}
                        onSelect={selectPeriod}
                    />
                </>
            )}
            {nextStep !== null && thresholdsBpm && (
                <NextStepSection text={nextStep} thresholdsBpm={thresholdsBpm} />
            )}
            {hasShape && missingZones}
            {!zoneCheckDismissed && <ZoneCheckSection periodContext={periodContext} />}
            {zone3Sources && <Zone3SourcesSection {...zone3Sources} />}
            {hasShape && (
                <BreakdownSection zoneSec={summary.zoneSec} onSelectZone={openZoneVolume} />
            )}
            <TrendSection
                key={period.granularity}
                periodContext={periodContext}
                selectedPeriod={period}
                onSelect={selectTrendPeriod}
            />
        </>
    );
}

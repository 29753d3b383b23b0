import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { LegendSection } from "@/src/features/calendar/sections/LegendSection";
import { MonthGridSection } from "@/src/features/calendar/sections/MonthGridSection";
import { PeriodStepper } from "@/src/features/components/periods/PeriodStepper";
import { TabScreen } from "@/src/features/components/screen/TabScreen";
import { RunDataBoundary } from "@/src/features/components/status/RunDataBoundary";
import { useHorizontalSwipe } from "@/src/hooks/useHorizontalSwipe";
import { usePeriodContext } from "@/src/hooks/usePeriodContext";
import type { Period } from "@/src/types/time.types";
import { buildMonthGrid } from "@/src/utils/periods/monthGrid";
import { getAnchorMs, getClampedPeriod } from "@/src/utils/periods/periodContext";
import { shiftPeriod } from "@/src/utils/periods/periods";

export function CalendarScreen(): ReactElement {
    const periodContext = usePeriodContext();
    // `null` follows the current month.
    const [anchorMs, setAnchorMs] = useState<number | null>(null);
    const month = getClampedPeriod(periodContext, anchorMs, "month");

    function selectMonth(period: Period): void {
        setAnchorMs(getAnchorMs(period, periodContext.todayMs));
    }

    const swipeHandlers = useHorizontalSwipe((direction) =>
        selectMonth(shiftPeriod(month, direction)),
    );

    return (
        <TabScreen title="Calendar">
            <RunDataBoundary>
                <PeriodStepper
                    periodContext={periodContext}
                    period={month}
                    onSelect={selectMonth}
                />
                <View testID="month-grid" {...swipeHandlers}>
                    <MonthGridSection weeks={buildMonthGrid(periodContext, month)} />
                </View>
                <LegendSection />
            </RunDataBoundary>
        </TabScreen>
    );
}

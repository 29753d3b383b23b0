import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { LegendSection } from "@/src/features/calendar/sections/LegendSection";
import { MonthGridSection } from "@/src/features/calendar/sections/MonthGridSection";
import { PeriodStepper } from "@/src/features/components/periods/PeriodStepper";
import { TabScreen } from "@/src/features/components/screen/TabScreen";
import { RunDataBoundary } from "@/src/features/components/status/RunDataBoundary";
import { useHorizontalSwipe } from "@/src/hooks/useHorizontalSwipe";
import { useTimeline } from "@/src/hooks/useTimeline";
import type { Period } from "@/src/types/time.types";
import { buildMonthGrid } from "@/src/utils/periods/monthGrid";
import { shiftPeriod } from "@/src/utils/periods/periods";
import { getClampedPeriod } from "@/src/utils/periods/timeline";

export function CalendarScreen(): ReactElement {
    const timeline = useTimeline();
    // `null` follows the current month.
    const [anchorMs, setAnchorMs] = useState<number | null>(null);
    const month = getClampedPeriod(timeline, anchorMs ?? timeline.todayMs, "month");

    function selectMonth({ startMs, endMs }: Period): void {
        setAnchorMs(endMs > timeline.todayMs ? null : startMs);
    }

    const swipeHandlers = useHorizontalSwipe((direction) =>
        selectMonth(shiftPeriod(month, direction)),
    );

    return (
        <TabScreen title="Calendar">
            <RunDataBoundary>
                <PeriodStepper timeline={timeline} period={month} onSelect={selectMonth} />
                <View testID="month-grid" {...swipeHandlers}>
                    <MonthGridSection weeks={buildMonthGrid(timeline, month)} />
                </View>
                <LegendSection />
            </RunDataBoundary>
        </TabScreen>
    );
}

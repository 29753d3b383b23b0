import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { EasyShareBar } from "@/src/features/components/zones/EasyShareBar";
import { Pyramid } from "@/src/features/components/zones/Pyramid";
import { PyramidFooter } from "@/src/features/components/zones/PyramidFooter";
import { VerdictChip } from "@/src/features/components/zones/VerdictChip";
import { useSetting } from "@/src/hooks/useStores";
import type { Period } from "@/src/types/time.types";
import { formatEasyShare } from "@/src/utils/format/shares";
import { formatVerdictReason } from "@/src/utils/format/verdictReason";
import type { PeriodContext } from "@/src/utils/periods/periodContext";
import { containsTime } from "@/src/utils/periods/periods";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";
import { isCounted, listEntries } from "@/src/utils/runs/runQueries";
import { EASY_TARGET_PCT, IDEAL_ZONE_PCT } from "@/src/utils/zones/idealShapes";
import { getVerdict } from "@/src/utils/zones/verdict";
import { getIntensityShares } from "@/src/utils/zones/zoneValues";

// On a narrower display, the large figure would push the verdict to a line of its own.
const MIN_LARGE_FIGURE_WIDTH = 360;

type Props = { periodContext: PeriodContext; period: Period } & Pick<
    ComponentProps<typeof Pyramid>,
    "rowDetail" | "onSelectZone"
>;

/** Renders nothing for a period without a counted run. */
export function PyramidCard({
    periodContext: { runLog, todayMs },
    period,
    ...pyramidProps
}: Props): ReactElement | null {
    const isCompact = useWindowDimensions().width < MIN_LARGE_FIGURE_WIDTH;
    const targetModel = useSetting("targetModel");
    const newestRun = listEntries(runLog, period).findLast(isCounted)?.run;
    if (!newestRun) return null;

    const { zoneSec } = summarizePeriod(runLog, period);
    const easyShare = formatEasyShare(zoneSec, 1);
    // A single day is not meant to be balanced, so it gets no verdict and no target.
    const hasVerdict = period.granularity !== "day";

    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <View
                    accessible
                    aria-label={`${easyShare} easy${hasVerdict ? `, target ${EASY_TARGET_PCT}%` : ""}`}
                >
                    <AppText variant={isCompact ? "title" : "figure"} maxFontSizeMultiplier={1.5}>
                        {easyShare}
                        <AppText variant={isCompact ? "label" : "heading"}> easy</AppText>
                    </AppText>
                    <AppText variant="caption" color="secondaryText">
                        Zones 1 + 2{containsTime(period, todayMs) && ", so far"}
                    </AppText>
                </View>
                {hasVerdict && (
                    <VerdictChip verdict={getVerdict(zoneSec)} targetModel={targetModel} />
                )}
            </View>
            {hasVerdict && <EasyShareBar easyPct={getIntensityShares(zoneSec).easyPct} />}
            <Pyramid
                zoneSec={zoneSec}
                idealPct={IDEAL_ZONE_PCT[targetModel]}
                thresholdsBpm={newestRun.thresholdsBpm}
                {...pyramidProps}
            />
            {hasVerdict && (
                <AppText>{formatVerdictReason(zoneSec, period.granularity, targetModel)}</AppText>
            )}
            <PyramidFooter targetModel={targetModel} thresholdSource={newestRun.thresholdSource} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: 10, paddingBottom: 0 },
    header: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "flex-start",
        justifyContent: "space-between",
        columnGap: 4,
    },
});

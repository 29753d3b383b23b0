import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { CardFooter } from "@/src/features/components/CardFooter";
import { Statistic } from "@/src/features/components/Statistic";
import { DistributionChart } from "@/src/features/myZones/components/DistributionChart";
import type { ZoneThresholds, ZoneValues } from "@/src/types/zones.types";
import { sumValues } from "@/src/utils/collections/arrays";
import { formatEasyShare } from "@/src/utils/format/shares";
import { formatEasyLimit } from "@/src/utils/format/zoneText";
import { getOpenBounds } from "@/src/utils/zones/zoneBounds";
import type { ZonePreview } from "@/src/utils/zones/zonePreview";
import { computeZoneSec } from "@/src/utils/zones/zoneTime";

type Props = {
    preview: ZonePreview;
    currentThresholdsBpm: ZoneThresholds | null;
    /** `null` while the form is incomplete. The chart then shows the current zones. */
    newThresholdsBpm: ZoneThresholds | null;
};

function formatEasyValue(zoneSec: ZoneValues): string {
    return sumValues(zoneSec) === 0 ? "No zones yet" : `${formatEasyShare(zoneSec, 0)} easy`;
}

export function PreviewSection({
    preview: { runCount, histogram, currentZoneSec },
    currentThresholdsBpm,
    newThresholdsBpm,
}: Props): ReactElement {
    const thresholdsBpm = newThresholdsBpm ?? currentThresholdsBpm;
    const fallbackTitle = currentThresholdsBpm ? "Your zones now" : "Your zones appear here";
    return (
        <Card>
            <View>
                <AppText variant="heading" role="heading">
                    {newThresholdsBpm ? formatEasyLimit(newThresholdsBpm) : fallbackTitle}
                </AppText>
                <AppText color="secondaryText">Easy means you can talk in full sentences.</AppText>
            </View>
            <DistributionChart histogram={histogram} thresholdsBpm={thresholdsBpm} />
            {runCount > 0 && (
                <CardFooter>
                    <Statistic
                        label={`Last ${runCount === 1 ? "run" : `${runCount} runs`}, as now`}
                        value={formatEasyValue(currentZoneSec)}
                    />
                    {newThresholdsBpm && (
                        <Statistic
                            label="With these zones"
                            value={formatEasyValue(
                                computeZoneSec(histogram, getOpenBounds(newThresholdsBpm)),
                            )}
                        />
                    )}
                </CardFooter>
            )}
        </Card>
    );
}

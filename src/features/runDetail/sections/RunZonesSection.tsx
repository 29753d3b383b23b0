import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { ProgressBar } from "@/src/features/components/ProgressBar";
import { ZONE_COLORS } from "@/src/theme/colors";
import type { ZonedRun } from "@/src/types/runs.types";
import { formatZoneName } from "@/src/utils/format/labels";
import { formatHoursAndMinutes, formatZoneTime } from "@/src/utils/format/quantities";
import { formatZoneShare } from "@/src/utils/format/shares";
import { formatZoneRange } from "@/src/utils/format/zoneText";
import { isEstimated, isHistogram } from "@/src/utils/heartRate/heartRateTime";
import { getCoveragePct, hasLowCoverage } from "@/src/utils/runs/coverage";
import { DESCENDING_ZONE_INDEXES, getZonePct } from "@/src/utils/zones/zoneValues";

function formatInterval(intervalSec: number): string {
    return intervalSec < 55
        ? `${5 * Math.round(intervalSec / 5)} s`
        : formatHoursAndMinutes(intervalSec);
}

export function RunZonesSection({ run }: { run: ZonedRun }): ReactElement {
    const zonePct = getZonePct(run.zoneSec);
    return (
        <Card title="Time in zones">
            {DESCENDING_ZONE_INDEXES.map((zoneIndex) => (
                <View key={zoneIndex} accessible style={styles.zone}>
                    <View style={styles.labels}>
                        <AppText variant="label">{formatZoneName(zoneIndex)}</AppText>
                        <AppText variant="caption" color="secondaryText" style={styles.range}>
                            {formatZoneRange(zoneIndex, run.thresholdsBpm)}
                        </AppText>
                        <View style={styles.values}>
                            <AppText variant="label">
                                {formatZoneTime(run.zoneSec[zoneIndex])}
                            </AppText>
                            <AppText
                                variant="caption"
                                color="secondaryText"
                                align="right"
                                style={styles.share}
                            >
                                {formatZoneShare(zonePct, zoneIndex, 1)}
                            </AppText>
                        </View>
                    </View>
                    <ProgressBar valuePct={zonePct[zoneIndex]} color={ZONE_COLORS[zoneIndex]} />
                </View>
            ))}
            <AppText variant="caption" color="secondaryText">
                {run.thresholdSource === "workout"
                    ? "Zones recorded with this run"
                    : "Zones from My zones in Settings"}
            </AppText>
            {isHistogram(run.heartRate) && isEstimated(run.heartRate) && (
                <AppText variant="captionStrong">
                    Estimated from a reading about every{" "}
                    {formatInterval(run.heartRate.readingIntervalSec)}
                </AppText>
            )}
            {hasLowCoverage(run.heartRateSec, run.durationSec) && (
                <AppText variant="captionStrong" color="warningText">
                    Heart rate covers {getCoveragePct(run.heartRateSec, run.durationSec)}% of this
                    run
                </AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    zone: { gap: 4 },
    labels: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
    range: { flexGrow: 1 },
    values: { flexDirection: "row", alignItems: "baseline", gap: 6 },
    share: { minWidth: 42, fontVariant: ["tabular-nums"] },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { TRACE_HEIGHT, TraceChart } from "@/src/features/runDetail/components/TraceChart";
import { type TraceState, useHeartRateTrace } from "@/src/hooks/useHeartRateTrace";
import type { Run } from "@/src/types/runs.types";
import type { HeartRateTrace } from "@/src/utils/charts/heartRateTrace";
import { formatCount, formatSpokenMinutes } from "@/src/utils/format/quantities";
import { getZone3StartBpm } from "@/src/utils/zones/zoneBounds";

const MESSAGES: Record<Exclude<TraceState["status"], "ready">, string> = {
    loading: "Reading heart rate…",
    noAccess: "The chart needs access to this run’s health data.",
    empty: "This run’s heart rate is no longer in your health data.",
    failed: "Couldn’t read the chart. Open this run again to retry.",
};

function formatSpokenTrace(run: Run, { segments, lowestBpm, peak }: HeartRateTrace): string {
    const formatOffset = (timeMs: number): string =>
        formatSpokenMinutes((timeMs - run.startMs) / 1000);
    const zone3StartBpm = run.hasZoneData ? getZone3StartBpm(run.thresholdsBpm) : Infinity;
    const zone3Point = segments.flat().find(({ bpm }) => bpm >= zone3StartBpm);
    const sentences = [
        `Heart rate ranged from ${lowestBpm} to ${peak.bpm} bpm, and peaked after ${formatOffset(peak.timestampMs)}.`,
        zone3Point && `It first reached Zone 3 after ${formatOffset(zone3Point.timestampMs)}.`,
        segments.length > 1 && `The line has ${formatCount(segments.length - 1, "gap")}.`,
    ];
    return sentences.filter(Boolean).join(" ");
}

/** Every state has the height of the chart, so nothing moves when the read ends. */
export function TraceSection({ run }: { run: Run }): ReactElement {
    const state = useHeartRateTrace(run);
    return (
        <Card
            title="Heart rate"
            detail={state.status === "ready" ? `Peak ${state.trace.peak.bpm} bpm` : undefined}
        >
            {state.status === "ready" ? (
                <View
                    accessible
                    role="img"
                    aria-label={formatSpokenTrace(run, state.trace)}
                    style={styles.body}
                >
                    <TraceChart run={run} trace={state.trace} />
                </View>
            ) : (
                <View style={[styles.body, styles.message]}>
                    <AppText color="secondaryText" align="center">
                        {MESSAGES[state.status]}
                    </AppText>
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    body: { height: TRACE_HEIGHT },
    message: { justifyContent: "center" },
});

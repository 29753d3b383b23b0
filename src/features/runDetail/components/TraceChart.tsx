import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Path, Rect, Svg } from "react-native-svg";

import { ChartLabel } from "@/src/features/components/ChartLabel";
import { useMeasuredWidth } from "@/src/hooks/useMeasuredWidth";
import { ZONE_COLORS } from "@/src/theme/colors";
import { useColors } from "@/src/theme/useColors";
import type { HeartRateSample } from "@/src/types/health.types";
import type { Run } from "@/src/types/runs.types";
import { getTraceAxis, type HeartRateTrace } from "@/src/utils/charts/heartRateTrace";
import { formatHoursAndMinutes } from "@/src/utils/format/quantities";
import { getLengthMs } from "@/src/utils/periods/intervals";

const PLOT_HEIGHT = 150;
const AXIS_WIDTH = 32;
const LABEL_HEIGHT = 16;
const MIN_LABEL_DISTANCE = 11;

export const TRACE_HEIGHT = PLOT_HEIGHT + LABEL_HEIGHT + 4;

type Props = { run: Run; trace: HeartRateTrace };

export function TraceChart({ run, trace }: Props): ReactElement {
    const colors = useColors();
    const { width, onLayout } = useMeasuredWidth();
    const thresholdsBpm = run.hasZoneData ? run.thresholdsBpm : null;
    const { minBpm, maxBpm } = getTraceAxis(trace, thresholdsBpm);

    const getX = (timeMs: number): number => (width * (timeMs - run.startMs)) / getLengthMs(run);
    const getY = (bpm: number): number => (PLOT_HEIGHT * (maxBpm - bpm)) / (maxBpm - minBpm);
    const formatPoint = ({ timestampMs, bpm }: HeartRateSample): string =>
        `${getX(timestampMs).toFixed(1)} ${getY(bpm).toFixed(1)}`;
    // The short last line makes a segment of one point visible as a dot.
    const path = trace.segments
        .map((points) => `M${points.map(formatPoint).join("L")}h0.1`)
        .join("");

    const boundsBpm = thresholdsBpm?.filter((bpm) => bpm < maxBpm) ?? [];
    const bandEdgesY = [minBpm, ...boundsBpm, maxBpm].map(getY);
    const ticksBpm = thresholdsBpm ? boundsBpm : [trace.lowestBpm, trace.peak.bpm];
    const doTicksOverlap = ticksBpm
        .slice(1)
        .some((bpm, index) => getY(ticksBpm[index]) - getY(bpm) < MIN_LABEL_DISTANCE);

    return (
        <>
            {ticksBpm
                .filter((_, index) => !doTicksOverlap || index % 2 === 1)
                .map((bpm) => (
                    <ChartLabel
                        key={bpm}
                        style={[styles.tick, { top: getY(bpm) - LABEL_HEIGHT / 2 }]}
                    >
                        {bpm}
                    </ChartLabel>
                ))}
            <View onLayout={onLayout} style={styles.plot}>
                <Svg width="100%" height={PLOT_HEIGHT}>
                    {bandEdgesY.slice(1).map((topY, index) => (
                        <Rect
                            key={index}
                            y={topY}
                            width="100%"
                            height={bandEdgesY[index] - topY}
                            fill={thresholdsBpm ? ZONE_COLORS[index] : colors.mutedFill}
                            fillOpacity={0.24}
                        />
                    ))}
                    <Path
                        d={path}
                        fill="none"
                        stroke={colors.text}
                        strokeWidth={1.25}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                    <Circle
                        cx={getX(trace.peak.timestampMs)}
                        cy={getY(trace.peak.bpm)}
                        r={3}
                        fill={colors.text}
                    />
                </Svg>
                <View style={styles.timeAxis}>
                    <ChartLabel>0</ChartLabel>
                    <ChartLabel>
                        {formatHoursAndMinutes(getLengthMs(run) / 1000)}
                        {run.pauses.length > 0 && " with pauses"}
                    </ChartLabel>
                </View>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    tick: { position: "absolute" },
    plot: { marginLeft: AXIS_WIDTH, gap: 4 },
    timeAxis: { flexDirection: "row", justifyContent: "space-between" },
});

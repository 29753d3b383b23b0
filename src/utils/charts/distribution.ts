import type { HeartRateHistogram, ZoneThresholds } from "@/src/types/zones.types";

const DEFAULT_RANGE_BPM = { start: 80, end: 190 };
// Leaves room for the labels of Zones 1 and 5.
const MIN_OUTER_ZONE_BPM = 14;

/** In a coordinate system with x in bpm and y from 0 at the tallest bar to 1 at the baseline. */
type DistributionGeometry = {
    /** The start of the axis, each threshold, and the end of the axis. */
    edgesBpm: number[];
    /** One SVG path between each pair of edges. */
    paths: string[];
};

export function computeDistributionGeometry(
    { minBpm, durationsSec }: HeartRateHistogram,
    thresholdsBpm: ZoneThresholds | [],
): DistributionGeometry {
    const edgesBpm = [
        Math.min(DEFAULT_RANGE_BPM.start, Math.min(...thresholdsBpm) - 2 * MIN_OUTER_ZONE_BPM),
        ...thresholdsBpm,
        Math.max(DEFAULT_RANGE_BPM.end, Math.max(...thresholdsBpm) + MIN_OUTER_ZONE_BPM),
    ];
    const maxSec = Math.max(1, ...durationsSec);
    const paths = edgesBpm.slice(1).map((endBpm, index) => {
        let path = `M${edgesBpm[index]} 1`;
        for (let bpm = edgesBpm[index]; bpm < endBpm; bpm++) {
            path += `V${(1 - (durationsSec[bpm - minBpm] ?? 0) / maxSec).toFixed(3)}h1`;
        }
        return `${path}V1Z`;
    });
    return { edgesBpm, paths };
}

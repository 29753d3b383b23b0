const MIN_COVERAGE_PCT = 90;

export function hasLowCoverage(heartRateSec: number, durationSec: number): boolean {
    return 100 * heartRateSec < MIN_COVERAGE_PCT * durationSec;
}

/** Rounded down, so that low coverage never reads as 90%. */
export function getCoveragePct(heartRateSec: number, durationSec: number): number {
    return Math.floor((100 * heartRateSec) / durationSec);
}

import { checkZones, findMissingZones } from "@/src/utils/balance/zoneChecks";
import { buildHeartRate, buildRun, buildTestRunLog, NOW_MS } from "@/tests/support/builders";

/** Checks two runs of 1,000 s. Their Zone 3 starts at 140 bpm, which is 75% of 186.7. */
function checkRuns({ easySec = 799, peakBpm = 187, month = "2027-01" }) {
    const heartRate = buildHeartRate({ 130: easySec, [peakBpm]: 1000 - easySec });
    const runs = ["01", "02"].map((day) => buildRun(`${month}-${day}`, { heartRate }));
    return checkZones(buildTestRunLog(runs), NOW_MS);
}

test("Zone 3 under 75% of the peak, with under 80% easy, is reported", () => {
    expect(checkRuns({})).toMatchObject({ zone3StartBpm: 140, peakBpm: 187 });
});

test.each([
    ["Zone 3 at 75% of the peak", { peakBpm: 186 }],
    ["80% easy", { easySec: 800 }],
    ["no run in the last 12 weeks", { month: "2026-10" }],
])("%s is not reported", (_, options) => {
    expect(checkRuns(options)).toBeNull();
});

test("the watch's zones are not offered when the newest run lacks them", () => {
    const runs = [buildRun("2025-01-01"), buildRun("2027-01-01", { zoneBoundsBpm: null })];
    expect(findMissingZones(buildTestRunLog(runs))).toEqual({
        runCount: 1,
        watchThresholdsBpm: null,
    });
});

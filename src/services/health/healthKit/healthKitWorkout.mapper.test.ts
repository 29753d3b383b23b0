import { mapHealthKitWorkout } from "@/src/services/health/healthKit/healthKitWorkout.mapper";

const EVENT_TYPES = { pause: 1, resume: 2, lap: 3, motionPaused: 5, motionResumed: 6 };

test.each([
    ["a pause that is never resumed", { 10: "pause" }, [[10, 100]]],
    ["a repeated pause", { 10: "pause", 15: "pause", 20: "resume" }, [[10, 20]]],
    ["a resume without a pause", { 10: "resume", 20: "lap" }, []],
    ["an automatic pause", { 10: "motionPaused", 20: "motionResumed" }, [[10, 20]]],
    ["an automatic pause resumed manually", { 10: "motionPaused", 20: "resume" }, [[10, 20]]],
    [
        "motion during a manual pause",
        { 10: "pause", 20: "motionResumed", 30: "resume" },
        [[10, 30]],
    ],
])("maps %s", (_, eventsByTimeMs, expected) => {
    const proxy = {
        startDate: new Date(0),
        endDate: new Date(100),
        duration: { quantity: 0.1 },
        sourceRevision: { source: { bundleIdentifier: "com.apple.health" } },
        events: Object.entries(eventsByTimeMs).map(([timeMs, name]) => ({
            type: EVENT_TYPES[name],
            startDate: new Date(Number(timeMs)),
        })),
    };
    const { pauses } = mapHealthKitWorkout(proxy, null, []);
    expect(pauses.map(({ startMs, endMs }) => [startMs, endMs])).toEqual(expected);
});

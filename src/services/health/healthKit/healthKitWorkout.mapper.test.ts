import { buildWorkout } from "@/dev/fakes/fakeHealthKitObjects";
import { mapHealthKitWorkout } from "@/src/services/health/healthKit/healthKitWorkout.mapper";
import { buildRecording } from "@/tests/support/builders";

const EVENT_TYPES = { pause: 1, resume: 2, lap: 3, motionPaused: 5, motionResumed: 6 };

test.each([
    ["a pause that is never resumed", { 10: "pause" }, [[10, 100]]],
    ["a repeated pause", { 10: "pause", 15: "pause", 20: "resume" }, [[10, 20]]],
    ["a resume without a pause", { 10: "resume", 20: "lap" }, []],
    ["a motion pause that is never resumed", { 10: "motionPaused" }, []],
    ["motion during a pause", { 10: "pause", 20: "motionResumed", 30: "resume" }, [[10, 30]]],
])("maps %s", (_, eventsByTimeMs, expected) => {
    const events = Object.entries(eventsByTimeMs).map(([timeMs, name]) => ({
        type: EVENT_TYPES[name],
        startDate: new Date(Number(timeMs)),
    }));
    const { pauses } = mapHealthKitWorkout(
        { ...buildWorkout(buildRecording(0, { endMs: 100 })), events },
        [],
    );
    expect(pauses.map(({ startMs, endMs }) => [startMs, endMs])).toEqual(expected);
});

test.each([
    ["America/St_Johns", "2026-07-01", -2.5 * 3600],
    ["Europe/London", "2027-01-01", 0],
    ["UTC", "2027-01-01", null],
    ["Not/AZone", "2027-01-01", null],
])("maps the time zone %s on %s to the offset %s", (HKTimeZone, date, expected) => {
    const proxy = { ...buildWorkout(buildRecording(date)), metadata: { HKTimeZone } };
    expect(mapHealthKitWorkout(proxy, []).utcOffsetSec).toBe(expected);
});

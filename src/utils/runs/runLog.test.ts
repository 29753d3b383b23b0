import { buildAnnotation, buildTestRunLog, buildMyZones, buildRun } from "@/tests/support/builders";

function buildRunAt(id, time, minutes, overrides = {}) {
    return buildRun(`2027-01-12T${time}`, { zoneMinutes: [minutes, 0, 0, 0, 0], id, ...overrides });
}

function listIds(runs, annotations) {
    return buildTestRunLog(runs, annotations).map((entry) => entry.run.id);
}

describe("duplicates", () => {
    test("an overlap of half the shorter run is a duplicate", () => {
        expect(listIds([buildRunAt("a", "08:00", 60), buildRunAt("b", "08:50", 20)])).toEqual([
            "a",
        ]);
    });

    test("an overlap under half the shorter run is not a duplicate", () => {
        expect(listIds([buildRunAt("a", "08:00", 60), buildRunAt("b", "08:50:01", 20)])).toEqual([
            "a",
            "b",
        ]);
    });

    test("equal duplicates are ranked by id", () => {
        expect(listIds([buildRunAt("b", "08:00", 60), buildRunAt("a", "08:00", 60)])).toEqual([
            "a",
        ]);
    });

    test.each([
        [65, "recorded"],
        [67, "fallback"],
    ])(
        "60 min with recorded bounds against %i min with fallback bounds keeps the %s run",
        (minutes, expected) => {
            const fallbackRun = buildRunAt("fallback", "08:00", minutes, {
                zoneBoundsBpm: null,
                myZones: buildMyZones([120, 140, 160, 180]),
            });
            expect(listIds([buildRunAt("recorded", "08:00", 60), fallbackRun])).toEqual([expected]);
        },
    );

    test("a run that overlaps only a duplicate is kept", () => {
        const runs = [
            buildRunAt("a", "08:00", 60),
            buildRunAt("b", "08:40", 40),
            buildRunAt("c", "09:05", 20),
        ];
        expect(listIds(runs)).toEqual(["a", "c"]);
    });

    test("a fragment does not hide the full run when neither has zone data", () => {
        const fragment = buildRun("2027-01-12T08:00", {
            zoneMinutes: [5, 0, 0, 0, 0],
            zoneBoundsBpm: null,
            id: "a",
        });
        const fullRun = buildRun("2027-01-12T08:00", {
            zoneMinutes: [60, 0, 0, 0, 0],
            zoneBoundsBpm: null,
            id: "b",
        });
        expect(listIds([fragment, fullRun])).toEqual(["b"]);
    });

    test("a long run hides a fragment that follows another fragment", () => {
        const runs = [
            buildRunAt("a", "08:00", 60),
            buildRunAt("b", "08:05", 5),
            buildRunAt("c", "08:30", 5),
        ];
        expect(listIds(runs)).toEqual(["a"]);
    });

    test("excluding a run does not restore its copy", () => {
        const run = buildRunAt("a", "08:00", 60);
        const exclusion = buildAnnotation(run, { excluded: true });
        expect(listIds([run, buildRunAt("b", "08:01", 58)], [exclusion])).toEqual(["a"]);
    });

    test("a workout longer than 7 days hides no run", () => {
        const oversized = buildRun("2027-01-01T08:00", {
            zoneMinutes: [20 * 24 * 60, 0, 0, 0, 0],
            zoneBoundsBpm: null,
            id: "a",
        });
        const run = buildRun("2027-01-12T08:00", {
            zoneMinutes: [30, 0, 0, 0, 0],
            zoneBoundsBpm: null,
            id: "b",
        });
        expect(listIds([oversized, run])).toEqual(["a", "b"]);
    });
});

describe("annotations", () => {
    const annotation = buildAnnotation(buildRunAt("old", "08:00", 60), {
        note: "Windy",
        excluded: true,
    });

    function listNotedIds(runs) {
        return buildTestRunLog(runs, [annotation])
            .filter(({ notes }) => notes.length > 0)
            .map(({ run }) => run.id);
    }

    test("a note goes to the run that it overlaps most", () => {
        expect(listNotedIds([buildRunAt("a", "08:00", 20), buildRunAt("b", "08:20", 25)])).toEqual([
            "b",
        ]);
    });

    test("a note does not go to a run that only touches it", () => {
        expect(listNotedIds([buildRunAt("a", "07:30", 30), buildRunAt("b", "09:00", 30)])).toEqual(
            [],
        );
    });

    test("a run keeps its annotation when its times change", () => {
        expect(buildTestRunLog([buildRunAt("old", "18:00", 60)], [annotation])).toMatchObject([
            { excluded: true, notes: [annotation] },
        ]);
    });
});

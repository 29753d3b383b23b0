import { findZone3Sources } from "@/src/utils/balance/zone3Sources";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";
import { buildTestRunLog, buildRun, DAY_MS } from "@/tests/support/builders";

const DRIFTED = [3, 38, 9, 0, 0];
const EASY = [20, 30, 0, 0, 0];

function findSources(zoneMinutesByRun) {
    const runs = zoneMinutesByRun.map((zoneMinutes, index) =>
        buildRun(index * DAY_MS, { zoneMinutes }),
    );
    const { zoneSec } = summarizePeriod(buildTestRunLog(runs), { startMs: 0, endMs: Infinity });
    return findZone3Sources(runs, zoneSec);
}

function selectSourceMinutes(zoneMinutesByRun) {
    return findSources(zoneMinutesByRun).runs.map((run) => run.zoneSec[2] / 60);
}

test("hard runs and the runs after the third are summed apart", () => {
    const runs = [[10, 10, 50, 30, 0], ...Array(4).fill(DRIFTED)];
    expect(findSources(runs)).toMatchObject({ hardRunsSec: 3000, otherRunsSec: 540 });
});

test("over 20% in Zone 3 selects the three largest sources, in descending order", () => {
    const runs = [10, 40, 20, 30].map((minutes) => [10, 10, minutes, 0, 0]);
    expect(selectSourceMinutes(runs)).toEqual([40, 30, 20]);
});

test("five drifted runs are sources although their week is at 18%", () => {
    expect(selectSourceMinutes(Array(5).fill(DRIFTED))).toEqual([9, 9, 9]);
});

test("two drifted runs of four are the only sources", () => {
    expect(selectSourceMinutes([DRIFTED, DRIFTED, EASY, EASY])).toEqual([9, 9]);
});

test.each([
    ["one drifted run", [DRIFTED]],
    ["two drifted runs of five", [DRIFTED, DRIFTED, EASY, EASY, EASY]],
    ["runs with exactly 10% in Zone 3", Array(2).fill([40, 50, 10, 0, 0])],
    ["runs with exactly 5% in Zone 4", Array(2).fill([30, 50, 15, 5, 0])],
])("a period with %s has no sources", (_, runs) => {
    expect(findSources(runs)).toBeNull();
});

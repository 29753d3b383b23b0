import { generateTraining } from "@/dev/scenarios/training";
import { getPeriod, listPeriods } from "@/src/utils/periods/periods";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";
import { getVerdict } from "@/src/utils/zones/verdict";
import { NOW_MS, parseTime } from "@/tests/support/builders";
import { createDevice } from "@/tests/support/device";
import { importRecordings, launchStores } from "@/tests/support/launchStores";

const START_TIMES = [11, 12, 13, 14, 15, 16, 17].flatMap((day) => [
    `2027-01-${day}T00:01`,
    `2027-01-${day}T23:00`,
]);

describe.each(["mon", "sun"])("with weeks from %s", (weekStart) => {
    test.each(START_TIMES)("the default scenario opens on a pyramid at %s", async (time) => {
        jest.setSystemTime(parseTime(time));
        const app = await launchStores(
            createDevice({ recordings: generateTraining().slice(0, 6) }),
        );
        await app.connectHealthData();
        const { zoneSec } = summarizePeriod(
            app.getRunLog(),
            getPeriod(Date.now(), "week", weekStart),
        );
        expect(getVerdict(zoneSec)).toBe("pyramidal");
    });
});

test("the default scenario has a week of every verdict", async () => {
    const { app } = await importRecordings(generateTraining().slice(0, 60));
    const runLog = app.getRunLog();
    const weeks = listPeriods(getPeriod(runLog[0].run.startMs, "week", "mon"), NOW_MS);

    const verdicts = weeks.map((week) => getVerdict(summarizePeriod(runLog, week).zoneSec));

    expect(new Set(verdicts)).toEqual(
        new Set([
            "tooLittleData",
            "topHeavy",
            "middleHeavy",
            "polarized",
            "pyramidal",
            "unbalanced",
        ]),
    );
});

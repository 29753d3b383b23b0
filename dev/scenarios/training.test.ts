import { generateTraining } from "@/dev/scenarios/training";
import { getPeriod, listPeriods } from "@/src/utils/periods/periods";
import { summarizePeriod } from "@/src/utils/periods/periodSummary";
import { getVerdict } from "@/src/utils/zones/verdict";
import { NOW_MS } from "@/tests/support/builders";
import { importRecordings } from "@/tests/support/launchStores";

test("the default scenario has a week of every verdict", async () => {
    const { app } = await importRecordings(generateTraining());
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

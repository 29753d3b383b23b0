import * as fc from "fast-check";

import { createSimulation } from "@/tests/sync/simulation";

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 200);

const index = fc.nat(20);
const callCount = fc.nat(8);
const ageDays = fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 6, max: 800 }));
const zoneMinutes = fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 5, maxLength: 5 });

function defineCommand(name, ...parameters) {
    return fc.tuple(fc.constant(name), ...parameters);
}

const command = fc.oneof(
    defineCommand("addRun", ageDays, zoneMinutes, fc.boolean()),
    defineCommand("addRunWithDelayedHeartRate", fc.integer({ min: 1, max: 5 }), zoneMinutes),
    defineCommand("duplicateRun", index),
    defineCommand("deleteRun", index),
    defineCommand("setAccess", fc.constantFrom("granted", "granted", "denied", "unknown")),
    defineCommand(
        "annotateRun",
        index,
        fc.string({ unit: "grapheme", minLength: 1 }),
        fc.boolean(),
    ),
    defineCommand("setMyZones", fc.constantFrom(null, [100, 120, 140, 160], [115, 155, 175, 195])),
    defineCommand("syncRuns"),
    defineCommand("reimportRuns"),
    defineCommand(
        "syncWithFault",
        callCount,
        fc.constantFrom("error", "quotaExceeded", "revocation"),
    ),
    defineCommand("restartApp"),
    defineCommand("restartDuringReimport", callCount),
);

test(
    "after any sequence and a clean sync, totals equal a fresh import and no note is lost",
    async () => {
        const commands = fc.array(command, { minLength: 5, maxLength: 40, size: "max" });
        const property = fc.asyncProperty(commands, async (sequence) => {
            const simulation = await createSimulation();
            for (const [name, ...parameters] of sequence) {
                jest.advanceTimersByTime(60_000);
                await simulation[name](...parameters);
            }

            const actual = await simulation.finishWithCleanSync();
            const expected = await simulation.importOnFreshInstall();
            expect(actual.getTotals()).toEqual(expected.getTotals());
            expect(actual.getRunLog().map(({ note }) => note)).toEqual(
                simulation.listExpectedNotes(),
            );
        });
        await fc.assert(property, { seed: 20270107, numRuns: SEQUENCE_COUNT });
    },
    SEQUENCE_COUNT * 300,
);

import * as fc from "fast-check";

import { HEALTH_STORES } from "@/dev/fakes/healthSources";
import { getHeartRateSec } from "@/src/utils/heartRate/heartRateTime";
import { getOverlapMs } from "@/src/utils/periods/intervals";
import { createSimulation } from "@/tests/sync/simulation";

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 100);

const index = fc.nat(20);
const ageDays = fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 4, max: 150 }));
const zoneMinutes = fc.tuple(
    fc.integer({ min: 2, max: 8 }),
    fc.nat(2),
    fc.nat(2),
    fc.nat(1),
    fc.nat(1),
);
const deliveredPct = fc.constantFrom(100, 100, 90, 30, 0);
const syncAction = fc.constantFrom("startSync", "refreshRuns", "reimportRuns");
const syncEvent = fc.constantFrom(
    "error",
    "stall",
    "quota",
    "revocation",
    "historyLimit",
    "trigger",
    "background",
    "zonesChange",
);

function defineCommand(weight, name, ...parameters) {
    return { weight, arbitrary: fc.tuple(fc.constant(name), ...parameters) };
}

const command = fc.oneof(
    defineCommand(4, "addRun", ageDays, zoneMinutes, fc.boolean(), deliveredPct),
    defineCommand(2, "addOverlappingRun", index, fc.integer({ min: -6, max: 6 }), zoneMinutes),
    defineCommand(2, "setDeliveredHeartRate", index, deliveredPct),
    defineCommand(1, "deleteRun", index),
    defineCommand(
        1,
        "setAccess",
        fc.constantFrom("granted", "granted", "granted", "denied"),
        fc.boolean(),
    ),
    defineCommand(2, "setNote", index, fc.string({ unit: "grapheme", minLength: 1 })),
    defineCommand(1, "setExcluded", index, fc.boolean()),
    defineCommand(1, "setMyZones", fc.constantFrom(null, [115, 155, 175, 195]), fc.boolean()),
    defineCommand(1, "setClock", fc.constantFrom(-960, -24, 0, 24, 960)),
    defineCommand(2, "syncRuns", syncAction),
    defineCommand(4, "syncWithEvent", syncAction, fc.nat(20), syncEvent),
    defineCommand(1, "syncUntilDiskIsFull", syncAction, fc.nat(6)),
    defineCommand(1, "restartApp"),
);

function listStoredRuns(app) {
    return app.runsStore
        .getState()
        .runs.toSorted((first, second) => (first.id < second.id ? -1 : 1));
}

function listStoredIds(app) {
    return listStoredRuns(app).map((run) => run.id);
}

async function applyWithoutErasure(simulation, [name, ...parameters]) {
    const idsBefore = listStoredIds(simulation.getApp());
    await simulation.commands[name](...parameters);
    const existingIds = idsBefore.filter((id) => simulation.listWorkoutIds().includes(id));
    expect(listStoredIds(simulation.getApp())).toEqual(expect.arrayContaining(existingIds));
    await simulation.unlockScreen();
}

function expectVisibleNotes(app, notes) {
    const runLog = app.getRunLog();
    const expectedNotes = notes.filter((note) =>
        runLog.some(({ run }) => getOverlapMs(run, note) > 0),
    );
    const listTexts = (items) => items.map(({ note }) => note).sort();
    expect(listTexts(runLog.flatMap((entry) => entry.notes))).toEqual(listTexts(expectedNotes));
}

function expectEqualFigures(app, newApp) {
    const newRuns = listStoredRuns(newApp);
    const isRereadRejected = (run, runIndex) => {
        const storedSec = getHeartRateSec(run.heartRate);
        return storedSec > 0 && storedSec >= 2 * getHeartRateSec(newRuns[runIndex].heartRate);
    };
    const runs = listStoredRuns(app);
    runs.forEach((run, runIndex) => {
        const { heartRate, avgHr, distanceM } = newRuns[runIndex];
        if (!isRereadRejected(run, runIndex))
            expect(run).toMatchObject({ heartRate, avgHr, distanceM });
    });
    if (!runs.some(isRereadRejected)) expect(app.getTotals()).toEqual(newApp.getTotals());
}

test.each(HEALTH_STORES)(
    "through %s, any sequence of events converges on the result of a first import",
    async (store) => {
        const sequences = fc.array(command, { minLength: 5, maxLength: 40, size: "max" });
        const property = fc.asyncProperty(sequences, async (sequence) => {
            const simulation = await createSimulation(store);
            const cleanSync = [
                ["setClock", 1],
                ["setAccess", "granted", false],
                ["restartApp"],
                ["syncRuns", "startSync"],
            ];
            for (const step of [...sequence, ...cleanSync])
                await applyWithoutErasure(simulation, step);

            const app = simulation.getApp();
            const newApp = await simulation.importOnNewDevice();
            expect(app.getFailure()).toBeNull();
            expect(listStoredIds(app)).toEqual(listStoredIds(newApp));
            expectVisibleNotes(app, simulation.listNotes());

            await app.reimportRuns();
            expectEqualFigures(app, newApp);
        });
        await fc.assert(property, { seed: 20270107, numRuns: SEQUENCE_COUNT });
    },
    SEQUENCE_COUNT * 1000,
);

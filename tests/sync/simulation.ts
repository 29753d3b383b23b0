import { waitForDelay } from "@/dev/fakes/healthData";
import { buildMyZones, HOUR_MS, NOW_MS } from "@/tests/support/builders";
import { createDevice } from "@/tests/support/device";
import { launchStores } from "@/tests/support/launchStores";
import { createHealthStoreCommands } from "@/tests/sync/simulatedHealthStore";

/** Applies the commands of the model test to the real stores and the real source of `store`. */
export async function createSimulation(store) {
    jest.clearAllTimers();
    jest.clearAllMocks();
    jest.setSystemTime(NOW_MS);
    const device = createDevice({ store });
    const { healthData } = device;
    const healthStoreCommands = createHealthStoreCommands(healthData);
    const notesById = new Map();
    let app = await launchStores(device);
    await app.connectHealthData();

    /** Each event happens inside one native call of a sync. */
    const events = {
        error: () => Promise.reject(new Error("Injected failure")),
        stall: () => new Promise(() => {}),
        quota: () => (healthData.healthConnect.remainingQuota = 0),
        revocation: () => healthStoreCommands.setAccess("denied", false),
        historyLimit: () => healthStoreCommands.setAccess(healthData.status, true),
        trigger: () => void app.syncStore.getState().startSync(),
        background() {
            healthData.isLocked = true;
            void app.syncStore.getState().setAppActive(false);
        },
        zonesChange() {
            void app.settingsStore
                .getState()
                .updateSettings({ myZones: buildMyZones([105, 125, 145, 165]) });
        },
    };

    async function restartApp() {
        await app.flushWrites();
        device.disk.remainingWriteCount = Infinity;
        app = await launchStores(device);
    }

    const commands = {
        ...healthStoreCommands,
        restartApp,
        async setNote(index, note) {
            const entry = app.getRunLog()[index % app.getRunLog().length];
            if (!entry) return;
            const { runId = entry.run.id, startMs, endMs } = entry.notes[0] ?? entry.run;
            notesById.set(runId, { note, startMs, endMs });
            await app.setNote(entry.run.id, note);
        },
        async setExcluded(index, excluded) {
            const entry = app.getRunLog()[index % app.getRunLog().length];
            if (entry) await app.setExcluded(entry.run.id, excluded);
        },
        setMyZones: (thresholdsBpm, overridesRecordedBounds) =>
            app.setMyZones(thresholdsBpm, { overridesRecordedBounds }),
        setClock: (offsetHours) => jest.setSystemTime(NOW_MS + offsetHours * HOUR_MS),
        syncRuns: (actionName) => app[actionName](),
        async syncWithEvent(actionName, callIndex, eventName) {
            let callCount = 0;
            healthData.delayCall = async () => {
                if (callCount++ === callIndex) await events[eventName]();
                await waitForDelay(20 + 70 * (callCount % 5));
            };
            await app[actionName]();
            healthData.delayCall = () => waitForDelay(50);
            healthData.healthConnect.remainingQuota = Infinity;
        },
        async syncUntilDiskIsFull(actionName, remainingWriteCount) {
            await app.flushWrites();
            device.disk.remainingWriteCount = remainingWriteCount;
            await app[actionName]();
            await restartApp();
        },
    };

    return {
        commands,
        getApp: () => app,
        listNotes: () => [...notesById.values()],
        listWorkoutIds: () => healthData.recordings.map(({ workout }) => workout.id),
        async unlockScreen() {
            if (!healthData.isLocked) return;
            healthData.isLocked = false;
            await app.setAppActive(true);
        },
        /** Imports the same health store on a new phone with the same settings and annotations. */
        async importOnNewDevice() {
            const newApp = await launchStores(createDevice({ store, ...healthData }));
            await newApp.updateSettings(app.getSettings());
            newApp.annotationsStore.setState({
                annotations: app.annotationsStore.getState().annotations,
            });
            await newApp.connectHealthData();
            return newApp;
        },
    };
}

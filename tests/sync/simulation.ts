import { createMemoryKeyValueStore } from "@/dev/fakes/memoryKeyValueStore";
import { createAppStorage } from "@/src/services/storage/storage.service";
import { SyncError } from "@/src/services/sync/syncError";
import { buildRecording, DAY_MS, NOW_MS, ZONE_BOUNDS_BPM } from "@/tests/support/builders";
import { createDevice } from "@/tests/support/device";
import { launchStores } from "@/tests/support/launchStores";

/** Creates a device whose health source and storage fail after the counts in `faults`. */
function createFaultyDevice(faults) {
    const device = createDevice();

    for (const [name, method] of Object.entries(device.healthSource)) {
        device.healthSource[name] = async (...args) => {
            if (faults.remainingCallCount-- === 0) {
                if (faults.kind === "error") throw new Error("Injected read failure");
                if (faults.kind === "quotaExceeded") throw new SyncError("quotaExceeded");
                device.healthData.status = "unknown";
            }
            return method(...args);
        };
    }

    // Writes apply one key at a time, so a batch can be cut off in the middle.
    const limitWrites = (write) => async (items) => {
        for (const item of items) {
            if (faults.remainingWriteCount-- <= 0) throw new Error("Injected write failure");
            await write([item]);
        }
    };
    const store = createMemoryKeyValueStore(device.disk);
    device.storage = createAppStorage({
        ...store,
        multiSet: limitWrites(store.multiSet),
        multiRemove: limitWrites(store.multiRemove),
    });
    return device;
}

/** Applies the commands of the model test to the real stores, and tracks the expected notes. */
export async function createSimulation() {
    jest.setSystemTime(NOW_MS);
    const faults = { kind: null, remainingCallCount: Infinity, remainingWriteCount: Infinity };
    const device = createFaultyDevice(faults);
    const { healthData } = device;
    const { recordings } = healthData;
    const annotationsByStartMs = new Map();
    let fallbackThresholds = null;
    let isHeartRateDelivered = false;
    let nextId = 0;
    let app = await launchStores(device);
    await app.connectHealthData();

    /** Adds at most one distinct run per day, even after a deletion; only copies overlap. */
    const usedAgeDays = new Set();
    function addRecording(ageDays, zoneMinutes, zoneBoundsBpm, hasHeartRate) {
        if (usedAgeDays.has(ageDays)) return;
        usedAgeDays.add(ageDays);
        const overrides = { id: `id-${nextId++}`, zoneBoundsBpm };
        const { workout, listSamples } = buildRecording(NOW_MS - ageDays * DAY_MS, {
            zoneMinutes,
            ...overrides,
        });
        recordings.push({ workout, listSamples: () => (hasHeartRate() ? listSamples() : []) });
    }

    return {
        addRun(ageDays, zoneMinutes, hasBounds) {
            addRecording(ageDays, zoneMinutes, hasBounds ? ZONE_BOUNDS_BPM : null, () => true);
        },
        addRunWithDelayedHeartRate(ageDays, zoneMinutes) {
            addRecording(ageDays, zoneMinutes, ZONE_BOUNDS_BPM, () => isHeartRateDelivered);
        },
        duplicateRun(index) {
            const original = recordings[index % recordings.length];
            if (!original) return;
            recordings.push({
                ...original,
                workout: { ...original.workout, id: `copy-${nextId++}` },
            });
        },
        deleteRun(index) {
            recordings.splice(index % recordings.length, 1);
        },
        setAccess(status) {
            healthData.status = status;
        },
        async annotateRun(index, note, excluded) {
            const entry = app.getRunLog()[index % app.getRunLog().length];
            if (!entry) return;
            annotationsByStartMs.set(entry.run.startMs, { note, excluded });
            await app.annotateRun(entry.run.id, { note, excluded });
        },
        setMyZones(thresholds) {
            fallbackThresholds = thresholds;
            return app.setMyZones(thresholds);
        },
        syncRuns: () => app.startSync(),
        reimportRuns: () => app.reimportRuns(),
        async syncWithFault(remainingCallCount, kind) {
            Object.assign(faults, { remainingCallCount, kind });
            await app.startSync();
            faults.remainingCallCount = Infinity;
        },
        async restartApp() {
            app = await launchStores(device);
        },
        async restartDuringReimport(remainingWriteCount) {
            faults.remainingWriteCount = remainingWriteCount;
            await app.reimportRuns();
            faults.remainingWriteCount = Infinity;
            app = await launchStores(device);
        },
        async finishWithCleanSync() {
            healthData.status = "granted";
            isHeartRateDelivered = true;
            app = await launchStores(device);
            await app.startSync();
            return app;
        },
        async importOnFreshInstall() {
            const freshApp = await launchStores(createDevice({ recordings }));
            await freshApp.setMyZones(fallbackThresholds);
            await freshApp.connectHealthData();
            for (const { run } of freshApp.getRunLog()) {
                await freshApp.annotateRun(run.id, annotationsByStartMs.get(run.startMs));
            }
            return freshApp;
        },
        listExpectedNotes() {
            const startsMs = new Set(recordings.map(({ workout }) => workout.startMs));
            return [...startsMs]
                .sort((first, second) => first - second)
                .map((startMs) => annotationsByStartMs.get(startMs)?.note ?? "");
        },
    };
}

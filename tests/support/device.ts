import { createFakeHealthData, waitForDelay } from "@/dev/fakes/healthData";
import { createHealthSource } from "@/dev/fakes/healthSources";
import { createMemoryDiagnostics } from "@/dev/fakes/memoryDiagnostics";
import { createFakeDisk, createMemoryKeyValueStore } from "@/dev/fakes/memoryKeyValueStore";
import { createMemoryWidgetBridge } from "@/dev/fakes/memoryWidgetBridge";
import { createAppStorage } from "@/src/services/storage/storage.service";

function spyOnMethods(methods) {
    return Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [name, jest.fn(method)]),
    );
}

/** Creates `AppDependencies` from fakes, with the state behind them, which outlives a launch. */
export function createDevice({ store = "healthkit", storedValues, ...healthOverrides } = {}) {
    const healthData = createFakeHealthData(healthOverrides);
    const disk = createFakeDisk(storedValues);
    let processStore;
    function restartProcess() {
        processStore = createMemoryKeyValueStore(disk, waitForDelay);
    }
    restartProcess();
    const keyValueStore = spyOnMethods({
        getAllKeys: () => processStore.getAllKeys(),
        multiGet: (keys) => processStore.multiGet(keys),
        multiSet: (pairs) => processStore.multiSet(pairs),
        multiRemove: (keys) => processStore.multiRemove(keys),
    });
    return {
        healthData,
        disk,
        storedValues: disk.values,
        restartProcess,
        keyValueStore,
        healthSource: spyOnMethods(createHealthSource(store, healthData)),
        storage: createAppStorage(keyValueStore),
        widgetBridge: createMemoryWidgetBridge(),
        diagnostics: createMemoryDiagnostics(),
        systemActions: {
            openHealthSettings: jest.fn(async () => {}),
            setKeepAwake: jest.fn(async () => {}),
            confirmAction: jest.fn(async () => true),
            subscribeToUncaughtErrors: jest.fn(() => () => {}),
        },
        region: { locale: "en-GB", uses24HourClock: true, weekStart: "mon", distanceUnit: "km" },
    };
}

export function listWrittenKeys(device) {
    return device.keyValueStore.multiSet.mock.calls.flat(2).map(([key]) => key);
}

/** Awaits `action` before the `callNumber`-th next call of `mock`. If it throws, the call rejects. */
export function interceptCall(mock, callNumber, action) {
    const implementation = mock.getMockImplementation();
    let callCount = 0;
    mock.mockImplementation(async (...args) => {
        if (++callCount === callNumber) await action();
        return implementation(...args);
    });
}

/** Makes the heart rate read of each workout in `runIds` await `action` first. */
export function interceptReads(device, runIds, action) {
    const implementation = device.healthSource.readHeartRate.getMockImplementation();
    device.healthSource.readHeartRate.mockImplementation(async (workout, access) => {
        if (runIds.includes(workout.id)) await action();
        return implementation(workout, access);
    });
}

export function listReadIds(device) {
    return device.healthSource.readHeartRate.mock.calls.map(([workout]) => workout.id);
}

/** Makes every call of `mock` reject with `error`. Returns the function that restores it. */
export function rejectCalls(mock, error = new Error("Injected failure")) {
    const implementation = mock.getMockImplementation();
    mock.mockRejectedValue(error);
    return () => mock.mockImplementation(implementation);
}

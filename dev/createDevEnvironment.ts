import AsyncStorage from "@react-native-async-storage/async-storage";
import { subDays } from "date-fns/subDays";

import { createFakeSystem, type FakeSystemStore } from "@/dev/fakes/fakeSystem";
import { createFakeHealthData } from "@/dev/fakes/healthData";
import { createHealthSource, HEALTH_STORES, type HealthStore } from "@/dev/fakes/healthSources";
import { createMemoryDiagnostics } from "@/dev/fakes/memoryDiagnostics";
import { createMemoryWidgetBridge } from "@/dev/fakes/memoryWidgetBridge";
import { getScenario } from "@/dev/scenarios/scenarios";
import { createAppStorage } from "@/src/services/storage/storage.service";
import { readRegion } from "@/src/services/system/region.bridge";
import { createAppStores } from "@/src/store/appStores";
import type { AppDependencies } from "@/src/types/dependencies.types";

export type DevEnvironment = { dependencies: AppDependencies; systemStore: FakeSystemStore };

async function preloadRuns(dependencies: AppDependencies): Promise<void> {
    const { lifecycleStore, syncStore } = createAppStores(dependencies);
    await lifecycleStore.getState().loadData();
    await syncStore.getState().connectHealthData();
}

function parseHealthStore(name: string): HealthStore {
    const store = HEALTH_STORES.find((candidate) => candidate === name);
    if (store) return store;
    throw new Error(
        `EXPO_PUBLIC_HEALTH_STORE is "${name}"; expected one of ${HEALTH_STORES.join(", ")}`,
    );
}

export async function createDevEnvironment(
    scenarioName: string,
    storeName: string,
): Promise<DevEnvironment> {
    const scenario = getScenario(scenarioName);
    const store = scenario.store ?? parseHealthStore(storeName);
    const { historyLimitDays } = scenario;
    const healthData = createFakeHealthData({
        recordings: scenario.createRecordings(),
        heartRateStreams: scenario.createStreams?.() ?? [],
        historyLimitsMs: {
            workout: historyLimitDays && subDays(Date.now(), historyLimitDays).getTime(),
        },
    });
    const healthSource = createHealthSource(store, healthData);
    // Each scenario and store has its own data, apart from real runs.
    const keyPrefix = `${store === "healthkit" ? "dev" : `dev-${store}`}:${scenarioName}:`;
    const { systemActions, systemStore } = createFakeSystem(healthData);
    const dependencies: AppDependencies = {
        healthSource,
        storage: createAppStorage(AsyncStorage, keyPrefix),
        widgetBridge: createMemoryWidgetBridge(),
        diagnostics: createMemoryDiagnostics(),
        systemActions,
        region: readRegion(),
    };
    if (scenario.isPreloaded) await preloadRuns(dependencies);

    healthData.status = scenario.status ?? "granted";
    dependencies.healthSource = { ...healthSource, ...scenario.overrideSource?.(healthSource) };
    return { dependencies, systemStore };
}

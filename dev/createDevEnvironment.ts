import AsyncStorage from "@react-native-async-storage/async-storage";

import { createFakeHealthSource } from "@/dev/fakes/fakeHealthSource";
import { createFakeSystem, type FakeSystemStore } from "@/dev/fakes/fakeSystem";
import { createFakeHealthData } from "@/dev/fakes/healthData";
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

export async function createDevEnvironment(scenarioName: string): Promise<DevEnvironment> {
    const scenario = getScenario(scenarioName);
    const healthData = createFakeHealthData({ recordings: scenario.createRecordings() });
    const healthSource = createFakeHealthSource(healthData);
    const { systemActions, systemStore } = createFakeSystem(healthData);
    const dependencies: AppDependencies = {
        healthSource,
        // A prefix per scenario keeps its data apart from other scenarios and from real runs.
        storage: createAppStorage(AsyncStorage, `dev:${scenarioName}:`),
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

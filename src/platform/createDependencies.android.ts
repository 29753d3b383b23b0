import { createCommonDependencies } from "@/src/platform/createCommonDependencies";
import {
    healthConnectClient,
    openHealthConnect,
} from "@/src/services/health/healthConnect/healthConnect.bridge";
import { createHealthConnectSource } from "@/src/services/health/healthConnect/healthConnect.service";
import { createSystemActions } from "@/src/services/system/systemActions.bridge";
import type { AppDependencies } from "@/src/types/dependencies.types";
import { createAndroidWidgetBridge } from "@/src/widgets/androidWidgets.bridge";

export function createDependencies(): AppDependencies {
    const commonDependencies = createCommonDependencies();
    return {
        ...commonDependencies,
        healthSource: createHealthConnectSource(healthConnectClient),
        widgetBridge: createAndroidWidgetBridge(commonDependencies.storage),
        systemActions: createSystemActions(openHealthConnect),
    };
}

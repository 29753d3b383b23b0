import { createContext, type ReactElement, type ReactNode, useContext, useState } from "react";

import { type AppStores, createAppStores } from "@/src/store/appStores";
import type { AppDependencies, SystemActions } from "@/src/types/dependencies.types";
import type { HealthSource } from "@/src/types/health.types";
import type { DistanceUnit } from "@/src/types/settings.types";
import { createDateFormatter, type DateFormatter } from "@/src/utils/format/dates";

type AppContextValue = AppStores & {
    healthSource: HealthSource;
    systemActions: SystemActions;
    formatDate: DateFormatter;
    distanceUnit: DistanceUnit;
};

const AppContext = createContext<AppContextValue | null>(null);

type Props = { dependencies: AppDependencies; children: ReactNode };

export function AppProvider({ dependencies, children }: Props): ReactElement {
    const [value] = useState<AppContextValue>(() => ({
        ...createAppStores(dependencies),
        healthSource: dependencies.healthSource,
        systemActions: dependencies.systemActions,
        formatDate: createDateFormatter(dependencies.region),
        distanceUnit: dependencies.region.distanceUnit,
    }));
    return <AppContext value={value}>{children}</AppContext>;
}

export function useAppContext(): AppContextValue {
    const value = useContext(AppContext);
    if (!value) throw new Error("useAppContext requires an AppProvider ancestor");
    return value;
}

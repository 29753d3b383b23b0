import { useAppContext } from "@/src/providers/AppProvider";
import type { SystemActions } from "@/src/types/dependencies.types";
import type { DistanceUnit } from "@/src/types/settings.types";
import type { DateFormatter } from "@/src/utils/format/dates";

export function useSystemActions(): SystemActions {
    return useAppContext().systemActions;
}

export function useDateFormatter(): DateFormatter {
    return useAppContext().formatDate;
}

export function useDistanceUnit(): DistanceUnit {
    return useAppContext().distanceUnit;
}

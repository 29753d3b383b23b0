import type { ReactElement } from "react";

import { Banner } from "@/src/features/components/Banner";
import { Touchable } from "@/src/features/components/Touchable";
import { useSelectionStore } from "@/src/hooks/useStores";
import type { Granularity } from "@/src/types/time.types";

const BANNER_PROPS = {
    icon: "trending-up",
    tone: "warning",
    title: "Easy runs may be drifting into Zone 3",
} as const;

/** The warning is about the current week, so in a longer period it opens that week. */
export function DriftWarningSection({ granularity }: { granularity: Granularity }): ReactElement {
    const selectCurrentWeek = useSelectionStore((state) => state.selectCurrentWeek);
    if (granularity === "week") return <Banner {...BANNER_PROPS} />;
    return (
        <Touchable onPress={selectCurrentWeek}>
            <Banner {...BANNER_PROPS} message="See this week ›" />
        </Touchable>
    );
}

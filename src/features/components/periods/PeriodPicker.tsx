import type { ReactElement } from "react";

import { PeriodStepper } from "@/src/features/components/periods/PeriodStepper";
import { SegmentedControl } from "@/src/features/components/SegmentedControl";
import { useSelectionStore } from "@/src/hooks/useStores";
import type { Granularity, Period } from "@/src/types/time.types";
import { GRANULARITY_LABELS } from "@/src/utils/format/labels";
import type { PeriodContext } from "@/src/utils/periods/periodContext";

type Props = { periodContext: PeriodContext; period: Period; granularities: Granularity[] };

/** Edits the selection that Balance and Volume share. */
export function PeriodPicker({ periodContext, period, granularities }: Props): ReactElement {
    const setGranularity = useSelectionStore((state) => state.setGranularity);
    const selectPeriod = useSelectionStore((state) => state.selectPeriod);
    return (
        <>
            <SegmentedControl
                name="Period"
                options={granularities}
                labels={GRANULARITY_LABELS}
                value={period.granularity}
                onChange={setGranularity}
            />
            <PeriodStepper periodContext={periodContext} period={period} onSelect={selectPeriod} />
        </>
    );
}

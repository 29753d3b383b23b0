import type { ReactElement } from "react";

import { SegmentedControl } from "@/src/features/components/SegmentedControl";
import { useSelectionStore } from "@/src/hooks/useStores";
import type { Granularity } from "@/src/types/time.types";
import { GRANULARITY_LABELS } from "@/src/utils/format/labels";

type Props = { options: Granularity[]; value: Granularity };

/** Edits the selection that Balance and Volume share. */
export function GranularityControl({ options, value }: Props): ReactElement {
    const setGranularity = useSelectionStore((state) => state.setGranularity);
    return (
        <SegmentedControl
            name="Period"
            options={options}
            labels={GRANULARITY_LABELS}
            value={value}
            onChange={setGranularity}
        />
    );
}

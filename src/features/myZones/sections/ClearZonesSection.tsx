import type { ReactElement } from "react";

import { Button } from "@/src/features/components/Button";
import { useSystemActions } from "@/src/hooks/useSystem";
import type { RunLog } from "@/src/types/runs.types";
import { formatCount } from "@/src/utils/format/quantities";
import { isCounted } from "@/src/utils/runs/runQueries";

type Props = { runLog: RunLog; onClear(): void };

/** Asks first if a run would stop counting. */
export function ClearZonesSection({ runLog, onClear }: Props): ReactElement {
    const { confirmAction } = useSystemActions();

    async function confirmClearing(): Promise<void> {
        const dependentCount = runLog.filter(
            (entry) => isCounted(entry) && !entry.run.zoneBoundsBpm,
        ).length;
        const isConfirmed =
            dependentCount === 0 ||
            (await confirmAction({
                title: "Clear your zones?",
                message: `${formatCount(dependentCount, "run")} will stop counting until you set zones again.`,
                confirmLabel: "Clear",
            }));
        if (isConfirmed) onClear();
    }

    return <Button label="Clear my zones" variant="destructive" onPress={confirmClearing} />;
}

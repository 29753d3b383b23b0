import type { ReactElement } from "react";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { RunRow } from "@/src/features/components/runs/RunRow";
import type { ZonedRun } from "@/src/types/runs.types";
import { formatMinutes } from "@/src/utils/format/quantities";
import { getZone3Value } from "@/src/utils/zones/zoneValues";

export function Zone3SourcesSection({ runs }: { runs: ZonedRun[] }): ReactElement {
    return (
        <Card title="Where Zone 3 came from">
            {runs.map((run) => (
                <RunRow key={run.id} run={run}>
                    <AppText variant="label">
                        {formatMinutes(getZone3Value(run.zoneSec))} min in Z3
                    </AppText>
                </RunRow>
            ))}
        </Card>
    );
}

import type { ReactElement } from "react";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { CardFooter } from "@/src/features/components/CardFooter";
import { CardRows } from "@/src/features/components/ListRow";
import { RunRow } from "@/src/features/components/runs/RunRow";
import { MIN_SOURCE_SEC, type Zone3Sources } from "@/src/utils/balance/zone3Sources";
import { formatZoneTime } from "@/src/utils/format/quantities";
import { getZone3Value } from "@/src/utils/zones/zoneValues";

export function Zone3SourcesSection({
    runs,
    hardRunsSec,
    otherRunsSec,
}: Zone3Sources): ReactElement {
    const remainders = [
        otherRunsSec >= MIN_SOURCE_SEC && `Other runs added ${formatZoneTime(otherRunsSec)}`,
        hardRunsSec >= MIN_SOURCE_SEC && `Hard runs added ${formatZoneTime(hardRunsSec)}`,
    ].filter(Boolean);

    return (
        <Card title="Where Zone 3 came from">
            <CardRows>
                {runs.map((run) => (
                    <RunRow key={run.id} run={run}>
                        <AppText variant="label">
                            {formatZoneTime(getZone3Value(run.zoneSec))} in Z3
                        </AppText>
                    </RunRow>
                ))}
            </CardRows>
            {remainders.length > 0 && (
                <CardFooter>
                    <AppText variant="caption" color="secondaryText">
                        {remainders.join(" · ")}
                    </AppText>
                </CardFooter>
            )}
        </Card>
    );
}

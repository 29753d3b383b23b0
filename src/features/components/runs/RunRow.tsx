import type { ReactElement, ReactNode } from "react";

import { ListRow } from "@/src/features/components/ListRow";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useDateFormatter, useDistanceUnit } from "@/src/hooks/useSystem";
import type { Run } from "@/src/types/runs.types";
import { formatDistance, formatDuration, joinDetails } from "@/src/utils/format/quantities";

type Props = { run: Run; children: ReactNode };

export function RunRow({ run, children }: Props): ReactElement {
    const navigation = useAppNavigation();
    const formatDate = useDateFormatter();
    const distanceUnit = useDistanceUnit();
    const distance = run.distanceM !== null && formatDistance(run.distanceM, distanceUnit);
    return (
        <ListRow
            title={formatDate(run.localStartMs, "weekdayDayMonth")}
            subtitle={joinDetails([distance, formatDuration(run.durationSec)])}
            onPress={() => navigation.navigate("RunDetail", { runId: run.id })}
        >
            {children}
        </ListRow>
    );
}

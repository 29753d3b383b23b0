import type { ReactElement } from "react";

import { BreakdownHeader, BreakdownRow } from "@/src/features/balance/components/BreakdownRow";
import { Card } from "@/src/features/components/Card";
import { CardRows } from "@/src/features/components/ListRow";
import { useSetting } from "@/src/hooks/useStores";
import type { ZoneIndex, ZoneValues } from "@/src/types/zones.types";
import { IDEAL_ZONE_PCT } from "@/src/utils/zones/idealShapes";
import { DESCENDING_ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

type Props = { zoneSec: ZoneValues; onSelectZone(zoneIndex: ZoneIndex): void };

export function BreakdownSection({ zoneSec, onSelectZone }: Props): ReactElement {
    const idealPct = IDEAL_ZONE_PCT[useSetting("targetModel")];
    return (
        <Card title="Zone breakdown">
            <CardRows>
                <BreakdownHeader />
                {DESCENDING_ZONE_INDEXES.map((zoneIndex) => (
                    <BreakdownRow
                        key={zoneIndex}
                        zoneIndex={zoneIndex}
                        zoneSec={zoneSec}
                        idealPct={idealPct[zoneIndex]}
                        onPress={() => onSelectZone(zoneIndex)}
                    />
                ))}
            </CardRows>
        </Card>
    );
}

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BreakdownHeader, BreakdownRow } from "@/src/features/balance/components/BreakdownRow";
import { Card } from "@/src/features/components/Card";
import type { TargetModel, ZoneIndex, ZoneValues } from "@/src/types/zones.types";
import { formatZoneName } from "@/src/utils/format/labels";
import { IDEAL_ZONE_PCT } from "@/src/utils/zones/idealShapes";
import { getDisplayedLowPct } from "@/src/utils/zones/lowIntensity";
import { DESCENDING_ZONE_INDEXES, sumEasyZones, getZonePct } from "@/src/utils/zones/zoneValues";

type Props = {
    zoneSec: ZoneValues;
    targetModel: TargetModel;
    onSelectZone(zoneIndex: ZoneIndex): void;
};

export function BreakdownSection({ zoneSec, targetModel, onSelectZone }: Props): ReactElement {
    const zonePct = getZonePct(zoneSec);
    const idealPct = IDEAL_ZONE_PCT[targetModel];
    return (
        <Card title="Zone breakdown" style={styles.card}>
            <View>
                <BreakdownHeader />
                {DESCENDING_ZONE_INDEXES.map((zoneIndex) => (
                    <BreakdownRow
                        key={zoneIndex}
                        label={formatZoneName(zoneIndex)}
                        durationSec={zoneSec[zoneIndex]}
                        sharePct={zonePct[zoneIndex]}
                        idealPct={idealPct[zoneIndex]}
                        zoneIndex={zoneIndex}
                        onPress={() => onSelectZone(zoneIndex)}
                    />
                ))}
                <BreakdownRow
                    label={"Low (Z1\u00A0+\u00A0Z2)"}
                    durationSec={sumEasyZones(zoneSec)}
                    sharePct={getDisplayedLowPct(zoneSec)}
                    idealPct={sumEasyZones(idealPct)}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingBottom: 6 },
});

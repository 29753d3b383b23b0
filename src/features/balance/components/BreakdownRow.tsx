import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Touchable } from "@/src/features/components/Touchable";
import { ZoneSwatch } from "@/src/features/components/zones/ZoneSwatch";
import { useStackedLayout } from "@/src/hooks/useStackedLayout";
import { MIN_TOUCH_SIZE } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";
import type { ZoneIndex, ZoneValues } from "@/src/types/zones.types";
import { formatZoneName } from "@/src/utils/format/labels";
import {
    formatWholeMinutes,
    formatPointDifference,
    formatSpokenMinutes,
    joinDetails,
} from "@/src/utils/format/quantities";
import { formatZoneShare } from "@/src/utils/format/shares";
import { getZonePct } from "@/src/utils/zones/zoneValues";

const COLUMN_FLEX = [50, 60, 74];

export function BreakdownHeader(): ReactElement | null {
    if (useStackedLayout()) return null;
    return (
        <View aria-hidden style={styles.header}>
            <AppText variant="caption" color="secondaryText" style={styles.labelColumn}>
                Zone
            </AppText>
            {["Min", "Share", "vs ideal"].map((title, index) => (
                <AppText
                    key={title}
                    variant="caption"
                    color="secondaryText"
                    align="right"
                    style={{ flex: COLUMN_FLEX[index] }}
                >
                    {title}
                </AppText>
            ))}
        </View>
    );
}

type Props = { zoneIndex: ZoneIndex; zoneSec: ZoneValues; idealPct: number; onPress(): void };

export function BreakdownRow({ zoneIndex, zoneSec, idealPct, onPress }: Props): ReactElement {
    const colors = useColors();
    const isStacked = useStackedLayout();
    const label = formatZoneName(zoneIndex);
    const durationSec = zoneSec[zoneIndex];
    const minutes = formatWholeMinutes(durationSec);
    const share = formatZoneShare(getZonePct(zoneSec), zoneIndex, 1);
    const difference = formatPointDifference(share, idealPct);

    return (
        <Touchable
            aria-label={`${label}, ${formatSpokenMinutes(durationSec)}, ${share}, ${difference} percentage points from ideal`}
            onPress={onPress}
            style={[styles.row, !isStacked && styles.columns, { borderColor: colors.border }]}
        >
            <View style={[styles.label, !isStacked && styles.labelColumn]}>
                <ZoneSwatch zoneIndex={zoneIndex} />
                <AppText variant="label" style={styles.labelText}>
                    {label}
                </AppText>
            </View>
            {isStacked ? (
                <AppText>
                    {joinDetails([`${minutes} min`, share, `${difference} pp vs ideal`])}
                </AppText>
            ) : (
                [minutes, share, `${difference} pp`].map((value, index) => (
                    <AppText
                        key={index}
                        align="right"
                        style={[styles.value, { flex: COLUMN_FLEX[index] }]}
                    >
                        {value}
                    </AppText>
                ))
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: "row", paddingBottom: 4 },
    row: {
        justifyContent: "center",
        minHeight: MIN_TOUCH_SIZE,
        paddingVertical: 4,
        borderTopWidth: 1,
    },
    columns: { flexDirection: "row", alignItems: "center" },
    label: { flexDirection: "row", alignItems: "center", gap: 8 },
    labelColumn: { flex: 74 },
    labelText: { flexShrink: 1 },
    value: { fontVariant: ["tabular-nums"] },
});

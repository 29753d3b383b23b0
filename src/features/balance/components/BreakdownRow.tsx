import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Touchable } from "@/src/features/components/Touchable";
import { ZoneSwatch } from "@/src/features/components/zones/ZoneSwatch";
import { MIN_TOUCH_SIZE } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";
import type { ZoneIndex } from "@/src/types/zones.types";
import {
    formatDecimalPct,
    formatMinutes,
    formatPointDifference,
    formatSpokenMinutes,
    joinDetails,
} from "@/src/utils/format/quantities";

// In unscaled points. On a narrower display, each row stacks its values under its label.
const MIN_TABLE_DISPLAY_WIDTH = 320;
const COLUMN_FLEX = [50, 60, 74];

function useIsStacked(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_TABLE_DISPLAY_WIDTH;
}

export function BreakdownHeader(): ReactElement | null {
    if (useIsStacked()) return null;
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

type Props = {
    label: string;
    durationSec: number;
    sharePct: number;
    idealPct: number;
    /** Absent for the subtotal row. */
    zoneIndex?: ZoneIndex;
    onPress?(): void;
};

export function BreakdownRow({
    label,
    durationSec,
    sharePct,
    idealPct,
    zoneIndex,
    onPress,
}: Props): ReactElement {
    const colors = useColors();
    const isStacked = useIsStacked();
    const minutes = formatMinutes(durationSec);
    const share = formatDecimalPct(sharePct);
    const difference = formatPointDifference(sharePct, idealPct);

    return (
        <Touchable
            aria-label={`${label}, ${formatSpokenMinutes(durationSec)}, ${share}, ${difference} percentage points from ideal`}
            onPress={onPress}
            style={[styles.row, !isStacked && styles.columns, { borderColor: colors.border }]}
        >
            <View style={[styles.label, !isStacked && styles.labelColumn]}>
                {zoneIndex !== undefined && <ZoneSwatch zoneIndex={zoneIndex} />}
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
                        variant={zoneIndex === undefined ? "label" : "body"}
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

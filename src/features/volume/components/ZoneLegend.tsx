import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Touchable } from "@/src/features/components/Touchable";
import { ZoneSwatch } from "@/src/features/components/zones/ZoneSwatch";
import { MIN_TOUCH_SIZE, RADII } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";
import type { ZoneIndex } from "@/src/types/zones.types";
import { formatZoneAbbreviation, formatZoneName } from "@/src/utils/format/labels";
import { ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

/** `null` is all zones. */
type Props = { value: ZoneIndex | null; onChange(value: ZoneIndex | null): void };

export function ZoneLegend({ value, onChange }: Props): ReactElement {
    const colors = useColors();
    return (
        <View role="radiogroup" aria-label="Zones shown" style={styles.legend}>
            {[null, ...ZONE_INDEXES].map((zoneIndex) => (
                <Touchable
                    key={String(zoneIndex)}
                    role="radio"
                    aria-label={zoneIndex === null ? "All zones" : formatZoneName(zoneIndex)}
                    aria-checked={zoneIndex === value}
                    onPress={() => onChange(zoneIndex)}
                    style={[styles.item, zoneIndex === value && { borderColor: colors.accentText }]}
                >
                    {zoneIndex !== null && <ZoneSwatch zoneIndex={zoneIndex} />}
                    <AppText variant="captionStrong">
                        {zoneIndex === null ? "All" : formatZoneAbbreviation(zoneIndex)}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -6 },
    item: {
        flexGrow: 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 4,
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: 4,
        borderWidth: 2,
        borderColor: "transparent",
        borderRadius: RADII.control,
    },
});

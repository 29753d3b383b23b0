import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ZONE_COLORS } from "@/src/theme/colors";
import type { ZoneIndex } from "@/src/types/zones.types";

export function ZoneSwatch({ zoneIndex }: { zoneIndex: ZoneIndex }): ReactElement {
    return <View style={[styles.swatch, { backgroundColor: ZONE_COLORS[zoneIndex] }]} />;
}

const styles = StyleSheet.create({
    swatch: { width: 10, height: 10, borderRadius: 3 },
});

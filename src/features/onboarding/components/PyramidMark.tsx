import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ZONE_COLORS } from "@/src/theme/colors";
import { LOGO_BAR_WIDTHS } from "@/src/theme/tokens";
import { DESCENDING_ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

export function PyramidMark(): ReactElement {
    return (
        <View aria-hidden style={styles.mark}>
            {DESCENDING_ZONE_INDEXES.map((zoneIndex) => (
                <View
                    key={zoneIndex}
                    style={[
                        styles.bar,
                        {
                            width: `${LOGO_BAR_WIDTHS[zoneIndex]}%`,
                            backgroundColor: ZONE_COLORS[zoneIndex],
                        },
                    ]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { width: 150, alignItems: "center", alignSelf: "center", gap: 5, marginBottom: 12 },
    bar: { height: 20, borderRadius: 6 },
});

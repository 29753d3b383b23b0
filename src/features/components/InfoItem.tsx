import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Icon, type IconName } from "@/src/features/components/Icon";
import { SPACING } from "@/src/theme/tokens";

type Props = { icon: IconName; title: string; children: string };

export function InfoItem({ icon, title, children }: Props): ReactElement {
    return (
        <View style={styles.item} accessible>
            <Icon name={icon} color="accentText" />
            <View style={styles.texts}>
                <AppText variant="label">{title}</AppText>
                <AppText color="secondaryText">{children}</AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    item: { flexDirection: "row", gap: 12, paddingVertical: 3 },
    texts: { flex: 1, gap: SPACING.text, paddingTop: 2 },
});

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { Icon, type IconName } from "@/src/features/components/Icon";
import { SPACING } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

type Props = {
    icon: IconName;
    tone: "info" | "warning";
    title: string;
    message?: string;
    children?: ReactNode;
};

export function Banner({ icon, tone, title, message, children }: Props): ReactElement {
    const toneColor = tone === "warning" ? "warningText" : "accentText";
    const tint = useColors()[toneColor];
    return (
        <Card style={[styles.banner, { backgroundColor: `${tint}12`, borderColor: `${tint}47` }]}>
            <View style={styles.row} accessible role={tone === "warning" ? "alert" : undefined}>
                <Icon name={icon} color={toneColor} size={18} />
                <View style={styles.texts}>
                    <AppText variant="label">{title}</AppText>
                    {message ? <AppText>{message}</AppText> : null}
                </View>
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    banner: { paddingVertical: 12 },
    row: { flexDirection: "row", gap: SPACING.item },
    texts: { flex: 1, gap: SPACING.text },
});

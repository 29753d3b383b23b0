import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { Icon, type IconName } from "@/src/features/components/Icon";

type Props = { icon: IconName; title: string; message: string; children?: ReactNode };

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
    return (
        <Card style={styles.card}>
            <View style={styles.description}>
                <Icon name={icon} color="accentText" size={40} />
                <AppText variant="heading" role="heading" align="center">
                    {title}
                </AppText>
                <AppText color="secondaryText" align="center">
                    {message}
                </AppText>
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 20 },
    description: { alignItems: "center", gap: 8, paddingVertical: 10 },
});

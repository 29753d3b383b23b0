import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Button } from "@/src/features/components/Button";
import { Card } from "@/src/features/components/Card";
import { InfoItem } from "@/src/features/components/InfoItem";
import { CenteredScreen } from "@/src/features/components/screen/CenteredScreen";
import { PyramidMark } from "@/src/features/onboarding/components/PyramidMark";
import { useSyncStore } from "@/src/hooks/useStores";

export function OnboardingScreen(): ReactElement {
    const connectHealthData = useSyncStore((state) => state.connectHealthData);
    const [isConnecting, setIsConnecting] = useState(false);

    // Every answer to the permission prompt completes onboarding and unmounts this screen.
    function startConnection(): void {
        setIsConnecting(true);
        void connectHealthData();
    }

    return (
        <CenteredScreen>
            <View style={styles.introduction}>
                <PyramidMark />
                <AppText variant="figure" role="heading" align="center">
                    Mostly Easy
                </AppText>
                <AppText color="secondaryText" align="center">
                    Balanced training forms a pyramid: plenty of easy running, a little hard. See
                    whether yours does.
                </AppText>
            </View>
            <Card>
                <InfoItem icon="watch" title="Uses the runs you already record">
                    Reads workouts, heart rate and distance from your phone’s health data.
                </InfoItem>
                <InfoItem icon="trending-up" title="Catches drift">
                    Shows when easy runs creep into Zone 3, and which runs did.
                </InfoItem>
                <InfoItem icon="lock-outline" title="Your data stays on this phone">
                    No account. Your health data and notes are never uploaded.
                </InfoItem>
            </Card>
            <Button label="Connect health data" disabled={isConnecting} onPress={startConnection} />
        </CenteredScreen>
    );
}

const styles = StyleSheet.create({
    introduction: { flexGrow: 1, justifyContent: "center", gap: 8, padding: 12 },
});

import { type ReactElement, use } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { DevEnvironment } from "@/dev/createDevEnvironment";
import { App } from "@/src/App";
import { AppText } from "@/src/features/components/AppText";
import { Button } from "@/src/features/components/Button";
import { Card } from "@/src/features/components/Card";

/** The app, under the dialog that stands in for system alerts and the system's health settings. */
export function DevApp({ environment }: { environment: Promise<DevEnvironment> }): ReactElement {
    const { dependencies, systemStore } = use(environment);
    const { launchCount, dialog } = useStore(systemStore);
    return (
        <>
            <App key={launchCount} dependencies={dependencies} />
            {dialog && (
                <Modal transparent onRequestClose={() => dialog.closeDialog(false)}>
                    <View style={styles.backdrop}>
                        <Card title={dialog.title}>
                            <AppText>{dialog.message}</AppText>
                            <Button
                                label={dialog.confirmLabel}
                                onPress={() => dialog.closeDialog(true)}
                            />
                            <Button
                                label="Cancel"
                                variant="secondary"
                                onPress={() => dialog.closeDialog(false)}
                            />
                        </Card>
                    </View>
                </Modal>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, justifyContent: "center", padding: 32, backgroundColor: "#00000099" },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { ProgressBar } from "@/src/features/components/ProgressBar";
import { useImportProgress } from "@/src/hooks/useImportProgress";
import { formatInteger } from "@/src/utils/format/quantities";

export function ImportProgress(): ReactElement | null {
    const progress = useImportProgress();
    if (!progress) return null;

    const { completedCount, totalCount } = progress;
    const label = `Importing ${formatInteger(completedCount)} of ${formatInteger(totalCount)}`;
    return (
        <View accessible role="progressbar" aria-label={label} style={styles.progress}>
            <AppText variant="captionStrong" color="secondaryText">
                {label}
            </AppText>
            <ProgressBar valuePct={(100 * completedCount) / totalCount} />
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { gap: 6 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { ProgressBar } from "@/src/features/components/ProgressBar";
import { useSyncStore } from "@/src/hooks/useStores";
import { formatInteger } from "@/src/utils/format/quantities";

// A smaller import ends too soon to read, and the bar would only shift the screen.
const MIN_VISIBLE_RUN_COUNT = 10;

export function ImportProgress(): ReactElement | null {
    const progress = useSyncStore((state) => state.progress);
    if (!progress || progress.totalCount < MIN_VISIBLE_RUN_COUNT) return null;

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

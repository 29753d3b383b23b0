import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/src/features/components/Banner";
import { Touchable } from "@/src/features/components/Touchable";
import { useWritesStore } from "@/src/hooks/useStores";
import { SPACING } from "@/src/theme/tokens";

/** Place it outside the scrolling content, so that it is visible from wherever the change was made. */
export function UnsavedChangesBanner(): ReactElement | null {
    const hasFailedWrite = useWritesStore((state) => state.hasFailedWrite);
    const flushPendingWrites = useWritesStore((state) => state.flushPendingWrites);
    if (!hasFailedWrite) return null;
    return (
        <Touchable onPress={flushPendingWrites} style={styles.banner}>
            <Banner
                icon="content-save-alert-outline"
                tone="warning"
                title="Your changes aren’t saved"
                message="Free some space, then tap to save again."
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    banner: { paddingHorizontal: SPACING.screen, paddingVertical: 8 },
});

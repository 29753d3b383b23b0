import type { ReactElement } from "react";

import { Banner } from "@/src/features/components/Banner";
import { Button } from "@/src/features/components/Button";
import { useWritesStore } from "@/src/hooks/useStores";

export function UnsavedChangesBanner(): ReactElement | null {
    const hasFailedWrite = useWritesStore((state) => state.hasFailedWrite);
    const flushPendingWrites = useWritesStore((state) => state.flushPendingWrites);
    if (!hasFailedWrite) return null;
    return (
        <Banner
            icon="content-save-alert-outline"
            tone="warning"
            title="Your changes aren’t saved yet"
            message="Your phone may be out of space. Free some up, then save again before you close the app."
        >
            <Button label="Save again" variant="secondary" onPress={flushPendingWrites} />
        </Banner>
    );
}

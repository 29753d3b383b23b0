import type { ReactElement } from "react";

import { Banner } from "@/src/features/components/Banner";
import { Button } from "@/src/features/components/Button";
import { EmptyState } from "@/src/features/components/EmptyState";
import { AccessActions } from "@/src/features/components/status/AccessActions";
import { ACCESS_MESSAGES, FAILURE_MESSAGES } from "@/src/features/components/status/statusMessages";
import { useSyncStore } from "@/src/hooks/useStores";

type Props = { layout: "banner" | "emptyState" };

/** Explains a failed sync or missing access, with the action that resolves it. */
export function SyncFailureNotice({ layout }: Props): ReactElement | null {
    const healthAccess = useSyncStore((state) => state.record.healthAccess);
    const failure = useSyncStore((state) => state.failure);
    const startSync = useSyncStore((state) => state.startSync);
    const Container = layout === "banner" ? Banner : EmptyState;

    if (failure) {
        return (
            <Container icon="sync-alert" tone="warning" {...FAILURE_MESSAGES[failure]}>
                <Button label="Retry" onPress={startSync} />
            </Container>
        );
    }
    if (healthAccess === "granted") return null;

    const { title, message } = ACCESS_MESSAGES[healthAccess];
    const cacheNotice = layout === "banner" ? "Your imported runs are kept. " : "";
    return (
        <Container
            icon="heart-off-outline"
            tone="warning"
            title={title}
            message={cacheNotice + message}
        >
            <AccessActions />
        </Container>
    );
}

import type { ReactElement } from "react";

import { Button } from "@/src/features/components/Button";
import { useSyncStore } from "@/src/hooks/useStores";
import { useSystemActions } from "@/src/hooks/useSystem";

export function AccessActions(): ReactElement {
    const isUnavailable = useSyncStore((state) => state.record.healthAccess) === "unavailable";
    const canRequestAccess = useSyncStore((state) => state.canRequestAccess);
    const connectHealthData = useSyncStore((state) => state.connectHealthData);
    const { openHealthSettings } = useSystemActions();
    return (
        <>
            {canRequestAccess && <Button label="Connect health data" onPress={connectHealthData} />}
            <Button
                label={isUnavailable ? "Check for an update" : "Open settings"}
                variant={canRequestAccess ? "secondary" : "primary"}
                onPress={openHealthSettings}
            />
        </>
    );
}

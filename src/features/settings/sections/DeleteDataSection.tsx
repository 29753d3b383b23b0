import { type ReactElement, useState } from "react";

import { Banner } from "@/src/features/components/Banner";
import { Button } from "@/src/features/components/Button";
import { useLifecycleStore } from "@/src/hooks/useStores";
import { useSystemActions } from "@/src/hooks/useSystem";

export function DeleteDataSection(): ReactElement {
    const { confirmAction } = useSystemActions();
    const deleteAllData = useLifecycleStore((state) => state.deleteAllData);
    const [hasFailed, setHasFailed] = useState(false);

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: "Delete all app data?",
            message:
                "This removes your imported runs, notes and settings from Mostly Easy, and can’t be undone. The workouts in your health data are not touched.",
            confirmLabel: "Delete",
        });
        if (isConfirmed) setHasFailed(!(await deleteAllData()));
    }

    return (
        <>
            {hasFailed && (
                <Banner
                    icon="alert-circle-outline"
                    tone="warning"
                    title="Couldn’t delete your data"
                    message="Your phone may be out of space. Free some up, then try again."
                />
            )}
            <Button label="Delete all app data" variant="destructive" onPress={confirmDeletion} />
        </>
    );
}

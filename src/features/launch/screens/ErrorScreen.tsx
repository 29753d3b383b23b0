import type { ReactElement } from "react";

import { Button } from "@/src/features/components/Button";
import { EmptyState } from "@/src/features/components/EmptyState";
import { CenteredScreen } from "@/src/features/components/screen/CenteredScreen";
import type { LaunchFailure } from "@/src/types/storage.types";

type Props = { cause: LaunchFailure | "crash"; onRetry(): void };

const MESSAGES: Record<Props["cause"], { title: string; message: string }> = {
    unreadableStorage: {
        title: "Couldn’t open your data",
        message: "Your runs and notes haven’t been changed. Try again, or restart your phone.",
    },
    newerFormat: {
        title: "Update Mostly Easy",
        message:
            "Your data was saved by a newer version of the app. It is safe, and opens once you update.",
    },
    crash: { title: "Something went wrong", message: "Your runs and notes are safe. Try again." },
};

export function ErrorScreen({ cause, onRetry }: Props): ReactElement {
    return (
        <CenteredScreen>
            <EmptyState icon="alert-circle-outline" {...MESSAGES[cause]}>
                <Button label="Retry" onPress={onRetry} />
            </EmptyState>
        </CenteredScreen>
    );
}

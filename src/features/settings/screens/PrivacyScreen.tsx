import type { ReactElement } from "react";

import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { InfoItem } from "@/src/features/components/InfoItem";
import { StackScreen } from "@/src/features/components/screen/StackScreen";

export function PrivacyScreen(): ReactElement {
    return (
        <StackScreen>
            <AppText variant="title" role="heading">
                Your data stays with you
            </AppText>
            <Card>
                <InfoItem icon="heart-pulse" title="What the app reads">
                    Your workouts, heart rate and distance, including past ones, to work out your
                    running time in each zone. It never changes your health data.
                </InfoItem>
                <InfoItem icon="cellphone-lock" title="Where it is kept">
                    On this phone only. There is no account and no server. Nothing goes into cloud
                    backups, so your notes, exclusions and zones won’t move to a new phone.
                </InfoItem>
                <InfoItem icon="bug-outline" title="Diagnostics">
                    Off unless you turn them on. A report says where in the app a crash or an error
                    happened, or how long a sync took. It has no health data, notes, dates or
                    identifiers.
                </InfoItem>
                <InfoItem icon="delete-outline" title="Deleting your data">
                    “Delete all app data” in Settings removes everything the app has stored. You can
                    turn off health access in your phone’s settings at any time.
                </InfoItem>
            </Card>
        </StackScreen>
    );
}

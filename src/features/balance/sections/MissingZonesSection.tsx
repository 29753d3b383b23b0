import type { ReactElement } from "react";

import { Banner } from "@/src/features/components/Banner";
import { Button } from "@/src/features/components/Button";
import { EmptyState } from "@/src/features/components/EmptyState";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { formatCount } from "@/src/utils/format/quantities";

type Props = { runCount: number; layout: "banner" | "emptyState" };

export function MissingZonesSection({ runCount, layout }: Props): ReactElement {
    const navigation = useAppNavigation();
    const title = `${formatCount(runCount, "run")} ${runCount === 1 ? "needs" : "need"} your zones`;
    const button = <Button label="Set my zones" onPress={() => navigation.navigate("MyZones")} />;

    return layout === "banner" ? (
        <Banner
            icon="heart-pulse"
            tone="info"
            title={title}
            message="Runs recorded without zones count once you set your own."
        >
            {button}
        </Banner>
    ) : (
        <EmptyState
            icon="heart-pulse"
            title={title}
            message="One more step: add your maximum heart rate or your zones, and your pyramid is ready."
        >
            {button}
        </EmptyState>
    );
}

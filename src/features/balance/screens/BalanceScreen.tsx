import type { ReactElement } from "react";

import { BalanceContent } from "@/src/features/balance/sections/BalanceContent";
import { TabScreen } from "@/src/features/components/screen/TabScreen";
import { RunDataBoundary } from "@/src/features/components/status/RunDataBoundary";
import { useBottomScrollAnchor } from "@/src/hooks/useBottomScrollAnchor";

export function BalanceScreen(): ReactElement {
    const { scrollProps, anchorToBottom } = useBottomScrollAnchor();
    return (
        <TabScreen title="Balance" scrollProps={scrollProps}>
            <RunDataBoundary>
                <BalanceContent onTrendPress={anchorToBottom} />
            </RunDataBoundary>
        </TabScreen>
    );
}

import type { ComponentProps, ReactElement } from "react";

import { AppText } from "@/src/features/components/AppText";

/** A chart has a fixed geometry, so its labels grow only as far as it allows. */
export function ChartLabel(props: ComponentProps<typeof AppText>): ReactElement {
    return (
        <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            {...props}
        />
    );
}

import type { ReactElement } from "react";

import { Swatch } from "@/src/features/components/Swatch";
import { ZONE_COLORS } from "@/src/theme/colors";
import type { ZoneIndex } from "@/src/types/zones.types";

export function ZoneSwatch({ zoneIndex }: { zoneIndex: ZoneIndex }): ReactElement {
    return <Swatch color={ZONE_COLORS[zoneIndex]} />;
}

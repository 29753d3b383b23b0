import type { ZoneValues } from "@/src/types/zones.types";
import { DESCENDING_ZONE_INDEXES, mapZones } from "@/src/utils/zones/zoneValues";

// A fixed minimum keeps the outline the same size across most periods.
const MIN_FULL_WIDTH_PCT = 60;
const MIN_BAR_WIDTH = 2;

type Point = [x: number, y: number];

type PyramidGeometry = { barWidths: ZoneValues; outlinePoints: Point[] };

/** Lays out centred bars and the stepped outline of the ideal on one scale, Zone 1 at the bottom. */
export function computePyramidGeometry(
    zonePct: ZoneValues,
    idealPct: ZoneValues,
    width: number,
    rowHeight: number,
): PyramidGeometry {
    const widthPerPct = width / Math.max(MIN_FULL_WIDTH_PCT, ...idealPct, ...zonePct);

    const barWidths = mapZones((zoneIndex) =>
        zonePct[zoneIndex] === 0 ? 0 : Math.max(MIN_BAR_WIDTH, zonePct[zoneIndex] * widthPerPct),
    );
    const rightEdge = DESCENDING_ZONE_INDEXES.flatMap((zoneIndex, rowIndex): Point[] => {
        const x = (width + idealPct[zoneIndex] * widthPerPct) / 2;
        return [
            [x, rowIndex * rowHeight],
            [x, (rowIndex + 1) * rowHeight],
        ];
    });
    const leftEdge = rightEdge.map(([x, y]): Point => [width - x, y]).reverse();
    return { barWidths, outlinePoints: [...rightEdge, ...leftEdge] };
}

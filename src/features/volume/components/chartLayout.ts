import { useWindowDimensions } from "react-native";

export const VALUE_LABEL_HEIGHT = 22;
export const AXIS_WIDTH = 38;
export const MIN_SLOT_WIDTH = 24;

const DATE_LABEL_HEIGHT = 42;
const MIN_PLOT_HEIGHT = 220;
// Everything else on the screen, the tab bar and the safe areas included.
const SURROUNDING_HEIGHT = 470;

export function useChartHeights(): { plotHeight: number; chartHeight: number } {
    const plotHeight = Math.max(MIN_PLOT_HEIGHT, useWindowDimensions().height - SURROUNDING_HEIGHT);
    return { plotHeight, chartHeight: VALUE_LABEL_HEIGHT + plotHeight + DATE_LABEL_HEIGHT };
}

export const VALUE_LABEL_HEIGHT = 22;
export const PLOT_HEIGHT = 380;
export const CHART_HEIGHT = VALUE_LABEL_HEIGHT + PLOT_HEIGHT + 42;
export const AXIS_WIDTH = 38;
export const MIN_SLOT_WIDTH = 24;

export const VALUE_LABEL_HEIGHT = 22;
export const PLOT_HEIGHT = 300;
export const CHART_HEIGHT = VALUE_LABEL_HEIGHT + PLOT_HEIGHT + 48;
export const AXIS_WIDTH = 46;
export const MIN_SLOT_WIDTH = 46;

/** The chart has a fixed geometry, so its labels grow only as far as their slots allow. */
export const CHART_TEXT_PROPS = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: 1.2,
};

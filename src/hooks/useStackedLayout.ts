import { useWindowDimensions } from "react-native";

// In points at the default text size.
const MIN_COLUMNS_WIDTH = 290;

/** Whether large text leaves too little room for columns, so that a row must stack its parts. */
export function useStackedLayout(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_COLUMNS_WIDTH;
}

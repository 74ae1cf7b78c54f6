import { useWindowDimensions } from 'react-native';

/** Window widths at the default text size. Larger text makes a window count as narrower. */
const MIN_TWO_COLUMN_WIDTH = 260;
const MIN_CATEGORY_ICON_WIDTH = 360;

/** How much of the candidate cards fits across the window. */
export function useCardLayout(): { columnCount: 1 | 2; hasCategoryIcon: boolean } {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const columnCount = scaledWidth >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
  return {
    columnCount,
    hasCategoryIcon: columnCount === 1 || scaledWidth >= MIN_CATEGORY_ICON_WIDTH,
  };
}

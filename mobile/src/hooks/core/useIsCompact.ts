import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 290;

/** Whether the text is so large for this screen that side-by-side content must stack. */
export function useIsCompact(minWidth = MIN_TWO_COLUMN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}

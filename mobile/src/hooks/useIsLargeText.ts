import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_MIN_SCALE = 1.4;

/** Whether text is scaled so much that items in a row should be stacked instead. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_SCALE;
}

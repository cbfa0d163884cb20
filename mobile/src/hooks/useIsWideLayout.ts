import { useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 680;

/** Whether two columns fit. It follows the window, so it changes with rotation and split screen. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

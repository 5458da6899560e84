import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.5;

/** Whether the phone's text size is so large that text needs the whole width of its row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}

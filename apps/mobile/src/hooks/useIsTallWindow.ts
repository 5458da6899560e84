import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_TALL_WINDOW_HEIGHT = 740;

/** Whether the window has room for large metrics above two rows of controls. */
export function useIsTallWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
}

import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme';

/** The upper limit on the scale of the text inside it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Returns the factor by which the calling component's text is scaled. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useContext(MaxFontScaleContext));
}

const MIN_LARGE_FONT_SCALE = 1.5;

/** Whether the phone's text size is so large that text needs the whole width of its row. */
export function useIsLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

/** In points at the default text size. */
const MIN_TALL_WINDOW_HEIGHT = 740;

/** Whether the window has room for large metrics above two rows of controls. */
export function useIsTallWindow(): boolean {
  return useWindowDimensions().height / useFontScale() >= MIN_TALL_WINDOW_HEIGHT;
}

/** Whether the calling screen is shown above the tab bar. */
export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

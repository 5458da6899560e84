import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme';

/** Returns the factor by which the app's text is scaled. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

import { useWindowDimensions } from 'react-native';

import { useFontScale, useIsLandscape } from '@/hooks/useWindow';

interface PageLayout {
  /** The text is too large for two cells side by side. */
  isSingleColumn: boolean;
  /** With less room than this, the screen scrolls. */
  minPageHeight: number;
}

// In points at the default text size.
const MIN_TWO_COLUMN_WIDTH = 280;
const MIN_TWO_COLUMN_HEIGHT = 290;
const MIN_SINGLE_COLUMN_HEIGHT = 500;
const MIN_LANDSCAPE_HEIGHT = 190;

export function usePageLayout(): PageLayout {
  const windowSize = useWindowDimensions();
  const fontScale = useFontScale();
  if (useIsLandscape())
    return { isSingleColumn: false, minPageHeight: MIN_LANDSCAPE_HEIGHT * fontScale };
  const isSingleColumn = windowSize.width < MIN_TWO_COLUMN_WIDTH * fontScale;
  const minHeight = isSingleColumn ? MIN_SINGLE_COLUMN_HEIGHT : MIN_TWO_COLUMN_HEIGHT;
  return { isSingleColumn, minPageHeight: minHeight * fontScale };
}

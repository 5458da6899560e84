import { clampValue } from '@luffline/core';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { MaxFontScaleContext } from '@/hooks/useWindow';
import { MAX_FONT_SCALE } from '@/theme';

/** In points. The shorter side of the smallest window that fits the instruments at a scale of 1. */
const MIN_WINDOW_SIDE = 320;

/**
 * Limits the font scale of readings and their controls to what fits the window. The readings
 * already fill the screen, so larger labels would shrink them or push them out of view.
 */
export function InstrumentFontScale({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const maxFontScale = clampValue(Math.min(width, height) / MIN_WINDOW_SIDE, 1, MAX_FONT_SCALE);
  return <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>;
}

import type { Pair } from '@luffline/core';

import type { Theme } from '@/theme';

/** The night theme's two chart colours have too little contrast to distinguish two boats. */
export function getSailColors({ chartSeries, colors }: Theme): Pair<string> {
  return [chartSeries[0], colors.warning];
}

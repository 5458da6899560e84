import type { Pair } from '@luffline/core';

import type { Theme } from '@/theme';

/** The theme's two chart colours are too alike at night to tell two boats apart. */
export function getSailColors({ chartSeries, colors }: Theme): Pair<string> {
  return [chartSeries[0], colors.warning];
}

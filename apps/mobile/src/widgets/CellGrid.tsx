import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Grid } from '@/components/Grid';

interface CellGridProps {
  columnCount: keyof typeof MIN_WINDOW_WIDTHS;
  children: ReactNode;
}

/** By column count, the window width in points below which the labels of the cells wrap. */
const MIN_WINDOW_WIDTHS = { 3: 360, 4: 390 };

/** A grid of metric cells across a card, which has two columns on a narrow phone. */
export function CellGrid({ columnCount, children }: CellGridProps): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_WINDOW_WIDTHS[columnCount];
  return <Grid columnCount={isNarrow ? 2 : columnCount}>{children}</Grid>;
}

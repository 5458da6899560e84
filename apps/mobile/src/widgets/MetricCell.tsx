import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Grid } from '@/components/Grid';
import { useUnits } from '@/hooks/useUnits';

import { formatMetric, type MetricKey } from './metrics';
import { ReadingCell, type CellAppearance } from './ReadingCell';

interface MetricCellProps extends CellAppearance {
  metric: MetricKey;
  value: number | null;
}

export function MetricCell({ metric, value, ...appearance }: MetricCellProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  return <ReadingCell {...formatMetric(metric, value, t, units)} {...appearance} />;
}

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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnits } from '@/hooks/useUnits';

import { formatMetric } from './formatMetric';
import type { MetricKey } from './metrics';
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMetric } from './formatMetric';
import type { MetricKey } from './metrics';
import { ReadingCell, type CellAppearance } from './ReadingCell';

interface MetricCellProps extends CellAppearance {
  metric: MetricKey;
  value: number | null;
}

export function MetricCell({ metric, value, ...appearance }: MetricCellProps): ReactElement {
  const { t } = useTranslation();
  return <ReadingCell {...formatMetric(metric, value, t)} {...appearance} />;
}

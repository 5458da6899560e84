import { calculateDistanceM, type OrientedLine } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/Grid';
import { formatNumber } from '@/i18n/format';

import { formatLineBias } from './formatStartReadings';
import { ReadingCell } from './ReadingCell';

export function LineBiasCells({ line }: { line: OrientedLine }): ReactElement {
  const { t } = useTranslation();
  return (
    <Grid columnCount={2}>
      <ReadingCell {...formatLineBias(line, t)} />
      <ReadingCell
        label={t('races.report.lineLength')}
        unit="metres"
        text={formatNumber(calculateDistanceM(line.pin, line.boatEnd))}
      />
    </Grid>
  );
}

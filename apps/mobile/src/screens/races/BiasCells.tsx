import type { OrientedLine } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/Grid';
import { ReadingCell } from '@/widgets/ReadingCell';
import { formatAdvantage, formatBias } from '@/widgets/startReadings';

export function BiasCells({ line }: { line: OrientedLine }): ReactElement {
  const { t } = useTranslation();
  return (
    <Grid columnCount={2}>
      <ReadingCell {...formatBias(line, t)} />
      <ReadingCell {...formatAdvantage(line, t)} />
    </Grid>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecorderState } from '@/hooks/useRecording';
import { useUnits } from '@/hooks/useUnits';
import { formatMetric } from '@/widgets/formatMetric';

import { FittedCell } from './FittedCell';

const RECORDER_FIELDS = { duration: 'elapsedS', distance: 'distanceNm' } as const;

export function RecorderCell({ metric }: { metric: keyof typeof RECORDER_FIELDS }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const reading = useRecorderState((state) =>
    formatMetric(metric, state[RECORDER_FIELDS[metric]], t, units),
  );
  return <FittedCell {...reading} />;
}

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { useForegroundGps, useInstrumentState } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';
import { CellGrid } from '@/widgets/MetricCell';
import { formatMetric } from '@/widgets/metrics';
import { ReadingCell } from '@/widgets/ReadingCell';

const STATUS_TONES = {
  off: 'info',
  connecting: 'info',
  unreachable: 'error',
  noData: 'warning',
  receiving: 'success',
} as const;

const CHANNELS = [
  { metric: 'twd', channel: 'twdDeg' },
  { metric: 'tws', channel: 'twsKn' },
  { metric: 'stw', channel: 'stwKn' },
  { metric: 'heading', channel: 'headingDeg' },
  { metric: 'cog', channel: 'cogDeg' },
  { metric: 'sog', channel: 'sogKn' },
  { metric: 'heel', channel: 'heelDeg' },
  { metric: 'trim', channel: 'pitchDeg' },
] as const;

function ChannelCell({ metric, channel }: (typeof CHANNELS)[number]): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <ReadingCell
      {...useInstrumentState((state) => formatMetric(metric, state[channel], t, units))}
    />
  );
}

/** Connects to the current boat while it is in view, and shows which values arrive. */
export function ConnectionTest(): ReactElement {
  const { t } = useTranslation();
  const { instruments } = useServices().recording;
  const status = useInstrumentState((state) => state.status);
  const isCompassRejected = useInstrumentState((state) => state.isCompassRejected);
  useForegroundGps();
  useEffect(() => instruments.retryConnection(), [instruments]);

  return (
    <>
      <Banner
        tone={STATUS_TONES[status]}
        title={t(`boats.instruments.status.${status}.title`)}
        message={t(`boats.instruments.status.${status}.message`)}
      />
      {isCompassRejected && (
        <Banner tone="warning" message={t('boats.instruments.compassRejected')} />
      )}
      {status === 'receiving' && (
        <Card icon="speedometer-outline" title={t('boats.instruments.values')}>
          <CellGrid columnCount={3}>
            {CHANNELS.map((entry) => (
              <ChannelCell key={entry.channel} {...entry} />
            ))}
          </CellGrid>
        </Card>
      )}
    </>
  );
}

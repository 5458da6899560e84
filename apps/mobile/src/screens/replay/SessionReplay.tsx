import type { Replay, ReplayFrame, SessionReport } from '@luffline/core';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/Grid';
import { createSpeedChartData } from '@/components/replay/createSpeedChartData';
import { ReplayView } from '@/components/replay/ReplayView';
import { selectRaceLayers } from '@/components/track/raceLayers';
import { useTheme } from '@/theme';
import { MetricCell } from '@/widgets/MetricCell';

interface SessionReplayProps {
  replay: Replay;
  report: SessionReport;
}

/** The field of a sample that each instrument shows. */
const SAMPLE_FIELDS = {
  sog: 'sogKn',
  vmg: 'vmgKn',
  twa: 'twaDeg',
  pctPolar: 'pctPolar',
  heading: 'headingDeg',
  heel: 'heelDeg',
} as const;

const ALL_METRICS = ['sog', 'pctPolar', 'heading', 'vmg', 'twa', 'heel'] as const;
const COMPACT_METRICS = ['sog', 'vmg', 'twa'] as const;

/** Most frames fall within one sample, and change no value. */
const MemoizedMetricCell = memo(MetricCell);

function renderInstruments({ boats: [boat] }: ReplayFrame, isCompact: boolean): ReactElement {
  return (
    <Grid columnCount={3}>
      {(isCompact ? COMPACT_METRICS : ALL_METRICS).map((metric) => (
        <MemoizedMetricCell
          key={metric}
          metric={metric}
          value={boat?.[SAMPLE_FIELDS[metric]] ?? null}
          minCharacterCount={5}
        />
      ))}
    </Grid>
  );
}

export function SessionReplay({ replay, report }: SessionReplayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { vertices, manoeuvres } = report;
  const tracks = useMemo(() => [{ vertices }], [vertices]);
  const scrubberData = useMemo(
    () => createSpeedChartData(tracks, manoeuvres, colors, t),
    [tracks, manoeuvres, colors, t],
  );

  return (
    <ReplayView
      replay={replay}
      mapDescription={t('replay.mapDescription')}
      tracks={tracks}
      raceLayers={selectRaceLayers(report)}
      scrubberData={scrubberData}
      renderInstruments={renderInstruments}
    />
  );
}

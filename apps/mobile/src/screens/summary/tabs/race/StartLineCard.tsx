import { findNearestByTime, sliceByTime, type Sample, type StartLine } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { TrackView } from '@/components/track/TrackView';
import { useTheme } from '@/theme';

import type { SummaryTabProps } from '../../types';

interface StartLineCardProps extends Omit<SummaryTabProps, 'session'> {
  line: StartLine;
  /** The whole session, because a race's own report begins at the gun. */
  samples: Sample[];
}

const TIME_BEFORE_GUN_MS = 60_000;
const TIME_AFTER_GUN_MS = 30_000;

/** The line on the map. With a race selected, it shows the approach and the boat at the gun. */
export function StartLineCard({ report, race, line, samples }: StartLineCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors, chartSeries } = useTheme();
  const color = chartSeries[0];

  const approachRange = race && {
    startT: race.gunT - TIME_BEFORE_GUN_MS,
    endT: race.gunT + TIME_AFTER_GUN_MS,
  };
  const approach = approachRange ? sliceByTime(samples, approachRange) : [];
  const gunSample = race && findNearestByTime(approach, race.gunT);
  const track = race
    ? { vertices: approach, color, label: t('summary.race.approach') }
    : { vertices: report.vertices, color, label: t('summary.race.track') };

  return (
    <Card variant="flush" icon="flag-outline" title={t('summary.race.startLine')}>
      <TrackView
        description={t('summary.race.startLineDescription')}
        tracks={[track]}
        highlightedRange={approachRange}
        focus={[line.pin, line.boatEnd, ...approach]}
        lines={[{ from: line.pin, to: line.boatEnd, color: colors.text, isDashed: true }]}
        points={[
          { position: line.pin, label: t('summary.race.pin'), color: colors.warning },
          { position: line.boatEnd, label: t('summary.race.boatEnd'), color: colors.text },
        ]}
        boats={gunSample ? [{ position: gunSample, headingDeg: gunSample.headingDeg, color }] : []}
        wind={report.wind}
        height={220}
      />
    </Card>
  );
}

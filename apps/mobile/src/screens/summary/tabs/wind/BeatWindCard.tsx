import { sliceByTime, type BeatWind, type SessionReport } from '@luffline/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { useUnits } from '@/hooks/useUnits';
import { formatNumber, formatSignedNumber } from '@/i18n/format';
import { formatLegNameAmong } from '@/i18n/formatLeg';
import { ReadingCell } from '@/widgets/ReadingCell';

import { ShiftTimeline } from './ShiftTimeline';

interface BeatWindCardProps {
  beat: BeatWind;
  report: SessionReport;
}

export const BeatWindCard = memo(function BeatWindCard({
  beat,
  report,
}: BeatWindCardProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const name = formatLegNameAmong(report.legs, beat.legIndex, t);
  const manoeuvres = sliceByTime(report.manoeuvres, beat).filter(
    ({ context }) => context !== 'rounding',
  );
  const gain = report.shifts?.legGains.find(({ legIndex }) => legIndex === beat.legIndex);
  const shiftsDeg = beat.timeline.map(({ shiftDeg }) => shiftDeg);

  return (
    <Card
      icon="swap-horizontal-outline"
      title={name}
      accessory={
        report.wind?.source !== 'instrument' && <Badge label={t('weather.shifts.estimated')} />
      }
    >
      <Grid columnCount={3}>
        <ReadingCell
          label={t('weather.shifts.mean')}
          name={t('weather.shifts.meanName')}
          unit="bearing"
          text={units.formatValue(beat.meanTwdDeg, 'bearing')}
        />
        <ReadingCell
          label={t('weather.shifts.range')}
          name={t('weather.shifts.rangeName')}
          unit="degrees"
          text={formatNumber(Math.max(...shiftsDeg) - Math.min(...shiftsDeg))}
        />
        <ReadingCell
          label={t('weather.shifts.tacks')}
          text={formatNumber(manoeuvres.filter(({ type }) => type === 'tack').length)}
        />
      </Grid>
      {gain && (
        <Grid columnCount={2}>
          <ReadingCell
            label={t('weather.shifts.lifted')}
            name={t('weather.shifts.liftedName')}
            unit="percent"
            text={gain.liftedTackPct === null ? null : formatNumber(gain.liftedTackPct)}
          />
          <ReadingCell
            label={t('weather.conditions.drift.shiftGain')}
            unit="metres"
            text={formatSignedNumber(gain.gainM)}
          />
        </Grid>
      )}
      <ShiftTimeline
        name={name}
        winds={beat.timeline}
        meanTwdDeg={beat.meanTwdDeg}
        manoeuvres={manoeuvres}
      />
    </Card>
  );
});

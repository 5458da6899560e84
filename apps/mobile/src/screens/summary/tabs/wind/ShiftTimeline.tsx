import {
  getExitSide,
  MINUTE_MS,
  normalizeSignedDeg,
  type Manoeuvre,
  type WindPoint,
} from '@luffline/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts/LineChart';
import type { ChartPoint } from '@/components/charts/types';
import { useUnits } from '@/hooks/useUnits';
import { formatNumber } from '@/i18n/format';
import { formatManoeuvreName } from '@/i18n/formatManoeuvre';
import { useTheme } from '@/theme';

interface ShiftTimelineProps {
  /** Begins the description for screen readers. */
  name: string;
  winds: Pick<WindPoint, 't' | 'twdDeg'>[];
  meanTwdDeg: number;
  manoeuvres: Manoeuvre[];
}

/** Keeps a steady wind from being magnified into apparent shifts. */
const MIN_AXIS_LIMIT_DEG = 10;
/** Leaves room below the line for the tack markers. */
const AXIS_PADDING_FACTOR = 1.25;
/** A longer interval is a gap in the track, which the line does not cross. */
const MAX_INTERVAL_MS = 5 * MINUTE_MS;

export const ShiftTimeline = memo(function ShiftTimeline({
  name,
  winds,
  meanTwdDeg,
  manoeuvres,
}: ShiftTimelineProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { colors } = useTheme();
  const label = t('weather.shifts.axis');
  const shiftsDeg = winds.map(({ twdDeg }) => normalizeSignedDeg(twdDeg - meanTwdDeg));
  const points = winds.flatMap(({ t: x }, index): ChartPoint[] => {
    const point = { x, y: shiftsDeg[index] };
    const followsGap = index > 0 && x - winds[index - 1].t > MAX_INTERVAL_MS;
    return followsGap ? [{ x: x - 1, y: null }, point] : [point];
  });
  const leftDeg = -Math.min(0, ...shiftsDeg);
  const rightDeg = Math.max(0, ...shiftsDeg);
  const limitDeg = AXIS_PADDING_FACTOR * Math.max(leftDeg, rightDeg, MIN_AXIS_LIMIT_DEG);

  function formatShift(shiftDeg: number): string {
    const value = Math.round(Math.abs(shiftDeg));
    if (value === 0) return t('weather.shifts.mean');
    return t(shiftDeg < 0 ? 'weather.shifts.left' : 'weather.shifts.right', { value });
  }

  return (
    <LineChart
      description={t('weather.shifts.description', {
        name,
        left: formatNumber(leftDeg),
        right: formatNumber(rightDeg),
        mean: units.format(meanTwdDeg, 'bearing'),
      })}
      series={[{ label, points }]}
      xAxis="time"
      yAxis={{ label, domain: [-limitDeg, limitDeg], formatValue: formatShift }}
      referenceLines={[{ axis: 'y', value: 0 }]}
      markers={manoeuvres
        .filter(({ type }) => type === 'tack')
        .map((tack) => ({
          x: tack.t,
          label: formatManoeuvreName(tack, t),
          color: colors[getExitSide(tack)],
          isHollow: getExitSide(tack) === 'port',
        }))}
    />
  );
});

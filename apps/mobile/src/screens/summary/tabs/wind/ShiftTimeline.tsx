import { getExitSide, type Manoeuvre, type ShiftAnalysis } from '@luffline/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts/LineChart';
import { useUnits } from '@/hooks/useUnits';
import { formatNumber } from '@/i18n/format';
import { formatManoeuvreName } from '@/i18n/formatManoeuvre';
import { useTheme } from '@/theme';

interface ShiftTimelineProps {
  shifts: ShiftAnalysis;
  manoeuvres: Manoeuvre[];
}

/** Keeps a steady wind from being magnified into apparent shifts. */
const MIN_AXIS_LIMIT_DEG = 10;
/** Leaves room below the line for the tack markers. */
const AXIS_PADDING_FACTOR = 1.25;
/** Dots make the short runs of a sparse timeline visible, and would merge in a dense one. */
const MAX_DOTTED_POINT_COUNT = 100;

export const ShiftTimeline = memo(function ShiftTimeline({
  shifts: { timeline, meanTwdDeg },
  manoeuvres,
}: ShiftTimelineProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { colors } = useTheme();
  const label = t('summary.shifts.axis');
  const points = timeline.map((shift) => ({ x: shift.t, y: shift.shiftDeg }));
  const shiftsDeg = timeline.map(({ shiftDeg }) => shiftDeg ?? 0);
  const leftDeg = -Math.min(0, ...shiftsDeg);
  const rightDeg = Math.max(0, ...shiftsDeg);
  const limitDeg = AXIS_PADDING_FACTOR * Math.max(leftDeg, rightDeg, MIN_AXIS_LIMIT_DEG);

  function formatShift(shiftDeg: number): string {
    const value = Math.round(Math.abs(shiftDeg));
    if (value === 0) return t('summary.shifts.mean');
    return t(shiftDeg < 0 ? 'summary.shifts.left' : 'summary.shifts.right', { value });
  }

  return (
    <LineChart
      description={t('summary.shifts.description', {
        left: formatNumber(leftDeg),
        right: formatNumber(rightDeg),
        mean: units.format(meanTwdDeg, 'bearing'),
      })}
      series={[{ label, points, hasDots: points.length <= MAX_DOTTED_POINT_COUNT }]}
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
      height={200}
    />
  );
});

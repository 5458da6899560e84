import { createSpeedTrace, type Manoeuvre, type Sample } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts/LineChart';
import type { ChartMarker } from '@/components/charts/types';
import { useUnits } from '@/hooks/useUnits';
import { useTheme } from '@/theme';

interface SpeedTraceChartProps {
  manoeuvre: Manoeuvre;
  samples: Sample[];
}

/** Seconds from the time at which the boat crossed the wind. */
export const TRACE_WINDOW_S: [number, number] = [-10, 30];
/** Leaves room above the trace for the label of the turn. */
const AXIS_PADDING_FACTOR = 1.2;

export function SpeedTraceChart({ manoeuvre, samples }: SpeedTraceChartProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { colors } = useTheme();
  const { entrySpeedKn, minSpeedKn, recoveryS } = manoeuvre;
  const label = t('metrics.sog.label');
  const entry = units.formatValue(entrySpeedKn, 'speed');
  const trace = createSpeedTrace(samples, manoeuvre.t, ...TRACE_WINDOW_S);
  const points = trace.map(({ offsetS, sogKn }) => ({ x: offsetS, y: sogKn }));
  // The axis starts at zero, so that the depth of the dip is the share of speed that was lost.
  const maxSpeedKn = Math.ceil(
    AXIS_PADDING_FACTOR * Math.max(entrySpeedKn, ...points.map(({ y }) => y)),
  );
  const recoveryPoint = recoveryS > 0 ? points.find(({ x }) => x >= recoveryS - 0.5) : undefined;
  const markers: ChartMarker[] = recoveryPoint
    ? [{ ...recoveryPoint, label: t('summary.manoeuvre.recovered'), color: colors.text }]
    : [];

  return (
    <LineChart
      description={t('summary.manoeuvre.traceDescription', {
        entry,
        lowest: units.formatValue(minSpeedKn, 'speed'),
        unit: units.getName('speed'),
      })}
      series={[{ label, points }]}
      xAxis={{ label: t('summary.manoeuvre.offset'), unit: 'seconds', domain: TRACE_WINDOW_S }}
      yAxis={{ label, unit: 'speed', decimalCount: 1, domain: [0, maxSpeedKn] }}
      referenceLines={[
        {
          axis: 'y',
          value: entrySpeedKn,
          label: t('summary.manoeuvre.entryLine', { speed: units.format(entrySpeedKn, 'speed') }),
        },
        { axis: 'x', value: 0, label: t(`common.manoeuvre.${manoeuvre.type}`) },
      ]}
      markers={markers}
      height={190}
    />
  );
}

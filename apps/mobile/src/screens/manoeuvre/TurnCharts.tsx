import {
  createTurnTrace,
  TRACE_WINDOW_S,
  type Manoeuvre,
  type Sample,
  type TurnTracePoint,
} from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import type { ChartAxis, ChartMarker, ChartPoint, ChartSeries } from '@/components/charts/types';
import { Text } from '@/components/Text';
import { useUnits } from '@/hooks/useUnits';
import { formatNumber, formatTime } from '@/i18n/format';
import { useTheme } from '@/theme';

interface TurnChartsProps {
  manoeuvre: Manoeuvre;
  /** The best turn of the same type, which is overlaid unless it is `manoeuvre`. */
  bestManoeuvre: Manoeuvre | null;
  samples: Sample[];
}

type TraceField = 'sogKn' | 'vmgKn' | 'turnedDeg';

/** Leaves room above the trace for the label of the turn. */
const AXIS_PADDING_FACTOR = 1.2;

function listPoints(trace: TurnTracePoint[], field: TraceField): ChartPoint[] {
  return trace.map((point) => ({ x: point.offsetS, y: point[field] }));
}

/** Speed, VMG and heading through a turn, on one time axis. */
export function TurnCharts({ manoeuvre, bestManoeuvre, samples }: TurnChartsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const { type, entrySpeedKn, minSpeedKn, recoveryS } = manoeuvre;
  const isBest = bestManoeuvre?.t === manoeuvre.t;
  const trace = createTurnTrace(samples, manoeuvre);
  const bestTrace = bestManoeuvre && !isBest ? createTurnTrace(samples, bestManoeuvre) : [];

  function createSeries(field: TraceField): ChartSeries[] {
    const series = { label: t(`charts.turn.${type}.current`), points: listPoints(trace, field) };
    if (bestTrace.length === 0) return [series];
    const points = listPoints(bestTrace, field);
    return [
      series,
      { label: t(`charts.turn.${type}.best`), points, color: colors.warning, isDashed: true },
    ];
  }

  const xAxis: ChartAxis = {
    label: t('summary.manoeuvre.offset'),
    unit: 'seconds',
    domain: TRACE_WINDOW_S,
  };
  const turnLine = { axis: 'x', value: 0 } as const;
  // The axis starts at zero, so that the depth of the dip is the share of speed that was lost.
  const speedsKn = [...trace, ...bestTrace].map(({ sogKn }) => sogKn);
  const maxSpeedKn = Math.ceil(AXIS_PADDING_FACTOR * Math.max(entrySpeedKn, ...speedsKn));
  const recoveryPoint = recoveryS > 0 && trace.find(({ offsetS }) => offsetS >= recoveryS - 0.5);
  const markers: ChartMarker[] = recoveryPoint
    ? [
        {
          x: recoveryPoint.offsetS,
          y: recoveryPoint.sogKn,
          label: t('summary.manoeuvre.recovered'),
          color: colors.text,
        },
      ]
    : [];

  return (
    <>
      <Card icon="pulse-outline" title={t('summary.manoeuvre.trace')}>
        <LineChart
          description={t('summary.manoeuvre.traceDescription', {
            entry: units.formatValue(entrySpeedKn, 'speed'),
            lowest: units.formatValue(minSpeedKn, 'speed'),
            unit: units.getName('speed'),
          })}
          series={createSeries('sogKn')}
          xAxis={xAxis}
          yAxis={{
            label: t('metrics.sog.label'),
            unit: 'speed',
            decimalCount: 1,
            domain: [0, maxSpeedKn],
          }}
          referenceLines={[
            {
              axis: 'y',
              value: entrySpeedKn,
              label: t('summary.manoeuvre.entryLine', {
                speed: units.format(entrySpeedKn, 'speed'),
              }),
            },
            { ...turnLine, label: t(`common.manoeuvre.${type}`) },
          ]}
          markers={markers}
          height={190}
        />
        {bestManoeuvre && (
          <Text color="secondaryText">
            {isBest
              ? t(`charts.turn.${type}.isBest`)
              : t(`charts.turn.${type}.bestDetails`, {
                  time: formatTime(bestManoeuvre.t, 'preciseTime'),
                  keptPct: formatNumber(bestManoeuvre.speedKeptPct),
                })}
          </Text>
        )}
      </Card>
      <Card icon="navigate-outline" title={t('charts.turn.vmgAndHeading')}>
        <LineChart
          description={t('charts.turn.vmgDescription')}
          series={createSeries('vmgKn')}
          xAxis={xAxis}
          yAxis={{ label: t(`charts.turn.${type}.vmg`), unit: 'speed', decimalCount: 1 }}
          referenceLines={[turnLine]}
          height={140}
        />
        <LineChart
          description={t('charts.turn.headingDescription')}
          series={createSeries('turnedDeg')}
          xAxis={xAxis}
          yAxis={{ label: t('charts.turn.heading'), unit: 'degrees' }}
          referenceLines={[turnLine]}
          height={140}
        />
      </Card>
    </>
  );
}

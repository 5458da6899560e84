import type { Manoeuvre } from '@luffline/core';
import type { TFunction } from 'i18next';

import type { Colors } from '@/theme';

import { createSpeedPoints } from '../charts/createSpeedPoints';
import type { ChartData } from '../charts/types';
import type { DrawnTrack } from '../track/types';

/** Returns the speed trace of each track, with a marker at each manoeuvre. */
export function createSpeedChartData(
  tracks: DrawnTrack[],
  manoeuvres: Manoeuvre[],
  colors: Colors,
  t: TFunction,
): ChartData {
  const axisLabel = t('metrics.sog.label');
  return {
    series: tracks.map(({ vertices, color, isDashed, label = axisLabel }) => ({
      label,
      color,
      isDashed,
      points: createSpeedPoints(vertices),
    })),
    xAxis: 'time',
    yAxis: { label: axisLabel, unit: 'speed' },
    markers: manoeuvres.map((manoeuvre) => ({
      x: manoeuvre.t,
      label: t(`common.manoeuvre.${manoeuvre.type}`),
      color: colors.text,
      isHollow: manoeuvre.type === 'gybe',
    })),
  };
}

import type { TFunction } from 'i18next';

import type { ChartData } from '@/components/charts/types';
import type { HeadToHead } from '@/services/debrief/comparison';
import type { Colors } from '@/theme';

/** About one interval for each point of a phone's width. */
const INTERVAL_COUNT = 360;

/** Returns the first boat's lead over time, with a marker where the leader rounds each mark. */
export function createLeadChartData(
  { replay, legs, resolveLead }: HeadToHead,
  firstName: string,
  colors: Colors,
  t: TFunction,
): ChartData {
  const { startT, endT } = replay.timeRange;
  const label = t('compare.headToHead.leadName', { name: firstName });
  const points = Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => {
    const x = startT + Math.round(((endT - startT) * index) / INTERVAL_COUNT);
    return { x, y: resolveLead(x)?.distanceM ?? null };
  });
  return {
    series: [{ label, points }],
    xAxis: 'time',
    yAxis: { label, unit: 'metres' },
    referenceLines: [{ axis: 'y', value: 0 }],
    markers: legs
      .filter(({ endsAtMark }) => endsAtMark)
      .map(({ end }) => ({
        x: Math.min(end[0].t, end[1].t),
        label: t('compare.headToHead.mark'),
        color: colors.text,
      })),
  };
}

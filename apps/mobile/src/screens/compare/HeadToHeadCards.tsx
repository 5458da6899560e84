import type { Pair, SharedLeg } from '@luffline/core';
import type { TFunction } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { DataTable } from '@/components/table/DataTable';
import type { TableRow } from '@/components/table/types';
import { Text } from '@/components/Text';
import { formatSignedNumber, formatTime, joinDetails } from '@/i18n/format';
import { formatLegName, formatLegRace } from '@/i18n/formatLeg';
import type { HeadToHead } from '@/services/debrief/comparison';
import { useTheme } from '@/theme';

import { createLeadChartData } from './createLeadChartData';

interface HeadToHeadCardsProps {
  headToHead: HeadToHead;
  names: Pair<string>;
  onReplay(startT: number): void;
}

/** Names the boat that rounded more marks first. Returns null if neither led at any. */
function describeMarksLed(legs: SharedLeg[], names: Pair<string>, t: TFunction): string | null {
  const marks = legs.filter(({ endsAtMark }) => endsAtMark);
  const firstCount = marks.filter(({ gapS }) => gapS > 0).length;
  const secondCount = marks.filter(({ gapS }) => gapS < 0).length;
  if (firstCount + secondCount === 0) return null;
  return t('compare.headToHead.marksLed', {
    name: names[secondCount > firstCount ? 1 : 0],
    ledCount: Math.max(firstCount, secondCount),
    count: marks.length,
  });
}

export function HeadToHeadCards({
  headToHead,
  names,
  onReplay,
}: HeadToHeadCardsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { legs, windSourceIndex } = headToHead;
  const [first, second] = names;
  const chartData = useMemo(
    () => createLeadChartData(headToHead, first, colors, t),
    [headToHead, first, colors, t],
  );
  const windNote = t('compare.headToHead.sharedWind', { name: names[windSourceIndex] });
  if (legs.length === 0) {
    return <Banner tone="info" title={t('compare.headToHead.noCourse')} message={windNote} />;
  }

  const headline = describeMarksLed(legs, names, t);
  const rows = legs.map((leg, index): TableRow => ({
    key: index,
    label: formatLegName(leg, t),
    detail: joinDetails([formatLegRace(leg, legs, t), formatTime(leg.startT, 'time')]),
    values: [formatSignedNumber(leg.gainS), formatSignedNumber(leg.gapS)],
    onPress: () => onReplay(leg.startT),
  }));

  return (
    <>
      <Card icon="flag-outline" title={t('compare.headToHead.title')}>
        {headline && <Text variant="section">{headline}</Text>}
        <LineChart
          {...chartData}
          description={t('compare.headToHead.description', { first, second })}
        />
        <Text variant="caption" color="secondaryText">
          {windNote}
        </Text>
      </Card>
      <Card variant="flush" icon="stopwatch-outline" title={t('compare.legs.title')}>
        <DataTable
          columns={[
            { label: t('compare.legs.gain'), unit: 'seconds' },
            { label: t('compare.legs.gap'), unit: 'seconds' },
          ]}
          rows={rows}
          footnote={t('compare.legs.footnote', { name: first })}
        />
      </Card>
    </>
  );
}

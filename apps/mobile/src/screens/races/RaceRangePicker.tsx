import {
  findNearestByTime,
  moveRaceBoundary,
  type SessionAnalysis,
  type TimeRange,
} from '@luffline/core';
import {
  useCallback,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { createSpeedPoints } from '@/components/charts/createSpeedPoints';
import { LineChart } from '@/components/charts/LineChart';
import type { ChartData } from '@/components/charts/types';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { TrackView } from '@/components/track/TrackView';
import { formatTime } from '@/i18n/format';
import { useTheme } from '@/theme';

import { TimeStepButtons } from './TimeStepButtons';

interface RaceRangePickerProps {
  /** Of the whole session. */
  analysis: SessionAnalysis;
  trackRange: TimeRange;
  range: TimeRange;
  setRange: Dispatch<SetStateAction<TimeRange>>;
}

const BOUNDARIES = ['startT', 'endT'] as const;

/** Moves one boundary at a time, and shows where the boat was then. */
export function RaceRangePicker({
  analysis: { report, samples },
  trackRange,
  range,
  setRange,
}: RaceRangePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [boundary, setBoundary] = useState<keyof TimeRange>('startT');
  const otherBoundary = boundary === 'startT' ? 'endT' : 'startT';
  const otherT = range[otherBoundary];
  const sample = findNearestByTime(samples, range[boundary]);

  const tracks = useMemo(() => [{ vertices: report.vertices }], [report]);
  const points = useMemo(() => createSpeedPoints(report.vertices), [report]);
  const chartData = useMemo<ChartData>(
    () => ({
      series: [{ label: t('metrics.sog.label'), points }],
      xAxis: 'time',
      yAxis: { label: t('metrics.sog.label'), unit: 'speed' },
      referenceLines: [{ axis: 'x', value: otherT, label: t(`races.editor.${otherBoundary}`) }],
    }),
    [t, points, otherBoundary, otherT],
  );
  const moveBoundary = useCallback(
    (timeMs: number) => {
      const wholeSecondT = Math.floor(timeMs / 1000) * 1000;
      setRange((previous) => moveRaceBoundary(previous, boundary, wholeSecondT, trackRange));
    },
    [boundary, setRange, trackRange],
  );

  return (
    <>
      <Card variant="flush">
        <TrackView
          description={t('races.editor.map')}
          height={200}
          tracks={tracks}
          wind={report.wind}
          highlightedRange={range}
          boats={
            sample ? [{ position: sample, headingDeg: sample.headingDeg, color: colors.text }] : []
          }
        />
      </Card>
      <Card>
        <SegmentedControl
          label={t('races.editor.boundary')}
          options={BOUNDARIES.map((value) => ({
            value,
            label: `${t(`races.editor.${value}`)} ${formatTime(range[value], 'preciseTime')}`,
          }))}
          value={boundary}
          onChange={setBoundary}
        />
        <LineChart
          {...chartData}
          description={t(`races.editor.scrubber.${boundary}`)}
          height={110}
          cursorX={range[boundary]}
          onScrub={moveBoundary}
        />
        <TimeStepButtons onStep={(deltaMs) => moveBoundary(range[boundary] + deltaMs)} />
        <Text variant="caption" color="secondaryText">
          {t(`races.editor.hint.${boundary}`)}
        </Text>
      </Card>
    </>
  );
}

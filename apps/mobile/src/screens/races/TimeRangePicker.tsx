import {
  findDroppedT,
  findTimeInterval,
  getTrackRange,
  moveRangeBoundary,
  type SessionAnalysis,
  type TimeRange,
} from '@luffline/core';
import { useMemo, useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { createSpeedPoints } from '@/components/charts/createSpeedPoints';
import { LineChart } from '@/components/charts/LineChart';
import { RangeSelector } from '@/components/charts/RangeSelector';
import type { ChartData } from '@/components/charts/types';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { MapHandle } from '@/components/track/types';
import { formatTime } from '@/i18n/format';

import { EditorMap } from './EditorMap';
import { TimeStepButtons } from './TimeStepButtons';

interface TimeRangePickerProps {
  subject: 'race' | 'period';
  /** Of the whole session, with at least one sample. */
  analysis: SessionAnalysis;
  range: TimeRange;
  setRange: Dispatch<SetStateAction<TimeRange>>;
}

const BOUNDARIES = ['startT', 'endT'] as const;

/** Each end of the range can be dragged along the track or the chart, and stepped by buttons. */
export function TimeRangePicker({
  subject,
  analysis: { report, samples },
  range,
  setRange,
}: TimeRangePickerProps): ReactElement {
  const { t } = useTranslation();
  const [selectedBoundary, setSelectedBoundary] = useState<keyof TimeRange>('startT');
  const tracks = useMemo(() => [{ vertices: report.vertices }], [report]);
  const chartData = useMemo<ChartData>(
    () => ({
      series: [{ label: t('metrics.sog.label'), points: createSpeedPoints(report.vertices) }],
      xAxis: 'time',
      yAxis: { label: t('metrics.sog.label'), unit: 'speed' },
    }),
    [t, report],
  );

  function moveBoundary(boundary: keyof TimeRange, timeMs: number): void {
    const wholeSecondT = Math.round(timeMs / 1000) * 1000;
    const trackRange = getTrackRange(samples);
    setSelectedBoundary(boundary);
    setRange((previous) => moveRangeBoundary(previous, boundary, wholeSecondT, trackRange));
  }

  const positions = {
    startT: findTimeInterval(samples, range.startT).to,
    endT: findTimeInterval(samples, range.endT).to,
  };
  const handles = BOUNDARIES.map((boundary): MapHandle => ({
    name: t(`races.range.${subject}.${boundary}`),
    label: t(`races.range.${subject}.${boundary}`),
    position: positions[boundary],
    // A race often finishes where it started.
    neighbour:
      boundary === 'startT'
        ? { position: positions.endT, defaultSign: -1 }
        : { position: positions.startT, defaultSign: 1 },
    onDrop: (touch) => moveBoundary(boundary, findDroppedT(samples, touch, range[boundary])),
  }));

  return (
    <>
      <EditorMap
        description={t(`races.range.${subject}.map`)}
        tracks={tracks}
        wind={report.wind}
        focus={subject === 'period' ? report.vertices : undefined}
        highlightedRange={range}
        handles={handles}
      />
      <Card>
        <LineChart
          {...chartData}
          description={t('races.range.chart')}
          height={96}
          renderOverlay={(layout) => (
            <RangeSelector layout={layout} range={range} onMoveBoundary={moveBoundary} />
          )}
        />
        <Text variant="caption" color="secondaryText">
          {t('races.range.hint')}
        </Text>
        <SegmentedControl
          label={t('races.range.boundary')}
          options={BOUNDARIES.map((value) => ({
            value,
            label: `${t(`races.range.${subject}.${value}`)} ${formatTime(range[value], 'preciseTime')}`,
          }))}
          value={selectedBoundary}
          onChange={setSelectedBoundary}
        />
        <TimeStepButtons
          onStep={(deltaMs) => moveBoundary(selectedBoundary, range[selectedBoundary] + deltaMs)}
        />
      </Card>
    </>
  );
}

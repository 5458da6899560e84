import {
  getDurationMs,
  getTrackRange,
  MINUTE_MS,
  moveRangeBoundary,
  sliceByTime,
  type FleetRace,
  type FleetTrack,
  type Sample,
  type TimeRange,
} from '@luffline/core';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { createSpeedPoints } from '@/components/charts/createSpeedPoints';
import { LineChart } from '@/components/charts/LineChart';
import { RangeSelector } from '@/components/charts/RangeSelector';
import type { ChartData } from '@/components/charts/types';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { formatTime } from '@/i18n/format';

import type { LoadedFleet } from '../fleetSelection';
import { TrackProgress } from '../TrackProgress';
import type { TrackLoad } from '../useFleet';
import { SpeedTestResults } from './SpeedTestResults';
import { shiftPeriod, suggestPeriod } from './testPeriod';

interface SpeedTestProps {
  fleet: LoadedFleet;
  subjectId: string;
  /** The time in which a period can be chosen. */
  timeRange: TimeRange;
  /** Limits the test to the boats of this race. */
  race?: FleetRace;
  trackLoad: TrackLoad;
}

interface PeriodTestProps extends Pick<SpeedTestProps, 'fleet' | 'subjectId' | 'trackLoad'> {
  tracks: FleetTrack[];
  /** The subject's, with at least two. */
  samples: Sample[];
}

const DURATION_OPTIONS_MIN = [1, 2, 3, 5];
const STEP_MS = 20_000;

function PeriodTest({
  fleet,
  subjectId,
  trackLoad,
  tracks,
  samples,
}: PeriodTestProps): ReactElement {
  const { t } = useTranslation();
  const limits = getTrackRange(samples);
  const [period, setPeriod] = useState(() => suggestPeriod(fleet.report.races, limits));
  const [movedBoundary, setMovedBoundary] = useState<keyof TimeRange>('startT');
  const deferredPeriod = useDeferredValue(period);
  const chartData = useMemo((): ChartData => {
    const label = t('metrics.sog.label');
    return {
      series: [{ label, points: createSpeedPoints(samples) }],
      xAxis: 'time',
      yAxis: { label, unit: 'speed' },
    };
  }, [samples, t]);

  function moveBoundary(boundary: keyof TimeRange, timeMs: number): void {
    setPeriod((previous) => moveRangeBoundary(previous, boundary, Math.round(timeMs), limits));
    setMovedBoundary(boundary);
  }

  /** Keeps the end that the sailor moved last. */
  function resizePeriod(durationMs: number): void {
    const startT = period[movedBoundary];
    const deltaMs = movedBoundary === 'endT' ? -durationMs : 0;
    setPeriod(shiftPeriod({ startT, endT: startT + durationMs }, deltaMs, limits));
  }

  return (
    <>
      <Card icon="speedometer-outline" title={t('fleet.speed.title')}>
        <LineChart
          {...chartData}
          description={t('fleet.speed.chart', { name: fleet.names[subjectId] })}
          height={80}
          renderOverlay={(layout) => (
            <RangeSelector layout={layout} range={period} onMoveBoundary={moveBoundary} />
          )}
        />
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-back-outline"
            label={t('fleet.speed.earlier')}
            isRepeatable
            onPress={() => setPeriod(shiftPeriod(period, -STEP_MS, limits))}
          />
          <View style={styles.period}>
            <Text variant="number" align="center">
              {t('races.timeRange', {
                start: formatTime(period.startT, 'preciseTime'),
                finish: formatTime(period.endT, 'preciseTime'),
              })}
            </Text>
            <Text variant="caption" color="secondaryText" align="center">
              {t('fleet.speed.hint')}
            </Text>
          </View>
          <IconButton
            icon="chevron-forward-outline"
            label={t('fleet.speed.later')}
            isRepeatable
            onPress={() => setPeriod(shiftPeriod(period, STEP_MS, limits))}
          />
        </View>
        <SegmentedControl
          label={t('fleet.speed.duration')}
          options={DURATION_OPTIONS_MIN.map((count) => ({
            value: count * MINUTE_MS,
            label: t('races.range.minutes', { count }),
          }))}
          value={getDurationMs(period)}
          onChange={resizePeriod}
        />
      </Card>
      <SpeedTestResults
        trackLoad={trackLoad}
        fleet={fleet}
        subjectId={subjectId}
        tracks={tracks}
        period={deferredPeriod}
      />
    </>
  );
}

export function SpeedTest({
  fleet,
  subjectId,
  timeRange,
  race,
  trackLoad,
}: SpeedTestProps): ReactElement {
  const { t } = useTranslation();
  const tracks = useMemo(
    () =>
      trackLoad.tracks?.filter(
        (track) => !race || race.boats.some(({ sessionId }) => sessionId === track.sessionId),
      ),
    [trackLoad.tracks, race],
  );
  const samples = useMemo(
    () =>
      sliceByTime(
        tracks?.find(({ sessionId }) => sessionId === subjectId)?.samples ?? [],
        timeRange,
      ),
    [tracks, subjectId, timeRange],
  );
  if (!tracks) return <TrackProgress trackLoad={trackLoad} />;
  if (samples.length < 2) return <Banner tone="info" message={t('replay.empty.message')} />;
  return (
    <PeriodTest
      trackLoad={trackLoad}
      fleet={fleet}
      subjectId={subjectId}
      tracks={tracks}
      samples={samples}
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  period: { flex: 1 },
});

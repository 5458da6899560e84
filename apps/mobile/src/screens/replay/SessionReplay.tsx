import type { Replay, SessionReport } from '@luffline/core';
import { useLocalSearchParams } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Grid } from '@/components/Grid';
import { findCurrentRace, ReplayView } from '@/components/replay/ReplayView';
import { useReplayPlayer } from '@/components/replay/useReplayPlayer';
import { HIGHLIGHTED_TAIL_MS } from '@/components/track/MovingBoats';
import { selectRaceLayers } from '@/components/track/raceLayers';
import { spacing, useTheme } from '@/theme';
import { MetricCell } from '@/widgets/MetricCell';

interface SessionReplayProps {
  replay: Replay;
  report: SessionReport;
  boatName: string;
}

/** Each instrument, and the field of a sample that it shows. */
const INSTRUMENTS = [
  { metric: 'sog', field: 'sogKn' },
  { metric: 'vmg', field: 'vmgKn' },
  { metric: 'twa', field: 'twaDeg' },
  { metric: 'pctPolar', field: 'pctPolar' },
  { metric: 'heel', field: 'heelDeg' },
  { metric: 'heading', field: 'headingDeg' },
] as const;

/** In points. It fits the label of any instrument. */
const MIN_CELL_WIDTH = 90;
const WRAPPED_COLUMN_COUNT = 3;
/** The drawn track grows in steps this long, and the boat's tail covers its end. */
const TRACK_STEP_MS = HIGHLIGHTED_TAIL_MS / 2;

const MemoizedMetricCell = memo(MetricCell);

export function SessionReplay({ replay, report, boatName }: SessionReplayProps): ReactElement {
  const { t } = useTranslation();
  const [color] = useTheme().boatColors;
  const { width } = useWindowDimensions();
  const { player, frame } = useReplayPlayer(replay);
  // A link to a moment, such as a tack, shows nothing at the scale of the whole course.
  const isOpenedAtMoment =
    Number(useLocalSearchParams<{ t?: string }>().t) > replay.timeRange.startT;
  const tracks = useMemo(() => [{ vertices: report.vertices }], [report]);
  const highlights = useMemo(() => [{ trackIndex: 0, name: boatName, color }], [boatName, color]);
  const instruments = useMemo(
    () =>
      INSTRUMENTS.filter(({ field }) => replay.tracks[0].some((sample) => sample[field] !== null)),
    [replay],
  );
  const fitsOneRow = instruments.length * MIN_CELL_WIDTH <= width;
  const columnCount = fitsOneRow ? instruments.length : WRAPPED_COLUMN_COUNT;
  const drawnUntilT = frame.t - (frame.t % TRACK_STEP_MS);
  const sailedRange = useMemo(() => ({ startT: 0, endT: drawnUntilT }), [drawnUntilT]);

  return (
    <ReplayView
      {...selectRaceLayers(report)}
      description={t('replay.mapDescription')}
      replay={replay}
      player={player}
      frame={frame}
      highlights={highlights}
      initialFollowedIndex={isOpenedAtMoment ? 0 : undefined}
      races={report.races}
      gunT={findCurrentRace(report.races, frame.t)?.gunT}
      tracks={tracks}
      highlightedRange={sailedRange}
      hasDimmedTracks={false}
    >
      <View style={styles.instruments}>
        <Grid columnCount={columnCount} gap="xs">
          {instruments.map(({ metric, field }) => (
            <MemoizedMetricCell
              key={metric}
              metric={metric}
              value={frame.boats[0]?.[field] ?? null}
              minCharacterCount={5}
            />
          ))}
        </Grid>
      </View>
    </ReplayView>
  );
}

const styles = StyleSheet.create({
  instruments: {
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
});

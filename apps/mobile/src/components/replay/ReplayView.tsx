import { createReplayFrame, type Replay, type ReplayFrame } from '@luffline/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { createStylesHook, spacing, useTheme } from '@/theme';

import { LineChart } from '../charts/LineChart';
import type { ChartData } from '../charts/types';
import type { RaceLayers } from '../track/raceLayers';
import { TrackView } from '../track/TrackView';
import type { BoatMarker, DrawnTrack } from '../track/types';
import { ReplayControls } from './ReplayControls';
import { useReplayPlayer } from './useReplayPlayer';

interface ReplayViewProps {
  replay: Replay;
  mapDescription: string;
  /** Indexed like the replay's tracks. A boat takes the colour of its track. */
  tracks: DrawnTrack[];
  raceLayers?: RaceLayers;
  scrubberData: ChartData;
  /** `isCompact` asks for a single row of instruments. */
  renderInstruments(frame: ReplayFrame, isCompact: boolean): ReactNode;
}

/** In points. */
const MIN_MAP_HEIGHT = 140;

/** Fills the screen. The map takes the height that the instruments, scrubber and controls leave. */
export function ReplayView(props: ReplayViewProps): ReactElement {
  const { replay, mapDescription, tracks, scrubberData, renderInstruments } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = !useIsTallWindow();
  const player = useReplayPlayer(replay);
  const replayT = useStore(player.store, (state) => state.t);

  const frame = createReplayFrame(replay, replayT);
  const boats = frame.boats.flatMap((boat, index): BoatMarker[] => {
    const color = tracks[index].color ?? colors.text;
    return boat ? [{ position: boat, headingDeg: boat.smoothedHeadingDeg, color }] : [];
  });

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.view}
        contentContainerStyle={styles.content}
      >
        <TrackView
          {...props.raceLayers}
          tracks={tracks}
          description={mapDescription}
          boats={boats}
          followedPosition={boats.at(0)?.position}
          wind={frame.wind}
          highlightedRange={frame.legRange}
          hasEndSymbols={false}
          height={MIN_MAP_HEIGHT}
          isFlexible
          fullScreenFooter={<ReplayControls replay={replay} player={player} />}
        />
        <View style={styles.section}>{renderInstruments(frame, isCompact)}</View>
        <View style={styles.section}>
          <LineChart
            {...scrubberData}
            description={t('replay.scrubber')}
            height={isCompact ? 64 : 96}
            cursorX={replayT}
            onScrub={player.seekTo}
          />
        </View>
      </ScrollView>
      <ReplayControls replay={replay} player={player} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  view: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  section: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

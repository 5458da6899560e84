import type { Replay, ReplayFrame, TimeRange } from '@luffline/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { ReplayPlayer } from '@/services/debrief/replayPlayer';
import { createStylesHook } from '@/theme';

import { InstrumentFontScale } from '../InstrumentFontScale';
import type { TrackMapProps } from '../track/TrackMap';
import { TrackView } from '../track/TrackView';
import type { BoatHighlight } from '../track/types';
import { CameraButton } from './CameraButton';
import { ReplayControls } from './ReplayControls';
import { Timeline } from './Timeline';
import type { TimelineRace } from './TimelineTrace';
import { useLiveTime } from './useLiveTime';

interface ReplayViewProps extends TrackMapProps {
  replay: Replay;
  player: ReplayPlayer;
  frame: ReplayFrame;
  /** The highlighted boats. Each has a camera option. */
  highlights: BoatHighlight[];
  /** The tracks that the camera can follow together. Absent for one boat. */
  fleetIndices?: number[];
  /** The highlighted track that the camera follows initially, instead of its default. */
  initialFollowedIndex?: number;
  races: TimelineRace[];
  /** The clock counts from it, and otherwise from the start of the replay. */
  gunT?: number;
  /** The instruments or the leaderboard. */
  children: ReactNode;
}

interface CameraOption {
  /** A boat's is its track index. */
  key: string | number;
  name: string;
  followedIndices: number[];
}

/** In points. */
const MIN_MAP_HEIGHT = 200;

/** Returns the race that is in progress at `t`, or else the next one, or else the last one. */
export function findCurrentRace<Race extends { timeRange: TimeRange }>(
  races: Race[],
  t: number,
): Race | undefined {
  return races.find(({ timeRange }) => t <= timeRange.endT) ?? races.at(-1);
}

/** The first option is the default: the fleet if there is one, and otherwise the whole course. */
function useCameraOptions(highlights: BoatHighlight[], fleetIndices?: number[]): CameraOption[] {
  const { t } = useTranslation();
  return useMemo(() => {
    const course = { key: 'course', name: t('replay.camera.course'), followedIndices: [] };
    const boats = highlights.map(({ trackIndex, name }) => ({
      key: trackIndex,
      name,
      followedIndices: [trackIndex],
    }));
    if (!fleetIndices) return [course, ...boats];
    const fleet = { key: 'fleet', name: t('replay.camera.fleet'), followedIndices: fleetIndices };
    return [fleet, ...boats, course];
  }, [highlights, fleetIndices, t]);
}

/** Fills the screen. The map takes the height that `children` and the controls leave. */
export function ReplayView({
  replay,
  player,
  frame,
  highlights,
  fleetIndices,
  initialFollowedIndex,
  races,
  gunT,
  children,
  ...mapProps
}: ReplayViewProps): ReactElement {
  const styles = useStyles();
  const { tracks, timeRange } = replay;
  const { liveT, draggedT } = useLiveTime(player.store, timeRange.endT);
  const cameras = useCameraOptions(highlights, fleetIndices);
  const [cameraKey, setCameraKey] = useState(initialFollowedIndex ?? cameras[0].key);
  const cameraIndex = Math.max(
    0,
    cameras.findIndex(({ key }) => key === cameraKey),
  );
  const { name: cameraName, followedIndices } = cameras[cameraIndex];
  const selectNextCamera = (): void =>
    setCameraKey(cameras[(cameraIndex + 1) % cameras.length].key);

  const controls = (
    <>
      <Timeline replay={replay} player={player} races={races} liveT={liveT} draggedT={draggedT} />
      <ReplayControls replay={replay} player={player} originT={gunT ?? timeRange.startT} />
    </>
  );

  return (
    <InstrumentFontScale>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.view}
        contentContainerStyle={styles.content}
      >
        <TrackView
          {...mapProps}
          playback={{ t: frame.t, liveT, tracks, highlights, followedIndices }}
          wind={frame.wind}
          hasEndSymbols={false}
          height={MIN_MAP_HEIGHT}
          isFlexible
          overlay={<CameraButton name={cameraName} onPress={selectNextCamera} />}
          fullScreenFooter={controls}
        />
        <View style={styles.panel}>{children}</View>
      </ScrollView>
      {controls}
    </InstrumentFontScale>
  );
}

const useStyles = createStylesHook((colors) => ({
  view: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  panel: { borderTopWidth: 1, borderColor: colors.border },
}));

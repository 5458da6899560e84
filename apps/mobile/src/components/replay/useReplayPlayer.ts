import { createReplayFrame, type Replay, type ReplayFrame } from '@luffline/core';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { createReplayPlayer, type ReplayPlayer } from '@/services/debrief/replayPlayer';

/**
 * The player plays from the route's `t` parameter, and without one opens paused at the start. It
 * pauses when its screen loses focus or the app leaves the foreground.
 */
export function useReplayPlayer(replay: Replay): { player: ReplayPlayer; frame: ReplayFrame } {
  const { appState, clock } = useServices().ports;
  const autoplayT = Number(useLocalSearchParams<{ t?: string }>().t);
  const player = useMemo(() => createReplayPlayer(replay, clock), [replay, clock]);

  useEffect(() => {
    if (Number.isFinite(autoplayT)) {
      player.seekTo(autoplayT);
      if (appState.isForeground()) player.startPlayback();
    }
    return player.pausePlayback;
  }, [appState, player, autoplayT]);

  useFocusEffect(useCallback(() => player.pausePlayback, [player]));

  useEffect(
    () =>
      appState.subscribe((isForeground) => {
        if (!isForeground) player.pausePlayback();
      }),
    [appState, player],
  );

  const replayT = useStore(player.store, (state) => state.t);
  return { player, frame: createReplayFrame(replay, replayT) };
}

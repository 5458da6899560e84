import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { ReplayState, ReplayStore } from '@/store/replayStore';

export interface LiveTime {
  /** The time on the screen, in epoch milliseconds. */
  liveT: DerivedValue<number>;
  /** The time under a finger that drags the timeline. It overrides playback. */
  draggedT: SharedValue<number | null>;
}

/** Runs the player's time on the UI thread. Only a seek, a pause or a new speed is sent to it. */
export function useLiveTime(store: ReplayStore, endT: number): LiveTime {
  const playedT = useSharedValue(store.getState().t);
  const draggedT = useSharedValue<number | null>(null);

  useEffect(() => {
    function restartAnimation({ t, isPlaying, speed }: ReplayState): void {
      playedT.set(t);
      if (!isPlaying) return;
      // With the phone's Reduce Motion setting, the default would jump to the end.
      const reduceMotion = ReduceMotion.Never;
      const duration = (endT - t) / speed;
      playedT.set(withTiming(endT, { duration, easing: Easing.linear, reduceMotion }));
    }

    restartAnimation(store.getState());
    return store.subscribe((state, previous) => {
      const isContinuous =
        state.seekCount === previous.seekCount &&
        state.isPlaying === previous.isPlaying &&
        state.speed === previous.speed;
      if (!isContinuous) restartAnimation(state);
    });
  }, [store, endT, playedT]);

  return { liveT: useDerivedValue(() => draggedT.get() ?? playedT.get()), draggedT };
}

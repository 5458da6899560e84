import { skipGap, type Replay } from '@luffline/core';

import type { CancelTimeout, Clock } from '@/ports/clock';
import { createReplayStore, type ReplayStore } from '@/store/replayStore';

export interface ReplayPlayer {
  store: ReplayStore;
  /** At the end, it starts again from the beginning. */
  startPlayback(): void;
  pausePlayback(): void;
  /** A time in a gap moves to the end of the gap. */
  seekTo(t: number): void;
  /** After the highest speed, it selects the lowest. */
  selectNextSpeed(): void;
}

const SPEEDS = [1, 2, 5, 10, 30, 60];
const FRAME_INTERVAL_MS = 40;

export function createReplayPlayer({ tracks, timeRange }: Replay, clock: Clock): ReplayPlayer {
  const store = createReplayStore(timeRange.startT);
  let cancelFrame: CancelTimeout | null = null;

  function seekTo(t: number): void {
    store.setState({ t: skipGap(tracks, Math.round(t)) ?? timeRange.endT });
  }

  function pausePlayback(): void {
    cancelFrame?.();
    store.setState({ isPlaying: false });
  }

  function scheduleFrame(previousFrameMs: number): void {
    cancelFrame = clock.scheduleTimeout(() => {
      // Advancing by elapsed time keeps `speed` accurate on a phone that drops frames.
      const frameMs = clock.getTimeMs();
      const { t, speed } = store.getState();
      scheduleFrame(frameMs);
      seekTo(t + (frameMs - previousFrameMs) * speed);
      if (store.getState().t === timeRange.endT) pausePlayback();
    }, FRAME_INTERVAL_MS);
  }

  return {
    store,
    pausePlayback,
    seekTo,

    startPlayback() {
      const { t, isPlaying } = store.getState();
      if (isPlaying) return;
      store.setState({ t: t === timeRange.endT ? timeRange.startT : t, isPlaying: true });
      scheduleFrame(clock.getTimeMs());
    },

    selectNextSpeed() {
      store.setState(({ speed }) => ({ speed: SPEEDS.find((next) => next > speed) ?? SPEEDS[0] }));
    },
  };
}

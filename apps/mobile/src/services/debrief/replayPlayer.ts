import { findNextManoeuvreT, findPreviousManoeuvreT, skipGap, type Replay } from '@luffline/core';

import type { CancelTimeout, Clock } from '@/ports/clock';
import { createReplayStore, type ReplayStore } from '@/store/replayStore';

export interface ReplayPlayer {
  store: ReplayStore;
  /** At the end, it starts again from the beginning. */
  startPlayback(): void;
  pausePlayback(): void;
  /** A time in a gap moves to the end of the gap. */
  seekTo(t: number): void;
  seekToNextManoeuvre(): void;
  /** Each repeat moves one manoeuvre further back, during playback too. */
  seekToPreviousManoeuvre(): void;
  /** After the highest speed, it selects the lowest. */
  selectNextSpeed(): void;
}

const SPEEDS = [1, 2, 5, 10, 30, 60];
/** Only text follows the store. Boats move on the UI thread in between. */
const TICK_INTERVAL_MS = 200;
/** In real time. A press is not meant for a manoeuvre that playback passed this recently. */
const REACTION_TIME_MS = 2000;

export function createReplayPlayer(
  { tracks, timeRange, manoeuvres }: Replay,
  clock: Clock,
): ReplayPlayer {
  const store = createReplayStore(timeRange.startT);
  let cancelTick: CancelTimeout | null = null;
  let updatedAt = clock.getTimeMs();
  let lastSeekT = timeRange.startT;

  function seekTo(t: number): void {
    updatedAt = clock.getTimeMs();
    lastSeekT = Math.round(t);
    store.setState(({ seekCount }) => ({
      t: skipGap(tracks, lastSeekT) ?? timeRange.endT,
      seekCount: seekCount + 1,
    }));
  }

  /** Advancing by elapsed time keeps `t` level with the UI thread when a tick is late. */
  function advanceTime(): void {
    const { t, speed, isPlaying } = store.getState();
    const elapsedMs = clock.getTimeMs() - updatedAt;
    updatedAt += elapsedMs;
    if (!isPlaying) return;
    const nextT = t + elapsedMs * speed;
    if (skipGap(tracks, nextT) === nextT) store.setState({ t: nextT });
    else seekTo(nextT);
  }

  function pausePlayback(): void {
    advanceTime();
    cancelTick?.();
    store.setState({ isPlaying: false });
  }

  function scheduleTick(): void {
    cancelTick = clock.scheduleTimeout(() => {
      scheduleTick();
      advanceTime();
      if (store.getState().t === timeRange.endT) pausePlayback();
    }, TICK_INTERVAL_MS);
  }

  return {
    store,
    pausePlayback,
    seekTo,

    startPlayback() {
      const { t, isPlaying } = store.getState();
      if (isPlaying) return;
      if (t === timeRange.endT) seekTo(timeRange.startT);
      updatedAt = clock.getTimeMs();
      store.setState({ isPlaying: true });
      scheduleTick();
    },

    seekToNextManoeuvre() {
      seekTo(findNextManoeuvreT(manoeuvres, store.getState().t) ?? timeRange.endT);
    },

    seekToPreviousManoeuvre() {
      const { t, speed, isPlaying } = store.getState();
      const perceivedT = isPlaying ? Math.max(lastSeekT, t - REACTION_TIME_MS * speed) : t;
      const nearestT = findPreviousManoeuvreT(manoeuvres, perceivedT);
      const isRepeat = nearestT === lastSeekT;
      const targetT = isRepeat ? findPreviousManoeuvreT(manoeuvres, lastSeekT) : nearestT;
      seekTo(targetT ?? timeRange.startT);
    },

    selectNextSpeed() {
      advanceTime();
      store.setState(({ speed }) => ({ speed: SPEEDS.find((next) => next > speed) ?? SPEEDS[0] }));
    },
  };
}

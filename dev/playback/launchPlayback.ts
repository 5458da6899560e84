import { sliceByTime } from '@luffline/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/ports/clock';
import type { Services } from '@/services/launchServices';

import type { StandIns } from '../standIns';
import { scheduleInterval } from '../standIns/clock';
import { formatNmeaPoint } from '../trackFiles/formatNmea';
import { emitTrackPoint } from './emitTrackPoint';
import { createSimulatedSource, type PlaybackSource } from './playbackSource';

interface PlaybackState {
  source: PlaybackSource;
  accuracyM: number;
  hasSignal: boolean;
  /** Reports no heel or trim, so that Level takes a true reference. */
  isBoatLevel: boolean;
}

export type Playback = StoreApi<PlaybackState>;

interface PlaybackDependencies {
  clock: Clock;
  services: Services;
  standIns: StandIns;
}

const STEP_MS = 1000;

/** Plays a track into the sensor stand-ins while they are in use, and restarts it on each use. */
export function launchPlayback({ clock, services, standIns }: PlaybackDependencies): Playback {
  const recorderStore = services.recording.recorder.store;
  const playback = createStore<PlaybackState>(() => ({
    source: createSimulatedSource(),
    accuracyM: 4,
    hasSignal: true,
    isBoatLevel: false,
  }));
  // A session that a reload interrupted continues from its elapsed time.
  let offsetMs = recorderStore.getState().elapsedS * 1000;

  function playStep(): void {
    if (!standIns.location.isUpdating()) {
      if (recorderStore.getState().status === 'idle') offsetMs = 0;
      return;
    }
    const { source, accuracyM, hasSignal, isBoatLevel } = playback.getState();
    const startT = source.points[0].t + offsetMs;
    const point = sliceByTime(source.points, { startT, endT: startT + STEP_MS - 1 }).at(0);
    const isAtEnd = startT >= source.points[source.points.length - 1].t;
    offsetMs = isAtEnd ? 0 : offsetMs + STEP_MS;

    if (!point) return;
    standIns.sockets.sendText(formatNmeaPoint({ ...point, accuracyM }));
    if (!hasSignal) return;
    const attitude = isBoatLevel ? { heelDeg: 0, pitchDeg: 0 } : null;
    emitTrackPoint(standIns, { ...point, ...attitude, accuracyM });
  }

  playback.subscribe((state, previousState) => {
    if (state.source !== previousState.source) offsetMs = 0;
  });
  scheduleInterval(clock, playStep, () => STEP_MS);
  return playback;
}

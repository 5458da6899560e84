import {
  calculateRemainingS,
  calculateSyncedGunT,
  canAdjustCountdown,
  convertMinutesToSeconds,
  MINUTE_MS,
  normalizeMarks,
} from '@luffline/core';

import type { Countdown, TimerStore } from '@/store/timerStores';

import { launchCountdownRunner, type RunnerDependencies } from './countdownRunner';
import { listUpcomingSounds } from './cueSounds';

/**
 * A command that does not apply to the timer's state does nothing. `atMs` is the time of the tap,
 * which is earlier than now for a command from the watch.
 *
 * Stopping or restarting between the gun and the first mark is a recall, which leaves no race.
 */
export interface Timer {
  store: TimerStore;
  /** Loads the selected sequence's first sounds, so that its first signal is on time. */
  preloadSounds(): void;
  /** Runs the selected sequence, unless one is counting down. */
  startTimer(atMs?: number): void;
  /** Rounds the countdown to the nearest minute. */
  syncTimer(atMs?: number): void;
  /** After the first mark, this also ends the race. */
  stopTimer(atMs?: number): void;
  addMinutes(deltaMin: number): void;
  /** Runs the sequence from its first signal. */
  restartSequence(atMs?: number): void;
  /** Ends the race, however short it was, and stops the timer. */
  finishRace(atMs?: number): void;
}

export function launchTimer(dependencies: RunnerDependencies): Timer {
  const { ports, sequences, races } = dependencies;
  const { audio, clock, ids } = ports;
  const { store, getCountdown, setCountdown } = launchCountdownRunner(dependencies);

  function getRemainingS({ gunT }: Countdown): number {
    return calculateRemainingS(gunT - clock.getTimeMs());
  }

  function startSequence(sequenceStartT: number): void {
    const previousCountdown = getCountdown();
    const marksMin = normalizeMarks(sequences.store.getState().selectedSequence.marksMin);
    const durationS = convertMinutesToSeconds(marksMin[0]);
    setCountdown({
      raceId: ids.createId(),
      marksMin,
      sequenceStartT,
      gunT: sequenceStartT + durationS * 1000,
      cueLimitS: durationS + 1,
    });
    if (previousCountdown) races.discardRecalledRace(previousCountdown.raceId, sequenceStartT);
  }

  return {
    store,

    preloadSounds() {
      const { sequence, remainingS } = store.getState();
      audio.preloadSounds(listUpcomingSounds(sequence.marksMin, remainingS ?? Infinity));
    },

    startTimer(atMs = clock.getTimeMs()) {
      const countdown = getCountdown();
      if (!countdown || getRemainingS(countdown) <= 0) startSequence(atMs);
    },

    syncTimer(atMs = clock.getTimeMs()) {
      const countdown = getCountdown();
      if (!countdown) return;
      const gunT = calculateSyncedGunT(countdown.gunT, atMs);
      // Rounding up from 0:38 must let the cues at 0:50 and 0:40 play again.
      const cueLimitS = Math.max(countdown.cueLimitS, calculateRemainingS(gunT - atMs));
      setCountdown({ ...countdown, gunT, cueLimitS });
      races.moveGun(countdown.raceId, gunT);
    },

    addMinutes(deltaMin) {
      const countdown = getCountdown();
      if (!countdown || !canAdjustCountdown(getRemainingS(countdown), deltaMin)) return;
      const adjustedCountdown = { ...countdown, gunT: countdown.gunT + deltaMin * MINUTE_MS };
      setCountdown({ ...adjustedCountdown, cueLimitS: getRemainingS(adjustedCountdown) });
    },

    restartSequence(atMs = clock.getTimeMs()) {
      if (getCountdown()) startSequence(atMs);
    },

    stopTimer(atMs = clock.getTimeMs()) {
      const countdown = getCountdown();
      if (!countdown) return;
      setCountdown(null);
      races.discardRecalledRace(countdown.raceId, atMs);
      races.finishRace(countdown.raceId, atMs);
    },

    finishRace(atMs = clock.getTimeMs()) {
      const countdown = getCountdown();
      if (!countdown) return;
      races.finishRace(countdown.raceId, atMs);
      setCountdown(null);
    },
  };
}

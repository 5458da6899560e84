import {
  calculateRemainingS,
  calculateSyncedGunT,
  canAdjustCountdown,
  canRecallStart,
  convertMinutesToSeconds,
  MINUTE_MS,
  normalizeMarks,
} from '@luffline/core';

import type { Race } from '@/database/schema';
import type { Countdown } from '@/store/countdownStore';
import type { TimerStore } from '@/store/timerStore';

import type { ServiceContext } from '../context';
import { launchCountdownRunner, type RunnerDependencies } from './countdownRunner';
import { listStartSounds } from './cueSounds';

/**
 * A command that does not apply to the timer's state does nothing. `atMs` is the time of the tap,
 * which is earlier than now for a command from the watch.
 */
export interface Timer {
  store: TimerStore;
  /** Loads the selected sequence's sounds, so that its first signal is on time. */
  preloadSounds(): void;
  /** Runs the selected sequence, unless one is counting down. */
  startTimer(atMs?: number): void;
  /** Rounds the countdown to the nearest minute. */
  syncTimer(atMs?: number): void;
  stopTimer(): void;
  addMinutes(deltaMin: number): void;
  /** Runs the sequence from its first mark. After a general recall, it deletes the recalled race. */
  restartSequence(): void;
  /** Ends the race now and stops the timer. */
  finishRace(): void;
}

export function launchTimer(
  dependencies: RunnerDependencies & Pick<ServiceContext, 'repositories'>,
): Timer {
  const { ports, repositories, sequences, races } = dependencies;
  const { audio, clock, ids } = ports;
  const { store, getCountdown, setCountdown } = launchCountdownRunner(dependencies);

  function getRemainingS({ gunT }: Countdown): number {
    return calculateRemainingS(gunT - clock.getTimeMs());
  }

  function findLiveRace(): Race | null {
    const countdown = getCountdown();
    return countdown && races.findLiveRace(countdown.raceId);
  }

  function startSequence(sequenceStartT: number): void {
    const marksMin = normalizeMarks(sequences.store.getState().selectedSequence.marksMin);
    const durationS = convertMinutesToSeconds(marksMin[0]);
    setCountdown({
      raceId: ids.createId(),
      marksMin,
      sequenceStartT,
      gunT: sequenceStartT + durationS * 1000,
      cueLimitS: durationS + 1,
    });
  }

  return {
    store,
    preloadSounds: () => audio.preloadSounds(listStartSounds(store.getState().sequence.marksMin)),
    stopTimer: () => setCountdown(null),

    startTimer(atMs = clock.getTimeMs()) {
      const countdown = getCountdown();
      if (!countdown || getRemainingS(countdown) <= 0) startSequence(atMs);
    },

    syncTimer(atMs = clock.getTimeMs()) {
      const countdown = getCountdown();
      if (!countdown) return;
      const gunT = calculateSyncedGunT(countdown.gunT, atMs);
      const race = findLiveRace();
      setCountdown({ ...countdown, gunT });
      if (race) repositories.races.saveRecord({ ...race, gunT });
    },

    addMinutes(deltaMin) {
      const countdown = getCountdown();
      if (!countdown || !canAdjustCountdown(getRemainingS(countdown), deltaMin)) return;
      const adjustedCountdown = { ...countdown, gunT: countdown.gunT + deltaMin * MINUTE_MS };
      setCountdown({ ...adjustedCountdown, cueLimitS: getRemainingS(adjustedCountdown) });
    },

    restartSequence() {
      const countdown = getCountdown();
      if (!countdown) return;
      const recalledRace = canRecallStart(getRemainingS(countdown)) ? findLiveRace() : null;
      startSequence(clock.getTimeMs());
      if (recalledRace) repositories.races.deleteRecord(recalledRace);
    },

    finishRace() {
      const race = findLiveRace();
      if (race) repositories.races.saveRecord({ ...race, finishT: clock.getTimeMs() });
      setCountdown(null);
    },
  };
}

import { calculateNextSecondDelayMs, calculateRemainingS, findCue } from '@luffline/core';

import type { CancelTimeout } from '@/ports/clock';
import {
  createTimerStore,
  STOPPED_TIMER,
  type Countdown,
  type CountdownStore,
  type TimerStore,
} from '@/store/timerStores';

import type { AccountServices } from '../account';
import type { ServiceContext } from '../context';
import type { RecordingServices } from '../recording';
import { listCueSounds, listUpcomingSounds } from './cueSounds';
import { hasExpired } from './pings';
import type { RaceService } from './raceService';
import type { SequenceService } from './sequenceService';

/** Derives the display, the cues and the gun from the clock, so a late tick causes no drift. */
interface CountdownRunner {
  store: TimerStore;
  getCountdown(): Countdown | null;
  /** Persists and runs `countdown`. Null stops the timer. */
  setCountdown(countdown: Countdown | null): void;
}

export interface RunnerDependencies extends Pick<ServiceContext, 'ports' | 'i18n' | 'toastStore'> {
  account: Pick<AccountServices, 'entitlement'>;
  recording: Pick<RecordingServices, 'recorder' | 'sensors'>;
  countdownStore: CountdownStore;
  sequences: SequenceService;
  races: RaceService;
}

/** The process must keep running until the gun's horn and voice have played. */
const LEASE_AFTER_GUN_S = 3;

export function launchCountdownRunner({
  ports: { appState, audio, clock, crashReporter, haptics },
  i18n,
  toastStore,
  account: { entitlement },
  recording: { recorder, sensors },
  countdownStore,
  sequences,
  races,
}: RunnerDependencies): CountdownRunner {
  const store = createTimerStore(sequences.store.getState().selectedSequence);
  let cancelTimeout: CancelTimeout | null = null;
  let releaseLeases: (() => void) | null = null;

  const getCountdown = (): Countdown | null => countdownStore.getState().countdown;

  function acquireLeases({ sequenceStartT }: Countdown): () => void {
    const releaseSensors = sensors.acquireLease(handleTick);
    const releaseEntitlement = entitlement.acquireLease(sequenceStartT);
    return () => {
      releaseLeases = null;
      releaseSensors();
      releaseEntitlement();
    };
  }

  /** A recording keeps the timer running, because an offshore race outlasts the expiry age. */
  function isAbandoned({ gunT }: Countdown): boolean {
    return hasExpired(gunT, clock.getTimeMs()) && recorder.store.getState().status !== 'recording';
  }

  function startRace(countdown: Countdown): void {
    try {
      races.startRace(countdown);
    } catch (error) {
      crashReporter.reportError(error, 'startRace');
      toastStore
        .getState()
        .showToast({ message: i18n.t('start.errors.raceNotSaved'), isError: true });
    }
  }

  /** Only the displayed second's cue can play, so none is early or more than a second late. */
  function runDueEvents(countdown: Countdown, remainingS: number): void {
    const cue = remainingS < countdown.cueLimitS ? findCue(remainingS, countdown.marksMin) : null;
    const isGunDue = remainingS <= 0 && countdown.cueLimitS > 0;
    if (!cue && !isGunDue) return;

    countdownStore.setState({ countdown: { ...countdown, cueLimitS: remainingS } });
    if (cue) {
      audio.playSounds(listCueSounds(cue, sequences.store.getState().selectedSequence));
      haptics.playHaptic(cue.kind === 'signal' ? 'heavy' : 'light');
    }
    if (isGunDue) startRace(countdown);
  }

  function publishState(nowMs: number): void {
    const countdown = getCountdown();
    const { selectedSequence } = sequences.store.getState();
    if (!countdown) {
      store.setState({ ...STOPPED_TIMER, sequence: selectedSequence });
      return;
    }
    // The countdown keeps its own marks, because sync can edit or delete its sequence.
    const { gunT, raceId, marksMin } = countdown;
    const remainingS = calculateRemainingS(gunT - nowMs);
    store.setState({ gunT, raceId, remainingS, sequence: { ...selectedSequence, marksMin } });
  }

  function runCountdown(): void {
    cancelTimeout?.();
    const storedCountdown = getCountdown();
    if (storedCountdown && isAbandoned(storedCountdown))
      countdownStore.setState({ countdown: null });

    const countdown = getCountdown();
    const nowMs = clock.getTimeMs();
    if (countdown) {
      const remainingMs = countdown.gunT - nowMs;
      const remainingS = calculateRemainingS(remainingMs);
      cancelTimeout = clock.scheduleTimeout(runCountdown, calculateNextSecondDelayMs(remainingMs));
      if (remainingS > -LEASE_AFTER_GUN_S) releaseLeases ??= acquireLeases(countdown);
      else releaseLeases?.();
      if (remainingS >= 0) audio.preloadSounds(listUpcomingSounds(countdown.marksMin, remainingS));
      runDueEvents(countdown, remainingS);
    } else {
      releaseLeases?.();
    }
    publishState(nowMs);
  }

  /** The timeout is exact where it fires. The native tick takes over on a locked Android phone. */
  function handleTick(): void {
    const { gunT, remainingS } = store.getState();
    if (gunT !== null && calculateRemainingS(gunT - clock.getTimeMs()) !== remainingS) {
      runCountdown();
    }
  }

  // A sailor who is busy at the start may begin the recording only after the gun.
  recorder.store.subscribe(({ sessionId }, previous) => {
    const countdown = getCountdown();
    const hasRecordingStarted = sessionId !== null && previous.sessionId === null;
    if (hasRecordingStarted && countdown && countdown.cueLimitS <= 0) startRace(countdown);
  });
  sequences.store.subscribe(runCountdown);
  appState.subscribe(runCountdown);
  runCountdown();

  return {
    store,
    getCountdown,
    setCountdown(countdown) {
      countdownStore.setState({ countdown });
      runCountdown();
    },
  };
}

import { useStore } from 'zustand';

import type { TimerState } from '@/store/timerStore';

import { useQuery } from './useQuery';
import { useRecorderState } from './useRecording';
import { useServices } from './useServices';

export function useTimerState<Selection>(selector: (state: TimerState) => Selection): Selection {
  return useStore(useServices().start.timer.store, selector);
}

/** Returns the displayed countdown, which is negative after the gun and null when stopped. */
export function useRemainingS(): number | null {
  return useTimerState((state) => state.remainingS);
}

/** Whether the timer's gun has started a race in the session that is being recorded. */
export function useIsRacing(): boolean {
  const { races } = useServices().start;
  const raceId = useTimerState((state) => state.raceId);
  const sessionId = useRecorderState((state) => state.sessionId);
  return useQuery(
    () => raceId !== null && races.findLiveRace(raceId) !== null,
    [raceId, sessionId],
  );
}

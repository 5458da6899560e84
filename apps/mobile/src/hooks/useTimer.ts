import { useStore } from 'zustand';

import type { Approach } from '@/services/start/approachPublisher';
import { selectCurrentPings, type CurrentPings } from '@/services/start/pings';
import type { TimerState } from '@/store/timerStores';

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

export function useIsAfterGun(): boolean {
  return useTimerState(({ remainingS }) => remainingS !== null && remainingS < 0);
}

export function useApproach(): Approach | null {
  return useStore(useServices().start.approachStore, (state) => state.approach);
}

export function useCurrentPings(): CurrentPings {
  const { ports, start } = useServices();
  return selectCurrentPings(useStore(start.line.store), ports.clock.getTimeMs());
}

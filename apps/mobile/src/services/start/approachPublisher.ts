import {
  calculateBowPosition,
  calculateLineOffset,
  calculateTargetTimeToBurnS,
  calculateTimeToBurnS,
} from '@luffline/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { LiveStore } from '@/store/liveStore';
import type { TimerStore } from '@/store/timerStores';

import type { LineService } from './lineService';

/** The bow's approach to the start line. The times are null unless the timer is counting down. */
export interface Approach {
  /** Negative on the course side. */
  distanceM: number;
  fractionFromPin: number;
  /** At the present speed, straight at the line. Positive is early. */
  timeToBurnS: number | null;
  /** Close-hauled on starboard tack at the polar's target speed. */
  targetTimeToBurnS: number | null;
}

/** Null without both pings, a wind or a current fix. It does not check for Pro. */
export type ApproachStore = StoreApi<{ approach: Approach | null }>;

export function launchApproachPublisher(
  line: LineService,
  liveStore: LiveStore,
  timerStore: TimerStore,
): ApproachStore {
  function calculateApproach(): Approach | null {
    const live = liveStore.getState();
    const { fix, twdDeg, sogKn, closeHauledSpeedKn: speedKn, closeHauledTwaDeg: twaDeg } = live;
    const startLine = line.findLine();
    if (!startLine || !fix || live.isFixStale || twdDeg === null) return null;

    const orientedLine = { ...startLine, twdDeg };
    const offset = calculateLineOffset(orientedLine, calculateBowPosition(fix, live));
    const { gunT, remainingS } = timerStore.getState();
    if (gunT === null || (remainingS ?? 0) < 0)
      return { ...offset, timeToBurnS: null, targetTimeToBurnS: null };

    // The distance is as old as the fix, so the time remaining is taken at the fix too.
    const run = { distanceM: offset.distanceM, remainingS: (gunT - fix.t) / 1000 };
    const target = speedKn === null || twaDeg === null ? null : { speedKn, twaDeg };
    return {
      ...offset,
      timeToBurnS: calculateTimeToBurnS({ ...run, sogKn }),
      targetTimeToBurnS: target && calculateTargetTimeToBurnS(orientedLine, target, run),
    };
  }

  const store = createStore(() => ({ approach: calculateApproach() }));

  function updateStore(): void {
    const approach = calculateApproach();
    if (!shallow(approach, store.getState().approach)) store.setState({ approach });
  }

  line.store.subscribe(updateStore);
  liveStore.subscribe(updateStore);
  timerStore.subscribe(updateStore);
  return store;
}
